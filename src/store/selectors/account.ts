import { createSelector } from '@reduxjs/toolkit';
import { byId } from '../../../domain/lists';
import type { Member } from '../../../domain/model/member';
import { inOrder, type Stage, type Workspace } from '../../../domain/model/workspace';
import type { RootState } from '../rootReducer';

/** The workspace as its signed-in member knows it. */
export interface Team {
  me: Member;
  workspace: Workspace;
  /** By name, deactivated members included. */
  members: Member[];
  membersById: ReadonlyMap<string, Member>;
  /** In pipeline order. */
  stages: Stage[];
  stagesById: ReadonlyMap<string, Stage>;
}

/** Null until every part has come from the server. */
export const selectTeam = createSelector(
  [(state: RootState) => state.account],
  (account): Team | null => {
    const { me, workspace, members, stages } = account;
    if (!me || !workspace || !members || !stages) return null;
    return {
      me,
      workspace,
      members: [...members].sort((a, b) => a.displayName.localeCompare(b.displayName)),
      membersById: byId(members),
      stages: inOrder(stages),
      stagesById: byId(stages),
    };
  },
);
