import { canAssign, canDelete, canDeleteTask, oversees } from '../access';
import type { Member } from '../model/member';
import { refuse } from '../refusal';
import { DAY } from '../time';
import type { Op } from './op';
import type { OpDocuments } from './outcome';

/** How long after a member lost sight of a lead their phone may still deliver what they logged on it. */
export const LATE_WORK_LIMIT = 7 * DAY;

/** A member may be given a task on a lead that they cannot see. */
const ON_A_TASK: Op['op'][] = ['editTask', 'reassignTask', 'deleteTask'];

/** When a lead stopped being a member's to see, and how long ago that is. */
export interface LossOfSight {
  at: number;
  age: number;
}

/** Throws a Refusal unless `actor` may send this op through the server. */
export function checkPermission(
  op: Op,
  actor: Member,
  documents: OpDocuments,
  loss?: LossOfSight,
): void {
  const { lead } = documents;
  if (lead && !oversees(actor, lead.ownerId) && !ON_A_TASK.includes(op.op)) {
    if (!loss) throw refuse('notAllowed');
    if (!isLateWork(op, documents, loss)) throw refuse('leadReassigned');
  }
  if (!roleAllows(op, actor, documents)) throw refuse('notAllowed');
}

/** A new entry, or a correction of one from the member's last day with the lead. Older history is closed to them. */
function isLateWork({ op }: Op, { activity }: OpDocuments, loss: LossOfSight): boolean {
  if (loss.age > LATE_WORK_LIMIT) return false;
  if (op === 'logActivity') return true;
  const isCorrection = op === 'editActivity' || op === 'removeActivity';
  return isCorrection && (!activity || activity.at >= loss.at - DAY);
}

function roleAllows({ op, payload }: Op, actor: Member, { lead, task }: OpDocuments): boolean {
  switch (op) {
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
