import { canAssign, canDelete, canDeleteTask, oversees } from '../access';
import type { Member } from '../model/member';
import { refuse } from '../refusal';
import type { Op } from './op';
import type { OpDocuments } from './outcome';

const ON_OWN_ENTRIES: Op['op'][] = ['logActivity', 'editActivity', 'removeActivity'];

/** A member may be given a task on a lead that they cannot see. */
const ON_A_TASK: Op['op'][] = ['editTask', 'reassignTask', 'deleteTask'];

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
  if (lead && !oversees(actor, lead.ownerId) && !ON_A_TASK.includes(op.op)) {
    if (!isFormerOwner) throw refuse('notAllowed');
    if (!ON_OWN_ENTRIES.includes(op.op)) throw refuse('leadReassigned');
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
    case 'correctWonDate':
      return canAssign(actor);
    case 'createTask':
      return oversees(actor, payload.assigneeId);
    case 'editTask':
      return !task || oversees(actor, task.assigneeId);
    case 'reassignTask':
      return (!task || oversees(actor, task.assigneeId)) && oversees(actor, payload.toAssigneeId);
    case 'deleteTask':
      return !task || canDeleteTask(actor, task);
    default:
      return true;
  }
}
