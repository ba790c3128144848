import { MEMBER_DEFAULTS, type Member } from '../model/member';
import { WORKSPACE_DEFAULTS, type CustomField, type Workspace } from '../model/workspace';
import { adding, type Upgrades } from './Upgrades';

export const TEAM_UPGRADES: Upgrades = {
  members: adding<Member>(MEMBER_DEFAULTS),
  workspaces: (stored: Workspace) => ({
    ...WORKSPACE_DEFAULTS,
    ...stored,
    customFields: stored.customFields.map(adding<CustomField>({ reminder: null })),
  }),
};
