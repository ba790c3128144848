import { refusalsOf } from '../refusal';

export type SetupRefusal =
  | 'nameTaken'
  | 'changedElsewhere'
  | 'holdsWins'
  | 'holdsLosses'
  | 'hasTwin'
  | 'lastOpenStage'
  | 'tooManyStages'
  | 'tooManySources'
  | 'sourceGone'
  | 'fallbackSource'
  | 'labelHasBraces'
  | 'labelIsStandard'
  | 'labelOfRemovedField'
  | 'typeIsFixed'
  | 'noChoices'
  | 'choiceRepeated'
  | 'choicesSwapped'
  | 'tooManyFieldsInUse'
  | 'tooManyFieldsEver'
  | 'tooLateToRestore';

export const refuseSetup = refusalsOf<SetupRefusal>('setup');
