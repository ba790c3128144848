import { refusalsOf } from '../refusal';

export type SetupRefusal =
  | 'nameTaken'
  | 'lastOpenStage'
  | 'tooManyStages'
  | 'tooManySources'
  | 'sourceGone'
  | 'fallbackSource'
  | 'ruleRepeated'
  | 'tooManyRules'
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
