import { canAssign, canDelete, oversees } from '../access';
import type { Member } from '../model/member';
import { refuse } from '../refusal';
import type { Op } from './op';
import type { OpDocuments } from './outcome';

/**
 * Throws a Refusal unless `actor` may send this op through the server. A lead's
 * former owner may still deliver the activities that they logged on it.
 */
export function checkPermission(
  op: Op,
  actor: Member,
  documents: OpDocuments,
  isFormerOwner = false,
): void {
  const { lead } = documents;
  if (lead && !oversees(actor, lead.ownerId)) {
    if (!isFormerOwner) throw refuse('notAllowed');
    if (op.op !== 'logActivity' && op.op !== 'editActivity') throw refuse('leadReassigned');
  }
  if (!roleAllows(op, actor, documents)) throw refuse('notAllowed');
}

function roleAllows({ op, payload }: Op, actor: Member, { lead, task }: OpDocuments): boolean {
  switch (op) {
    case 'createLead':
      return payload.ownerId === null ? canAssign(actor) : oversees(actor, payload.ownerId);
    case 'reassignLead':
      return canAssign(actor) && oversees(actor, payload.toOwnerId);
    case 'deleteLead':
      return !lead || canDelete(actor, lead);
    case 'createTask':
      return oversees(actor, payload.assigneeId);
    case 'editTask':
    case 'deleteTask':
      return !task || oversees(actor, task.assigneeId);
    default:
      return true;
  }
}
