import { shallowEqual } from 'react-redux';
import { upserted } from '../../../domain/lists';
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
import type { PendingOp } from '../queue';
import { allIn, findIn, indexed, type Shards } from '../shards';
import {
  entriesAfter,
  findTask,
  NO_ENTRIES,
  type TimelineEntries,
  type TimelinesState,
} from '../timelines';
import type { Team } from './account';

/** What the waiting ops will do, if nothing changes on the server first. */
export interface Preview {
  outcomes: readonly { op: PendingOp; outcome: OpOutcome }[];
  /** Each lead they change, as it will end up. */
  leads: ReadonlyMap<string, Lead>;
  /** The same for tasks. A deleted one is null. */
  tasks: ReadonlyMap<string, Task | null>;
}

export const NOTHING_PENDING: Preview = { outcomes: [], leads: new Map(), tasks: new Map() };

/** What the server last said. */
export interface Held {
  team: Team;
  leads: Shards<Lead>;
  tasks: Shards<Task>;
  timelines: TimelinesState;
}

/** A preview with further ops applied on top of it. */
export function previewAfter(earlier: Preview, ops: readonly PendingOp[], held: Held): Preview {
  const preview = {
    outcomes: earlier.outcomes.slice(),
    leads: new Map(earlier.leads),
    tasks: new Map(earlier.tasks),
  };
  for (const op of ops) {
    const outcome = outcomeOf(op, held.team.me.id, documentsFor(op, preview, held));
    const { lead, task, movedTasks = [], deletedTaskId } = outcome;
    if (lead) preview.leads.set(lead.id, lead);
    for (const changed of task ? [task] : movedTasks) preview.tasks.set(changed.id, changed);
    if (deletedTaskId) preview.tasks.set(deletedTaskId, null);
    preview.outcomes.push({ op, outcome });
  }
  return preview;
}

function documentsFor(op: PendingOp, preview: Preview, held: Held): OpDocuments {
  const { team } = held;
  const ids = documentIdsOf(op);
  const leadId = ids.lead ?? '';
  const timeline = () => timelineOf(leadId, preview, held);
  const found: OpDocuments = {};
  if (ids.lead) found.lead = preview.leads.get(leadId) ?? findIn(indexed(held.leads), leadId);
  if (ids.stage) found.stage = team.stagesById.get(ids.stage);
  if (ids.fromStage) found.fromStage = team.stagesById.get(ids.fromStage);
  if (ids.recipient) found.recipient = team.membersById.get(ids.recipient);
  if (ids.activity) found.activity = timeline().activities.find(({ id }) => id === ids.activity);
  if (ids.stageChange) {
    found.stageChange =
      timeline().stageChanges.find(({ id }) => id === ids.stageChange) ?? op.undoneMove;
  }
  if (ids.task && preview.tasks.get(ids.task) !== null) {
    found.task = preview.tasks.get(ids.task) ?? findTask(held, leadId, ids.task);
  }

  const list = listReadBy(op);
  if (list === 'activities' && held.timelines[leadId]?.leadRevision)
    found.activities = timeline().activities;
  if (list === 'tasks') {
    const untouched = allIn(held.tasks).filter(
      task => task.leadId === leadId && !preview.tasks.has(task.id),
    );
    found.tasks = upserted(timeline().tasks, untouched);
  }
  if (op.op !== 'createLead') return found;
  // Until the server assigns a new lead, it shows as its author's.
  return {
    ...found,
    stage: found.stage ?? firstOpenStage(team.stages),
    recipient: found.recipient?.active ? found.recipient : team.me,
  };
}

function timelineOf(leadId: string, { outcomes }: Preview, { timelines }: Held) {
  return outcomes
    .filter(({ op }) => op.payload.leadId === leadId)
    .reduce<TimelineEntries>(
      (entries, { outcome }) => entriesAfter(entries, outcome),
      timelines[leadId] ?? NO_ENTRIES,
    );
}

/** By payload. An op gives the very same objects for as long as it reads the same ones, which spares renders. */
const lastOutcomes = new WeakMap<object, { documents: OpDocuments; outcome: OpOutcome }>();

function outcomeOf(op: PendingOp, actorId: string, documents: OpDocuments): OpOutcome {
  const last = lastOutcomes.get(op.payload);
  if (last && shallowEqual(last.documents, documents)) return last.outcome;
  const outcome = outcomeUnlessRefused(op, actorId, documents);
  lastOutcomes.set(op.payload, { documents, outcome });
  return outcome;
}

/** An op that cannot apply here shows nothing. It is still sent, and the server's refusal is shown. */
function outcomeUnlessRefused(op: PendingOp, actorId: string, documents: OpDocuments): OpOutcome {
  try {
    return applyOp(withStageDeletionsAllowedFor(op, documents), actorId, documents);
  } catch (error) {
    if (error instanceof Refusal) return {};
    throw error;
  }
}

/** As on the server, a move out of a stage that is gone starts from wherever the lead is now. */
function withStageDeletionsAllowedFor(op: PendingOp, { lead, fromStage }: OpDocuments): PendingOp {
  if (op.op !== 'moveLead' || !lead || fromStage) return op;
  return { ...op, payload: { ...op.payload, fromStageId: lead.stageId } };
}
