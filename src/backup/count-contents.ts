import { countUsedItems } from '../search';
import type { UserData } from './format';

export interface ContentCounts {
  shortcuts: number;
  pinned: number;
  hidden: number;
  edited: number;
  providers: number;
  imported: number;
  learned: number;
}

export function countContents(data: UserData): ContentCounts {
  return {
    shortcuts: data.shortcuts.length,
    pinned: data.pinnedIds.length,
    hidden: data.hiddenIds.length,
    edited: data.overrides.length,
    providers: data.providers.customProviders.length,
    imported: data.imports.reduce((sum, { items }) => sum + items.length, 0),
    learned: countUsedItems(data.usage),
  };
}
