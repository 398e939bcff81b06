import type { GlyphIcon, GlyphName, TintName } from '../model/icon';

const SIZE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
/** Android's own file manager counts in powers of 1000. */
const UNIT_FACTOR = 1000;

function createIcon(glyph: GlyphName, tint: TintName): GlyphIcon {
  return { type: 'glyph', glyph, tint };
}

const DEFAULT_ICON = createIcon('file', 'gray');

/** The first pattern that matches the MIME type decides. */
const ICON_RULES: [RegExp, GlyphIcon][] = [
  [/^image\//, createIcon('image', 'teal')],
  [/^video\//, createIcon('film', 'violet')],
  [/^audio\//, createIcon('music', 'pink')],
  [/pdf$/, createIcon('file-text', 'red')],
  [/spreadsheet|excel|csv|comma-sep/, createIcon('file-spreadsheet', 'green')],
  [/presentation|powerpoint/, createIcon('presentation', 'orange')],
  [/epub|mobipocket/, createIcon('book-open', 'amber')],
  [/android\.package-archive/, createIcon('package', 'green')],
  [/zip|rar|tar$|compressed/, createIcon('file-archive', 'amber')],
  [/^text\/|word|opendocument|rtf$/, createIcon('file-text', 'blue')],
];

/** Files of one type share one icon object. */
export function getFileIcon(mimeType: string): GlyphIcon {
  const rule = ICON_RULES.find(([pattern]) => pattern.test(mimeType));
  return rule?.[1] ?? DEFAULT_ICON;
}

/** Such as "820 kB" or "1.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  let size = sizeBytes;
  let unitIndex = 0;
  while (Math.round(size) >= UNIT_FACTOR && unitIndex < SIZE_UNITS.length - 1) {
    size /= UNIT_FACTOR;
    unitIndex++;
  }
  const roundedSize = size < 10 ? Math.round(size * 10) / 10 : Math.round(size);
  return `${roundedSize} ${SIZE_UNITS[unitIndex]}`;
}
