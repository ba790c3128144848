import { LEAD_LIMITS, type LeadFields } from '../leadFields/schema';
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
  if (wouldLoseAWin(action, documents.lead)) throw refuseBulk('isWon');
  const outcome = applyOp(op, actor.id, documents);
  if (outcome.conflicts?.length) throw refuseBulk('changedElsewhere');
  if ((outcome.lead?.tags.length ?? 0) > LEAD_LIMITS.tags)
    throw refuseBulk('tooManyTags', { most: LEAD_LIMITS.tags });
  return changesAnything(op) ? outcome : {};
}

export function wouldLoseAWin(action: BulkAction, lead: Lead): boolean {
  return action.kind === 'status' && action.status === 'lost' && lead.wonAt !== null;
}

export function changesAnything({ op, payload }: Change): boolean {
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
      // Lost ends the follow-up anyway. Saying so lets Undo bring it back.
      return edit({
        status: action.status,
        ...(action.status === 'lost' && { nextFollowUpAt: null }),
      });
    case 'followUp':
      return edit({ nextFollowUpAt: action.at });
    case 'delete':
      return { op: 'deleteLead', payload: { leadId } };
  }
}

function withTag(tags: string[], tag: string): string[] {
  return tags.some(each => sameText(each, tag)) ? tags : [...tags, tag];
}
