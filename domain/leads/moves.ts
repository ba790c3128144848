import type { LeadStatus } from '../leadFields/schema';
import type { Lead } from '../model/lead';
import type { Stage } from '../model/workspace';
import { editBetween } from '../ops/leadEdit';
import type { Change } from '../ops/op';
import { isAwaitingContact } from './followUp';

export function changeToMove(lead: Lead, stage: Stage, lostReason: string | null): Change {
  return {
    op: 'moveLead',
    payload: { leadId: lead.id, fromStageId: lead.stageId, toStageId: stage.id, lostReason },
  };
}

/** Lost ends the follow-up and the wait. The edit says so itself, so that undoing it brings them back. */
export function statusChanges(lead: Lead, status: LeadStatus): Change[] {
  const edit = editBetween(lead, { status, ...(status === 'lost' && { nextFollowUpAt: null }) });
  if (!edit) return [];
  if (status === 'lost' && isAwaitingContact(lead)) {
    edit.before.enquiredAt = lead.enquiredAt;
    edit.after.enquiredAt = null;
  }
  return [{ op: 'editLead', payload: { leadId: lead.id, ...edit } }];
}

export function firstLostStage(stages: readonly Stage[]): Stage | undefined {
  return stages.find(stage => stage.kind === 'lost');
}

/** A workspace with no lost stage loses a lead by its status alone. */
export function changesToLose(lead: Lead, stages: readonly Stage[], reason: string): Change[] {
  const stage = firstLostStage(stages);
  return stage ? [changeToMove(lead, stage, reason)] : statusChanges(lead, 'lost');
}
