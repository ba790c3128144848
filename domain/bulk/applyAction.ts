import { LEAD_LIMITS } from '../leadFields/schema';
import type { Lead } from '../model/lead';
import type { Member } from '../model/member';
import { applyOp } from '../ops/applyOp';
import { checkPermission } from '../ops/checkPermission';
import { isSameValue } from '../ops/conflicts';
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
  documents: OpDocuments,
): OpOutcome {
  const op = { ...identity, ...changeFor(action, seen, documents.lead) };
  checkPermission(op, actor, documents);
  const outcome = applyOp(op, actor.id, documents);
  if (outcome.conflicts?.length) throw refuseBulk('changedElsewhere');
  if (action.kind !== 'tag') return outcome;

  const tags = outcome.lead?.tags ?? [];
  if (tags.length > LEAD_LIMITS.tags) throw refuseBulk('tooManyTags', { most: LEAD_LIMITS.tags });
  return isSameValue(tags, documents.lead?.tags) ? {} : outcome;
}

function changeFor(action: BulkAction, seen: SeenLead, lead: Lead | undefined): Change {
  const leadId = seen.id;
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
    case 'tag': {
      const held = lead?.tags ?? [];
      const tags = action.tags.reduce(withTag, held);
      return { op: 'editLead', payload: { leadId, before: { tags: held }, after: { tags } } };
    }
    case 'delete':
      return { op: 'deleteLead', payload: { leadId } };
  }
}

function withTag(tags: string[], tag: string): string[] {
  return tags.some(each => sameText(each, tag)) ? tags : [...tags, tag];
}
