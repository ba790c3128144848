import { editActivity, logActivity, removeActivity } from './activityOps';
import {
  createLead,
  deleteLead,
  dismissOffer,
  editLead,
  markAnswered,
  markOccasion,
  reassignLead,
} from './leadOps';
import { correctWonDate, moveLead, undoMove } from './moveOps';
import type { Op } from './op';
import type { OpDocuments, OpOutcome } from './outcome';
import { createTask, deleteTask, editTask, reassignTask } from './taskOps';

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
      return editLead(op, documents);
    case 'reassignLead':
      return reassignLead(op, actorId, documents);
    case 'deleteLead':
      return deleteLead(op, documents);
    case 'markAnswered':
      return markAnswered(op, documents);
    case 'markOccasion':
      return markOccasion(op, documents);
    case 'dismissOffer':
      return dismissOffer(op, documents);
    case 'moveLead':
      return moveLead(op, actorId, documents);
    case 'undoMove':
      return undoMove(op, actorId, documents);
    case 'correctWonDate':
      return correctWonDate(op, actorId, documents);
    case 'logActivity':
      return logActivity(op, actorId, documents);
    case 'editActivity':
      return editActivity(op, actorId, documents);
    case 'removeActivity':
      return removeActivity(op, actorId, documents);
    case 'createTask':
      return createTask(op, actorId, documents);
    case 'editTask':
      return editTask(op, documents);
    case 'reassignTask':
      return reassignTask(op, actorId, documents);
    case 'deleteTask':
      return deleteTask(op, documents);
  }
}
