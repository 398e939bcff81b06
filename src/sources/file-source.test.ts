import { createFile } from '../../test/fakes';
import { listShortcuts, readSource } from '../../test/support/sources';
import { formatFileSize } from './file-appearance';
import { fileSource, MAX_FILE_COUNT } from './file-source';

function createDocuments(count) {
  return Array.from({ length: count }, (_, index) =>
    createFile(`${index}.pdf`),
  );
}

test('a file shows its type, directory and size', async () => {
  const files = [
    createFile('Budget.xlsx', {
      directory: 'Documents/Tax/',
      sizeBytes: 1_440_000,
    }),
  ];
  expect(await listShortcuts(fileSource, { files })).toMatchObject([
    { subtitle: 'Documents/Tax · 1.4 MB', icon: { glyph: 'file-spreadsheet' } },
  ]);
});

test('a file keeps its id when a rescan changes its URI', async () => {
  const file = createFile('Lease.pdf');
  const [before] = await listShortcuts(fileSource, { files: [file] });
  const [after] = await listShortcuts(fileSource, {
    files: [{ ...file, uri: 'content://media/external/file/99' }],
  });
  expect(after.id).toBe(before.id);
});

test('a repeated row is listed once, and the same path on another volume again', async () => {
  const file = createFile('Lease.pdf');
  const copy = { ...file, uri: 'content://media/external/file/99' };
  const shortcuts = await listShortcuts(fileSource, {
    files: [file, file, copy],
  });
  expect(shortcuts).toMatchObject([
    { target: { uri: file.uri } },
    { target: { uri: copy.uri } },
  ]);
});

test('only a null name makes a file be skipped', async () => {
  const nullColumns = { mimeType: null, directory: null, sizeBytes: null };
  const files = [createFile('a', { name: null }), createFile('b', nullColumns)];
  expect(await listShortcuts(fileSource, { files })).toMatchObject([
    { title: 'b', subtitle: undefined, target: { mimeType: '*/*' } },
  ]);
});

test('exactly MAX_FILE_COUNT files are not reported as truncated', async () => {
  const files = createDocuments(MAX_FILE_COUNT);
  const { shortcuts, isTruncated } = await readSource(fileSource, { files });
  expect(shortcuts.length).toBe(MAX_FILE_COUNT);
  expect(isTruncated).toBeFalsy();
});

test('past MAX_FILE_COUNT, documents and then the newest media are kept', async () => {
  const files = [
    createFile('new.jpg'),
    createFile('old.jpg'),
    ...createDocuments(MAX_FILE_COUNT - 1),
  ];
  const { shortcuts, isTruncated } = await readSource(fileSource, { files });
  expect(shortcuts.length).toBe(MAX_FILE_COUNT);
  expect(shortcuts.at(-1)?.title).toBe('new.jpg');
  expect(isTruncated).toBe(true);
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [250_000, '250 kB'],
  [999_900, '1 MB'],
  [2_560_000_000, '2.6 GB'],
])('%i bytes read as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
