import { createFakePhone } from '../../../test/fakes';
import VERSION_1_ROWS from '../../../test/fixtures/storage-version-1.json';
import { loadRuntime } from '../runtime';

const storage = Object.fromEntries(
  Object.entries(VERSION_1_ROWS).map(([key, row]) => [
    key,
    JSON.stringify(row),
  ]),
);

// Release 1.0.0 wrote the fixture. Never edit it.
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
