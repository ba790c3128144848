import {
  departureOf,
  newLead,
  revised,
  stageFields,
  withFirstStageChange,
} from '../leads/lifecycle';
import type { Lead } from '../model/lead';
import { newActivity } from '../model/timeline';
import { refuse } from '../refusal';
import { reconcile } from './conflicts';
import type { Op, OpNamed } from './op';
import type { OpDocuments, OpOutcome } from './outcome';

/**
 * Turns an op and the documents it reads into the documents to write. The
 * store, the phone's transaction and the server all call it, so they agree.
 * Throws a Refusal if the op no longer makes sense. Who may send it is decided
 * by firestore.rules and `checkPermission`.
 */
export function applyOp(op: Op, actorId: string, documents: OpDocuments): OpOutcome {
  switch (op.op) {
    case 'createLead':
      return createLead(op, actorId, documents);
    case 'editLead':
      return editLead(op, liveLead(documents));
    case 'moveLead':
      return moveLead(op, actorId, documents);
    case 'reassignLead':
      return reassignLead(op, actorId, documents);
    case 'deleteLead':
      return { lead: revised(liveLead(documents), { deletedAt: op.createdAt }, op.createdAt) };
    case 'logActivity':
      return logActivity(op, actorId, liveLead(documents));
    case 'editActivity':
      return editActivity(op, actorId, documents);
    case 'createTask':
      return createTask(op, actorId, documents);
    case 'editTask':
      return editTask(op, documents);
    case 'deleteTask':
      return { deletedTaskId: op.payload.taskId };
  }
}

function liveLead({ lead }: OpDocuments) {
  if (!lead || lead.deletedAt !== null) throw refuse('leadGone');
  return lead;
}

function existingStage({ stage }: OpDocuments) {
  if (!stage) throw refuse('stageGone');
  return stage;
}

function activeRecipient({ recipient }: OpDocuments) {
  if (!recipient?.active) throw refuse('memberGone');
  return recipient;
}

function createLead(
  { payload, createdAt }: OpNamed<'createLead'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  if (documents.lead) throw refuse('badInput');
  const lead = newLead({
    id: payload.leadId,
    fields: payload.fields,
    ownerId: activeRecipient(documents).id,
    stage: existingStage(documents),
    origin: 'hand',
    at: createdAt,
  });
  return withFirstStageChange(lead, actorId);
}

function editLead({ payload, createdAt }: OpNamed<'editLead'>, lead: Lead): OpOutcome {
  const { custom: customBefore = {}, ...before } = payload.before;
  const { custom: customAfter = {}, ...after } = payload.after;
  const standard = reconcile(lead, before, after);
  const custom = reconcile(lead.custom, customBefore, customAfter);

  const customValues = { ...lead.custom };
  for (const [id, value] of Object.entries(custom.accepted)) {
    if (value) customValues[id] = value;
    else delete customValues[id];
  }
  return {
    lead: revised(lead, { ...standard.accepted, custom: customValues }, createdAt),
    conflicts: [
      ...standard.conflicts,
      ...custom.conflicts.map(conflict => ({ ...conflict, field: `custom.${conflict.field}` })),
    ],
  };
}

function moveLead(
  { id, payload, createdAt }: OpNamed<'moveLead'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  const { leadId, fromStageId, toStageId, lostReason = null } = payload;
  if (lead.stageId === toStageId) return {};
  if (lead.stageId !== fromStageId) {
    return { conflicts: [{ field: 'stageId', mine: toStageId, theirs: lead.stageId }] };
  }
  const moved = stageFields({ ...lead, lostReason }, existingStage(documents), createdAt);
  return {
    lead: revised(lead, { ...moved, lastStageChangeId: id }, createdAt),
    stageChange: { id, leadId, fromStageId, toStageId, byMemberId: actorId, at: createdAt },
  };
}

function reassignLead(
  { id, payload, createdAt }: OpNamed<'reassignLead'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  if (lead.ownerId === payload.toOwnerId) return {};
  if (lead.ownerId !== payload.fromOwnerId) {
    return { conflicts: [{ field: 'ownerId', mine: payload.toOwnerId, theirs: lead.ownerId }] };
  }
  const owner = activeRecipient(documents);
  return {
    lead: revised(lead, { ownerId: owner.id }, createdAt),
    departure: departureOf(lead, createdAt),
    activity: newActivity({
      id,
      leadId: lead.id,
      type: 'system',
      event: 'reassigned',
      summary: owner.displayName,
      byMemberId: actorId,
      at: createdAt,
    }),
  };
}

function logActivity(
  { id, payload, createdAt: at }: OpNamed<'logActivity'>,
  actorId: string,
  lead: Lead,
): OpOutcome {
  const contact = {
    firstContactAt: Math.min(lead.firstContactAt ?? at, at),
    lastContactAt: Math.max(lead.lastContactAt ?? at, at),
  };
  return {
    lead: revised(lead, payload.type === 'note' ? {} : contact, at),
    activity: newActivity({ ...payload, id, byMemberId: actorId, at }),
  };
}

function editActivity(
  { payload, createdAt }: OpNamed<'editActivity'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const { activity } = documents;
  const { leadId, activityId: _, ...details } = payload;
  if (activity?.leadId !== leadId) throw refuse('activityGone');
  if (activity.byMemberId !== actorId || activity.event !== null) throw refuse('notAllowed');
  return {
    lead: revised(liveLead(documents), {}, createdAt),
    activity: { ...activity, ...details },
  };
}

function createTask(
  { payload }: OpNamed<'createTask'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  if (documents.task) throw refuse('badInput');
  return {
    task: {
      id: payload.taskId,
      leadId: payload.leadId === null ? null : liveLead(documents).id,
      title: payload.title,
      assigneeId: activeRecipient(documents).id,
      createdById: actorId,
      dueAt: payload.dueAt,
      done: false,
      doneAt: null,
    },
  };
}

function editTask({ payload, createdAt }: OpNamed<'editTask'>, { task }: OpDocuments): OpOutcome {
  if (!task) throw refuse('taskGone');
  const { accepted, conflicts } = reconcile(task, payload.before, payload.after);
  const edited = { ...task, ...accepted };
  return {
    task: { ...edited, doneAt: edited.done ? (task.doneAt ?? createdAt) : null },
    conflicts,
  };
}
