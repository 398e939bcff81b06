import {
  type Backup,
  backupSchema,
  FORMAT_MARKER,
  FORMAT_VERSION,
  headerSchema,
} from './format';
import { findInvalidPath, type EntryRules } from './validation';

export type ParseFailure =
  | { cause: 'foreign' | 'wrong_encoding' | 'newer_version' | 'malformed' }
  /** `path` locates the first invalid value, such as `shortcuts.2.title`. */
  | { cause: 'invalid'; path: string };

export type ParseResult = { backup: Backup } | { failure: ParseFailure };

/** Validates the whole of a file's text. */
export function parseBackup(text: string, rules: EntryRules): ParseResult {
  // UTF-16 that is decoded as UTF-8 has a NUL beside each ASCII character.
  if (!text.includes(FORMAT_MARKER)) {
    const isUtf16 = text.includes([...FORMAT_MARKER].join('\0'));
    return { failure: { cause: isUtf16 ? 'wrong_encoding' : 'foreign' } };
  }
  let json: unknown;
  try {
    json = JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    return { failure: { cause: 'malformed' } };
  }
  if (!headerSchema.pick({ format: true }).safeParse(json).success) {
    return { failure: { cause: 'foreign' } };
  }
  if ((headerSchema.safeParse(json).data?.version ?? 0) > FORMAT_VERSION) {
    return { failure: { cause: 'newer_version' } };
  }
  if (text.includes('\uFFFD')) {
    return { failure: { cause: 'wrong_encoding' } };
  }
  const result = backupSchema.safeParse(json);
  if (!result.success) {
    const path = result.error.issues[0].path.join('.');
    return { failure: { cause: 'invalid', path } };
  }
  const path = findInvalidPath(result.data, rules);
  return path === undefined
    ? { backup: result.data }
    : { failure: { cause: 'invalid', path } };
}
