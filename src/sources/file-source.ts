import { createShortcutId, type Shortcut } from '../model/shortcut';
import type { DeviceFile, FileGroup } from '../services/files';
import { NO_KEYWORDS } from './collections';
import { formatFileSize, getFileIcon } from './file-appearance';
import type { Source } from './source';
import { yieldToEventLoop } from './yield-to-event-loop';

export const MAX_FILE_COUNT = 50_000;
const PAGE_SIZE = 1000;
/** In the order in which they fill `MAX_FILE_COUNT`. */
const FILE_GROUPS: FileGroup[] = ['documents', 'media'];
const UNKNOWN_MIME_TYPE = '*/*';

function describeFile({
  directory,
  sizeBytes,
}: DeviceFile): string | undefined {
  const parts = [
    directory?.replace(/\/$/, ''),
    sizeBytes !== null && formatFileSize(sizeBytes),
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}

/** Adds `file`, unless it has no name or an earlier page held it. */
function addFile(shortcuts: Map<string, Shortcut>, file: DeviceFile): void {
  const { uri, name, directory } = file;
  if (!name) {
    return;
  }
  // A MediaStore rescan renumbers the URIs, so the path is the id.
  let id = createShortcutId('file', `${directory ?? ''}${name}`);
  const namesake = shortcuts.get(id)?.target;
  if (namesake?.type === 'file' && namesake.uri !== uri) {
    // The same path exists on two storage volumes.
    id = createShortcutId('file', uri);
  }
  const mimeType = file.mimeType ?? UNKNOWN_MIME_TYPE;
  shortcuts.set(id, {
    id,
    source: 'file',
    title: name,
    subtitle: describeFile(file),
    keywords: NO_KEYWORDS,
    icon: getFileIcon(mimeType),
    target: { type: 'file', uri, mimeType },
  });
}

export const fileSource: Source = {
  id: 'file',
  permission: 'files',
  // MediaStore reports each step of a download or a recording.
  debounceMs: 1500,
  async load({ services, isSuperseded }) {
    const shortcuts = new Map<string, Shortcut>();
    for (const group of FILE_GROUPS) {
      for (let offset = 0; !isSuperseded(); offset += PAGE_SIZE) {
        const page = await services.files.listFiles(group, offset, PAGE_SIZE);
        for (const file of page) {
          if (shortcuts.size === MAX_FILE_COUNT) {
            return { shortcuts: [...shortcuts.values()], isTruncated: true };
          }
          addFile(shortcuts, file);
        }
        if (page.length < PAGE_SIZE) {
          break;
        }
        await yieldToEventLoop();
      }
    }
    return { shortcuts: [...shortcuts.values()] };
  },
  subscribe: (services, listener) => services.files.subscribe(listener),
};
