import { readFileSync } from 'node:fs';
import path from 'node:path';

export const VERSION_1_TEXT = readFileSync(
  path.join(__dirname, '../../src/backup/fixtures/version-1.json'),
  'utf8',
);

/** The version 1 file as the picker returns it, after `editBackup` has changed its JSON. */
export function createBackupDocument(editBackup = _backup => {}) {
  const backup = JSON.parse(VERSION_1_TEXT);
  editBackup(backup);
  return {
    name: 'keyhop-backup-2027-01-03.json',
    text: JSON.stringify(backup),
  };
}
