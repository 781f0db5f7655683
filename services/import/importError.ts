export type ImportErrorCode =
  | 'tooLarge'
  | 'unpacksTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'notUtf8'
  | 'oldExcel'
  | 'appleNumbers'
  | 'zipArchive'
  | 'otherFormat'
  | 'passwordProtected'
  | 'damaged'
  | 'unclosedQuote'
  | 'empty'
  | 'noNameColumn';

export class ImportError extends Error {
  override readonly name = 'ImportError';

  /** `row` comes with `unclosedQuote`. */
  constructor(
    readonly code: ImportErrorCode,
    readonly row?: number
  ) {
    super(row ? `${code} in row ${row}` : code);
  }
}
