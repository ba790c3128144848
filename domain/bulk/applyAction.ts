import { LEAD_LIMITS, type LeadFields } from '../leadFields/schema';
import { statusChanges } from '../leads/moves';
import { mayHaveStatus } from '../leads/standing';
import type { Lead } from '../model/lead';
import type { Member } from '../model/member';
import { applyOp } from '../ops/applyOp';
import { checkPermission } from '../ops/checkPermission';
import { editBetween } from '../ops/leadEdit';
import type { Change, Op } from '../ops/op';
import type { OpDocuments, OpOutcome } from '../ops/outcome';
import { sameText } from '../readers/text';
import { refuseBulk, type BulkAction, type SeenLead } from './calls';

interface Attempt extends Pick<Op, 'id' | 'workspaceId' | 'createdAt'> {
  action: BulkAction;
  seen: SeenLead;
}

/** What a bulk action writes for one lead: just what the member's own op would. Throws a Refusal if it may not. */
export function applyAction(
  { action, seen, ...identity }: Attempt,
  actor: Member,
  documents: OpDocuments & { lead: Lead },
): OpOutcome {
  const op = { ...identity, ...changeFor(action, seen, documents.lead) };
  checkPermission(op, actor, documents);
  if (defiesItsStage(action, documents.lead)) throw refuseBulk('statusIsFixed');
  const outcome = applyOp(op, actor.id, documents);
  if (outcome.conflicts?.length) throw refuseBulk('changedElsewhere');
  if ((outcome.lead?.tags.length ?? 0) > LEAD_LIMITS.tags)
    throw refuseBulk('tooManyTags', { most: LEAD_LIMITS.tags });
  return changesAnything(op) ? outcome : {};
}

export function defiesItsStage(action: BulkAction, lead: Lead): boolean {
  return action.kind === 'status' && !mayHaveStatus(lead, action.status);
}

export function changesAnything({ op, payload }: Change): boolean {
  if (op === 'moveLead') return payload.fromStageId !== payload.toStageId;
  return op !== 'editLead' || Object.keys(payload.after).length > 0;
}

export function changeFor(action: BulkAction, seen: SeenLead, lead: Lead): Change {
  const leadId = seen.id;
  const edit = (wanted: Partial<LeadFields>): Change => ({
    op: 'editLead',
    payload: { leadId, before: {}, after: {}, ...editBetween(lead, wanted) },
  });

  switch (action.kind) {
    case 'reassign':
      return {
        op: 'reassignLead',
        payload: { leadId, fromOwnerId: seen.ownerId, toOwnerId: action.ownerId },
      };
    case 'move': {
      const { stageId: toStageId, lostReason } = action;
      return {
        op: 'moveLead',
        payload: { leadId, fromStageId: seen.stageId, toStageId, lostReason },
      };
    }
    case 'tag':
      return edit({ tags: action.tags.reduce(withTag, lead.tags) });
    case 'status':
      return statusChanges(lead, action.status)[0] ?? edit({});
    case 'followUp':
      return edit({ nextFollowUpAt: action.at });
    case 'delete':
      return { op: 'deleteLead', payload: { leadId } };
  }
}

function withTag(tags: string[], tag: string): string[] {
  return tags.some(each => sameText(each, tag)) ? tags : [...tags, tag];
}
