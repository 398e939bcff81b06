import type { Customizations } from './shortcut';
import type { UsageTable } from './usage';

/** The shortcut ids that have a pin, a hidden flag, an override or usage. */
export function listReferencedIds(
  { pinnedIds, hiddenIds, overrides }: Customizations,
  usage: UsageTable,
): string[] {
  const entryIds = [...overrides, ...usage.records].map(({ id }) => id);
  return [...new Set([...pinnedIds, ...hiddenIds, ...entryIds])];
}
