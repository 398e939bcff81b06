import { createShortcutId } from '../model/shortcut';
import { SOURCE_IDS, type SourceId } from '../model/source';
import { appShortcutSource } from './app-shortcut-source';
import { appSource } from './app-source';
import { chatSource } from './chat-source';
import { contactSource } from './contact-source';
import { fileSource } from './file-source';
import { assistantSource } from './preloaded/assistant-source';
import { localSearchSource } from './preloaded/local-search-source';
import { settingSource } from './preloaded/setting-source';
import type { Source } from './source';

/** The sources that Keyhop reads, in load order. It stores the other sources itself. */
export const SOURCES: readonly Source[] = [
  appSource,
  contactSource,
  settingSource,
  assistantSource,
  localSearchSource,
  chatSource,
  appShortcutSource,
  fileSource,
];

export function findSource(id: SourceId | undefined): Source | undefined {
  return SOURCES.find(source => source.id === id);
}

export function findSourceId(shortcutId: string): SourceId | undefined {
  return SOURCE_IDS.find(id => shortcutId.startsWith(createShortcutId(id, '')));
}
