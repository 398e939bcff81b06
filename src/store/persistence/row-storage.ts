import type { Storage } from '../../services/system';

/** Android cannot read a row over 2 MB, and a UTF-16 unit takes up to 3 bytes. */
const MAX_PART_LENGTH = 400_000;

/** The first row of a split value: `#`, the part count, `#`, then the first part. */
const HEADER_PATTERN = /^#(\d{1,4})#/;

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_PART_LENGTH;
    // SQLite would replace each half of a split surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end++;
    }
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function getPartKey(key: string, index: number): string {
  return `${key}#${index}`;
}

/** Stores text of any length, across as many rows as it needs. */
export class RowStorage {
  private readonly partCounts = new Map<string, number>();

  constructor(private readonly storage: Storage) {}

  /** A text that lacks a part keeps its header, so that it cannot pass as valid JSON. */
  async readText(key: string): Promise<string | null> {
    const firstRow = await this.storage.getItem(key);
    const header = firstRow?.match(HEADER_PATTERN);
    if (!firstRow || !header) {
      return firstRow;
    }
    const partCount = Number(header[1]);
    this.partCounts.set(key, partCount);
    const laterParts = await Promise.all(
      Array.from({ length: partCount - 1 }, (_, index) =>
        this.storage.getItem(getPartKey(key, index + 1)),
      ),
    );
    const text = firstRow + laterParts.join('');
    return laterParts.every(Boolean) ? text.slice(header[0].length) : text;
  }

  /** Writes every text or none. */
  async writeTexts(texts: ReadonlyMap<string, string>): Promise<void> {
    const rows: Record<string, string> = {};
    for (const [key, text] of texts) {
      const parts = splitText(text);
      rows[key] = parts.length > 1 ? `#${parts.length}#${parts[0]}` : text;
      // Rows left over from a longer value are emptied: they hold deleted data.
      const rowCount = Math.max(parts.length, this.partCounts.get(key) ?? 0);
      for (let index = 1; index < rowCount; index++) {
        rows[getPartKey(key, index)] = parts[index] ?? '';
      }
      this.partCounts.set(key, rowCount);
    }
    await this.storage.setItems(rows);
  }
}
