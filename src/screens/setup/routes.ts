import type { AssignmentRule, CustomField, Stage } from '../../../domain/model/workspace';
import type { ScreensOf } from '../../navigation/ScreensOf';
import { CustomFieldFormScreen } from './customFields/CustomFieldFormScreen';
import { CustomFieldsScreen } from './customFields/CustomFieldsScreen';
import { DeletedLeadsScreen } from './deletedLeads/DeletedLeadsScreen';
import { AssignmentRulesScreen } from './rules/AssignmentRulesScreen';
import { RuleFormScreen } from './rules/RuleFormScreen';
import { SourceFormScreen } from './sources/SourceFormScreen';
import { SourcesScreen } from './sources/SourcesScreen';
import { StageFormScreen } from './stages/StageFormScreen';
import { StagesScreen } from './stages/StagesScreen';

/** A form that is given nothing adds a new item. */
export type SetupRoutes = {
  Stages: undefined;
  StageForm: { stage: Stage } | undefined;
  Sources: undefined;
  SourceForm: { source: string } | undefined;
  CustomFields: undefined;
  CustomFieldForm: { field: CustomField } | undefined;
  AssignmentRules: undefined;
  RuleForm: { rule: AssignmentRule } | undefined;
  DeletedLeads: undefined;
};

export const setupScreens: ScreensOf<SetupRoutes> = {
  Stages: StagesScreen,
  StageForm: StageFormScreen,
  Sources: SourcesScreen,
  SourceForm: SourceFormScreen,
  CustomFields: CustomFieldsScreen,
  CustomFieldForm: CustomFieldFormScreen,
  AssignmentRules: AssignmentRulesScreen,
  RuleForm: RuleFormScreen,
  DeletedLeads: DeletedLeadsScreen,
};
