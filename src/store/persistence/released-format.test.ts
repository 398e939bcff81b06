import { createFakePhone } from '../../../test/fakes';
import MAIN_ACTIVITY_ROWS from '../../../test/fixtures/storage-version-1-main-activities.json';
import FIRST_RELEASE_ROWS from '../../../test/fixtures/storage-version-1.json';
import { loadRuntime } from '../runtime';

// Releases 1.0.0 to 1.1.2 store these rows. Never edit the fixtures.
const VERSION_1_ROWS = { ...FIRST_RELEASE_ROWS, ...MAIN_ACTIVITY_ROWS };

const storage = Object.fromEntries(
  Object.entries(VERSION_1_ROWS).map(([key, row]) => [
    key,
    JSON.stringify(row),
  ]),
);

test.each(Object.keys(VERSION_1_ROWS))(
  'version 1 of %s loads whole',
  async key => {
    const { store } = await loadRuntime(createFakePhone({ storage }).services);
    const sliceName = key.replace('persist:', '');
    expect(store.getState()[sliceName]).toMatchObject(
      VERSION_1_ROWS[key].state,
    );
  },
);
