import { createSelector } from '@reduxjs/toolkit';
import type { Lead } from '../../../domain/model/lead';
import type { Task } from '../../../domain/model/task';
import { firstOpenStage } from '../../../domain/model/workspace';
import { applyOp } from '../../../domain/ops/applyOp';
import {
  documentIdsOf,
  listReadBy,
  type OpDocuments,
  type OpOutcome,
} from '../../../domain/ops/outcome';
import { Refusal } from '../../../domain/refusal';
import { upserted } from '../../../domain/lists';
import { inQueueOrder, type PendingOp } from '../queue';
import type { RootState } from '../rootReducer';
import { allIn, findIn } from '../shards';
import { entriesAfter, NO_ENTRIES, type TimelineEntries } from '../timelines';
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
  (ops, team, heldLeads, heldTasks, heldTimelines): Preview => {
    if (ops.length === 0 || !team) return NOTHING_PENDING;
    const outcomes: Preview['outcomes'] = [];
    const leads = new Map<string, Lead>();
    const tasks = new Map<string, Task>();
    const timelines = new Map<string, TimelineEntries>();
    const timelineOf = (leadId: string) =>
      timelines.get(leadId) ?? heldTimelines[leadId] ?? NO_ENTRIES;

    const documentsFor = (op: PendingOp): OpDocuments => {
      const ids = documentIdsOf(op);
      const leadId = ids.lead ?? '';
      const timeline = timelineOf(leadId);
      const found: OpDocuments = {};
      if (ids.lead) found.lead = leads.get(ids.lead) ?? findIn(heldLeads, ids.lead);
      if (ids.stage) found.stage = team.stagesById.get(ids.stage);
      if (ids.fromStage) found.fromStage = team.stagesById.get(ids.fromStage);
      if (ids.recipient) found.recipient = team.membersById.get(ids.recipient);
      if (ids.activity) found.activity = timeline.activities.find(({ id }) => id === ids.activity);
      if (ids.stageChange)
        found.stageChange = timeline.stageChanges.find(({ id }) => id === ids.stageChange);
      if (ids.task) {
        found.task =
          tasks.get(ids.task) ??
          findIn(heldTasks, ids.task) ??
          timeline.tasks.find(({ id }) => id === ids.task);
      }

      const list = listReadBy(op);
      if (list === 'activities' && heldTimelines[leadId]?.leadRevision)
        found.activities = timeline.activities;
      if (list === 'tasks') {
        const known = [...allIn(heldTasks), ...tasks.values()];
        found.tasks = upserted(
          timeline.tasks,
          known.filter(task => task.leadId === leadId),
        );
      }
      if (op.op !== 'createLead') return found;
      // Until the server assigns a new lead, it shows as its author's.
      return {
        ...found,
        stage: found.stage ?? firstOpenStage(team.stages),
        recipient: found.recipient?.active ? found.recipient : team.me,
      };
    };

    const ofWorkspace = ops.filter(op => op.workspaceId === team.workspace.id);
    for (const op of withoutUndoneLogs(ofWorkspace)) {
      const outcome = outcomeUnlessRefused(op, team.me.id, documentsFor(op));
      const { leadId } = op.payload;
      if (outcome.lead) leads.set(outcome.lead.id, outcome.lead);
      if (outcome.task) tasks.set(outcome.task.id, outcome.task);
      if (leadId) timelines.set(leadId, entriesAfter(timelineOf(leadId), outcome));
      outcomes.push({ op, outcome });
    }
    return { outcomes, leads };
  },
);

/** A log that is removed before it was sent leaves no trace, even on a lead whose history the phone lacks. */
function withoutUndoneLogs(ops: PendingOp[]): PendingOp[] {
  const removedIds = new Set(
    ops.flatMap(({ op, payload }) => (op === 'removeActivity' ? payload.activityId : [])),
  );
  return ops.filter(op => !removedIds.has(op.id));
}

/** An op that cannot apply here shows nothing. It is still sent, and the server's refusal is shown. */
function outcomeUnlessRefused(op: PendingOp, actorId: string, documents: OpDocuments): OpOutcome {
  try {
    return applyOp(op, actorId, documents);
  } catch (error) {
    if (error instanceof Refusal) return {};
    throw error;
  }
}
