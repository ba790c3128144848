import { MEMBER_DEFAULTS, type Member } from '../model/member';
import {
  WORKSPACE_DEFAULTS,
  type AssignmentRule,
  type CustomField,
  type TextCondition,
  type Workspace,
} from '../model/workspace';
import { adding, type Upgrades } from './Upgrades';

interface FormatOneRule extends Omit<AssignmentRule, 'conditions'> {
  field: TextCondition['field'];
  value: string;
}

export const TEAM_UPGRADES: Upgrades = {
  rules: (stored: AssignmentRule | FormatOneRule): AssignmentRule => {
    if ('conditions' in stored) return stored;
    const { field, value, ...rule } = stored;
    return { ...rule, conditions: [{ field, values: [value] }] };
  },
  heldNudges: (stored: { leadId?: string }) => ({ leadIds: [stored.leadId], ...stored }),
  members: adding<Member>(MEMBER_DEFAULTS),
  workspaces: (stored: Workspace) => ({
    ...WORKSPACE_DEFAULTS,
    ...stored,
    customFields: stored.customFields.map(adding<CustomField>({ reminder: null })),
  }),
};
