import fc from 'fast-check';
import {
  createBackupDocument,
  VERSION_1_TEXT,
} from '../../test/support/backup';
import { ENTRY_RULES } from '../store/backup/entry-rules';
import { serializeBackup } from './create-backup';
import { parseBackup } from './parse-backup';

const VERSION_1 = JSON.parse(VERSION_1_TEXT);

function parseText(text) {
  return parseBackup(text, ENTRY_RULES);
}

function createPlaceImport(changes) {
  const webUrl = 'https://maps.google.com/?cid=7';
  const place = { id: 'place:7', kind: 'place', title: 'Quay', webUrl };
  return { id: 'google_maps', items: [{ ...place, ...changes }] };
}

/** Parses the version 1 file with `value` at the dotted `path`. */
function parseWithValue(path, value) {
  const keys = path.split('.');
  const { text } = createBackupDocument(backup => {
    keys.slice(0, -1).reduce((node, key) => node[key], backup)[keys.at(-1)] =
      value;
  });
  return parseText(text);
}

test.each([
  ['as written', VERSION_1_TEXT],
  ['with a byte-order mark', `\uFEFF${VERSION_1_TEXT}`],
  ['with CRLF', VERSION_1_TEXT.replace(/\n/g, '\r\n')],
  ['minified', JSON.stringify(VERSION_1)],
  [
    'with sorted keys',
    JSON.stringify(Object.fromEntries(Object.entries(VERSION_1).sort())),
  ],
])('the version 1 file reads in full %s', (_name, text) => {
  expect(parseText(text)).toEqual({ backup: VERSION_1 });
});

test.each([
  ['an empty file', '', 'foreign'],
  ['another JSON file', '{"version":1,"shortcuts":[]}', 'foreign'],
  ['JSON that only mentions the marker', '["keyhop-backup"]', 'foreign'],
  ['a binary file', '\uFFFDPNG\r\n\0\0', 'foreign'],
  ['trailing bytes', `${VERSION_1_TEXT}]}`, 'malformed'],
  ['a later format', '{"format":"keyhop-backup","version":2}', 'newer_version'],
  [
    'Latin-1',
    Buffer.from(VERSION_1_TEXT, 'latin1').toString(),
    'wrong_encoding',
  ],
  [
    'UTF-16',
    Buffer.from(VERSION_1_TEXT, 'utf16le').toString(),
    'wrong_encoding',
  ],
])('%s is refused', (_name, text, cause) => {
  expect(parseText(text)).toEqual({ failure: { cause } });
});

test('a file cut at any offset is refused', () => {
  const text = VERSION_1_TEXT.trimEnd();
  fc.assert(
    fc.property(fc.nat(text.length - 1), length => {
      expect(parseText(text.slice(0, length))).toHaveProperty('failure');
    }),
    { seed: 1 },
  );
});

test('a replacement character in a name survives an export', () => {
  const { backup } = parseText(VERSION_1_TEXT);
  backup.shortcuts[0].title = 'Caf\uFFFD';
  expect(parseText(serializeBackup(backup))).toEqual({ backup });
});

test.each([
  ['version', '1', 'version'],
  ['exportedAt', 9e15, 'exportedAt'],
  ['theme.fontScale', 2, 'theme.fontScale'],
  ['settings.sourceOrder.0', 'radio', 'settings.sourceOrder.0'],
  ['usage.records.0.recentLaunches', [], 'usage.records.0.recentLaunches'],
  ['shortcuts.0.title', ' ', 'shortcuts.0'],
  ['shortcuts.0.title', 'x'.repeat(61), 'shortcuts.0'],
  ['shortcuts.0.id', 'contact:1', 'shortcuts.0'],
  ['shortcuts.1.id', 'custom:wiki', 'shortcuts.1'],
  ['shortcuts.0.target.url', 'https://', 'shortcuts.0'],
  ['shortcuts.0.target.url', 'geo:0,0', 'shortcuts.0'],
  ['shortcuts.1.target.url', 'no scheme', 'shortcuts.1'],
  ['shortcuts.1.target.url', 'file:///sdcard/notes.txt', 'shortcuts.1'],
  ['shortcuts.2.target.taskName', '', 'shortcuts.2'],
  ['shortcuts.3.target.packageName', 'app.keyhop', 'shortcuts.3'],
  ['shortcuts.4.target.intent', {}, 'shortcuts.4'],
  [
    'shortcuts.4.target.intent.action',
    'android.intent.action.CALL',
    'shortcuts.4',
  ],
  ['recentSearches.0.id', 'custom:wiki', 'recentSearches.0'],
  ['overrides.0.title', '', 'overrides.0'],
  ['overrides.0.id', 'custom:wiki', 'overrides.0'],
  ['providers.customProviders.0.id', 'youtube', 'providers.customProviders.0'],
  [
    'providers.customProviders.0.urlTemplate',
    'file:///{q}',
    'providers.customProviders.0',
  ],
  [
    'providers.customProviders.0.urlTemplate',
    'https://{q}/',
    'providers.customProviders.0',
  ],
  ['imports.0.id', 'spotify', 'imports.0'],
  ['imports.0.items.0.kind', 'task', 'imports.0'],
  ['imports.0.items.0.webUrl', 'file:///sdcard', 'imports.0'],
  ['imports.0.items.0.webUrl', 'https://example.com/r/gardening', 'imports.0'],
  ['imports.0.items.0.title', 'r/cooking', 'imports.0'],
  [
    'imports.0',
    createPlaceImport({ webUrl: 'https://a.example' }),
    'imports.0',
  ],
  ['imports.0', createPlaceImport({ id: 'place:8' }), 'imports.0'],
  ['imports.0', createPlaceImport({ title: ' ' }), 'imports.0'],
  ['shortcuts.0.keywords', ['x'.repeat(1001)], 'shortcuts.0'],
  ['overrides.0.keywords', ['x'.repeat(1001)], 'overrides.0'],
  ['providers.overrides.0.keywords', ['two words'], 'providers.overrides.0'],
  ['identities.0.id', 'custom:wiki', 'identities.0'],
])('an invalid %s is refused (case %#)', (valuePath, value, path) => {
  expect(parseWithValue(valuePath, value)).toEqual({
    failure: { cause: 'invalid', path },
  });
});

test.each([
  ['shortcuts.4.target.intent.flags', 1],
  ['shortcuts.4.target.intent.selector', { packageName: 'app.keyhop' }],
  ['settings.isBeta', true],
  ['license', { unlocked: true }],
])('%s is dropped', (path, value) => {
  expect(parseWithValue(path, value)).toEqual({ backup: VERSION_1 });
});
