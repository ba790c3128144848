import { refusalsOf } from '../refusal';

export type ImportRefusal =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'tooMuchText'
  | 'empty'
  | 'notTable'
  | 'notUnicode'
  | 'brokenQuotes'
  | 'webPage'
  | 'oldWorkbook'
  | 'badWorkbook'
  | 'workbookTooLarge'
  | 'busy'
  | 'undone'
  | 'tooOldToUndo';

export const refuseImport = refusalsOf<ImportRefusal>('importing');
