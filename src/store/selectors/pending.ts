import { createSelector } from '@reduxjs/toolkit';
import type { Lead } from '../../../domain/model/lead';
import type { Task } from '../../../domain/model/task';
import type { Activity } from '../../../domain/model/timeline';
import { firstOpenStage } from '../../../domain/model/workspace';
import { applyOp } from '../../../domain/ops/applyOp';
import { documentIdsOf, type OpDocuments, type OpOutcome } from '../../../domain/ops/outcome';
import { Refusal } from '../../../domain/refusal';
import { inQueueOrder, type PendingOp } from '../queue';
import type { RootState } from '../rootReducer';
import { findIn } from '../shards';
import { selectTeam } from './account';

export const selectQueue = createSelector([(state: RootState) => state.queue], inQueueOrder);
export const selectWaitingOps = createSelector([selectQueue], ops =>
  ops.filter(op => op.refusal === null),
);
export const selectRefusedOps = createSelector([selectQueue], ops =>
  ops.filter(op => op.refusal !== null),
);

/** What the waiting ops will do, if nothing changes on the server first. */
export interface Preview {
  outcomes: { op: PendingOp; outcome: OpOutcome }[];
  /** Each lead they change, as it will end up. */
  leads: ReadonlyMap<string, Lead>;
}

const NOTHING_PENDING: Preview = { outcomes: [], leads: new Map() };

export const selectPreview = createSelector(
  [
    selectWaitingOps,
    selectTeam,
    (state: RootState) => state.leads.shards,
    (state: RootState) => state.tasks,
    (state: RootState) => state.timelines,
  ],
  (ops, team, heldLeads, heldTasks, timelines): Preview => {
    if (ops.length === 0 || !team) return NOTHING_PENDING;
    const outcomes: Preview['outcomes'] = [];
    const leads = new Map<string, Lead>();
    const activities = new Map<string, Activity>();
    const tasks = new Map<string, Task>();

    const documentsFor = (op: PendingOp): OpDocuments => {
      const ids = documentIdsOf(op);
      const timeline = timelines[op.payload.leadId ?? ''];
      const found: OpDocuments = {};
      if (ids.lead) found.lead = leads.get(ids.lead) ?? findIn(heldLeads, ids.lead);
      if (ids.stage) found.stage = team.stagesById.get(ids.stage);
      if (ids.recipient) found.recipient = team.membersById.get(ids.recipient);
      if (ids.activity) {
        found.activity =
          activities.get(ids.activity) ??
          timeline?.activities.find(each => each.id === ids.activity);
      }
      if (ids.task) {
        found.task =
          tasks.get(ids.task) ??
          findIn(heldTasks, ids.task) ??
          timeline?.tasks.find(each => each.id === ids.task);
      }
      if (op.op !== 'createLead') return found;
      // Until the server assigns a new lead, it shows as its author's.
      return {
        ...found,
        stage: found.stage ?? firstOpenStage(team.stages),
        recipient: found.recipient?.active ? found.recipient : team.me,
      };
    };

    for (const op of ops.filter(each => each.workspaceId === team.workspace.id)) {
      const outcome = outcomeUnlessRefused(op, team.me.id, documentsFor(op));
      if (outcome.lead) leads.set(outcome.lead.id, outcome.lead);
      if (outcome.activity) activities.set(outcome.activity.id, outcome.activity);
      if (outcome.task) tasks.set(outcome.task.id, outcome.task);
      outcomes.push({ op, outcome });
    }
    return { outcomes, leads };
  },
);

/** An op that cannot apply here shows nothing. It is still sent, and the server's refusal is shown. */
function outcomeUnlessRefused(op: PendingOp, actorId: string, documents: OpDocuments): OpOutcome {
  try {
    return applyOp(op, actorId, documents);
  } catch (error) {
    if (error instanceof Refusal) return {};
    throw error;
  }
}
