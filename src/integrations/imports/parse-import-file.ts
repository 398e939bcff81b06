import type { IntegrationItem } from '../../model/integration';
import type { SlicedTask } from '../../search/sliced-task';
import type { ImportType } from '../catalog';
import { parseForumsFile } from './forums';
import { ImportError } from './import-error';
import { parsePlacesFile } from './places';

const ARCHIVE_SIGNATURES = { zip: 'PK\x03\x04', gzip: '\x1F\uFFFD' };
const REPLACEMENT_CHARACTER = '\uFFFD';

const PARSERS = { forums: parseForumsFile, places: parsePlacesFile };

interface ParsedImport {
  items: IntegrationItem[];
  /** The entries without a usable name or link. */
  skippedCount: number;
}

/** Returns at least one item, or throws an `ImportError` with the cause. */
export function* parseImportFile(
  type: ImportType,
  text: string,
): SlicedTask<ParsedImport> {
  if (text.trim() === '') {
    throw new ImportError('empty', 'text is blank');
  }
  if (Object.values(ARCHIVE_SIGNATURES).some(start => text.startsWith(start))) {
    throw new ImportError('archive', 'text starts with an archive signature');
  }
  if (text.includes('\0')) {
    throw new ImportError('encoding', 'text contains NUL');
  }
  const entries: (IntegrationItem | null)[] = [];
  for (const entry of PARSERS[type](text)) {
    entries.push(entry);
    yield;
  }
  const items = entries.filter(entry => entry !== null);
  if (items.length === 0) {
    throw new ImportError(`no_${type}`, `0 of ${entries.length} entries valid`);
  }
  // A title that is decoded from a link may have the character although the file has none.
  if (
    text.includes(REPLACEMENT_CHARACTER) &&
    items.some(({ title }) => title.includes(REPLACEMENT_CHARACTER))
  ) {
    throw new ImportError('encoding', 'a title is not valid UTF-8');
  }
  return { items, skippedCount: entries.length - items.length };
}
