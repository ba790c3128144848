import { waitingSince } from '../leads/followUp';
import { planMove, revised } from '../leads/lifecycle';
import { suitsStage } from '../leads/standing';
import { newActivity } from '../model/timeline';
import { refuse } from '../refusal';
import { reconcileField, wasSetLater } from './conflicts';
import { laterFollowUp } from './leadOps';
import { existingStage, liveLead } from './needs';
import type { OpNamed } from './op';
import type { OpDocuments, OpOutcome } from './outcome';

export function moveLead(
  { id, payload, createdAt: at }: OpNamed<'moveLead'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  const { fromStageId, toStageId, lostReason = null } = payload;
  // Leaving a won stage asks first, and a phone that did not show the win has not asked.
  const isUnseenWin = lead.wonAt !== null && lead.stageId !== fromStageId;
  const { isChange, ...verdict } = reconcileField(
    lead.stageId,
    { field: 'stageId', from: fromStageId, to: toStageId },
    isUnseenWin ? [] : documents.ownValues,
  );
  if (!isChange) return verdict;

  const { changes, stageChange } = planMove(lead, {
    id,
    stage: existingStage(documents),
    fromStageName: documents.fromStage?.name ?? null,
    lostReason,
    byMemberId: actorId,
    at,
  });
  const moved = revised(lead, { ...changes, ...laterFollowUp(lead, documents) }, at);
  const followUp = { field: 'nextFollowUpAt', from: lead.nextFollowUpAt, to: moved.nextFollowUpAt };
  if (followUp.to !== followUp.from) verdict.settings.push(followUp);
  return { lead: moved, stageChange, ...verdict };
}

/** Puts a lead back as it was before its last move, and takes that move out of its history. */
export function undoMove(
  { payload, createdAt }: OpNamed<'undoMove'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  const { stageChange: move } = documents;
  // It is undone already, or it never applied.
  if (move?.leadId !== lead.id) return {};
  if (move.byMemberId !== actorId || !move.before) throw refuse('notAllowed');
  if (lead.lastStageChangeId !== move.id || wasSetLater('stageId', documents.ownValues)) {
    return { conflicts: [{ field: 'stageId', mine: payload.toStageId, theirs: lead.stageId }] };
  }
  const stage = existingStage(documents);
  if (stage.id !== move.fromStageId || !suitsStage(move.before, stage)) throw refuse('stageGone');

  // What was edited since the move stands, unless the move itself had changed it.
  const { status, statusBeforeLost, nextFollowUpAt, ...closure } = move.before;
  const wasClosed = lead.wonAt !== null || lead.lostAt !== null;
  const wouldBeWonAndLost = closure.wonAt !== null && lead.status === 'lost';
  const restoresStatus = status === 'lost' || lead.lostAt !== null || wouldBeWonAndLost;
  const restored = {
    ...closure,
    stageId: stage.id,
    ...(restoresStatus && { status, statusBeforeLost }),
    ...(wasClosed && lead.nextFollowUpAt === null && { nextFollowUpAt }),
  };
  return {
    lead: revised(lead, restored, createdAt),
    deletedStageChangeId: move.id,
    settings: [{ field: 'stageId', from: lead.stageId, to: stage.id }],
  };
}

export function correctWonDate(
  { id, payload, createdAt: at }: OpNamed<'correctWonDate'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  const wonAt = Math.min(payload.wonAt, at);
  const wanted = { field: 'wonAt', from: payload.fromWonAt, to: wonAt };
  const { isChange, ...verdict } = reconcileField(lead.wonAt, wanted, documents.ownValues);
  if (!isChange) return verdict;
  return {
    ...verdict,
    // An earlier date must not bring back an enquiry that the win had answered.
    lead: revised(lead, { wonAt, enquiredAt: waitingSince(lead) }, at),
    activity: newActivity({
      id,
      leadId: lead.id,
      type: 'system',
      event: 'wonDateCorrected',
      summary: payload.summary,
      byMemberId: actorId,
      at,
    }),
  };
}
