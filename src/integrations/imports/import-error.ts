export type ImportFailure =
  | 'too_large'
  | 'too_many'
  | 'unreadable'
  | 'empty'
  | 'archive'
  | 'encoding'
  | 'damaged'
  | 'not_places'
  | 'no_places'
  | 'not_forums'
  | 'no_forums';

export class ImportError extends Error {
  constructor(
    readonly failure: ImportFailure,
    message: string,
  ) {
    super(message);
  }
}
