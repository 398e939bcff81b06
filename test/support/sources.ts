import type { Source } from '../../src/sources/source';
import { createFakePhone, type FakePhoneChanges } from '../fakes';

/** Loads one source from a new fake phone. */
export function readSource(source: Source, phoneState: FakePhoneChanges = {}) {
  const { services, state } = createFakePhone(phoneState);
  return source.load({
    services,
    apps: state.apps,
    mainActivities: {},
    isSuperseded: () => false,
  });
}

export async function listShortcuts(
  source: Source,
  phoneState?: FakePhoneChanges,
) {
  return (await readSource(source, phoneState)).shortcuts;
}
