import { refusalsOf } from '../refusal';

export type ImportRefusal =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'empty'
  | 'notTable'
  | 'notUnicode'
  | 'brokenQuotes'
  | 'workbookAsCsv'
  | 'oldWorkbook'
  | 'badWorkbook'
  | 'workbookTooLarge'
  | 'busy'
  | 'undone'
  | 'tooOldToUndo';

export const refuseImport = refusalsOf<ImportRefusal>('importing');
