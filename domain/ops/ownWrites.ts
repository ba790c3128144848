import type { Change } from './op';
import { listReadBy, type OpDocuments } from './outcome';

/** Whether a change writes only what its author owns, and needs nothing else of the server. */
export function isOwnWrite(
  change: Change,
  authorId: string,
  { lead, task }: Pick<OpDocuments, 'lead' | 'task'>,
): boolean {
  const { op, payload } = change;
  if (listReadBy(change) || ('recheck' in payload && payload.recheck)) return false;
  // The server looks up what the undone edit really replaced.
  if ('undoes' in payload && payload.undoes) return false;
  if (op === 'createLead') return payload.ownerId === authorId;
  if (payload.leadId !== null && lead?.ownerId !== authorId) return false;

  switch (op) {
    case 'undoMove':
    case 'correctWonDate':
    case 'reassignTask':
      return false;
    // The server stops a lost lead's sequences, and resumes them on Undo.
    case 'editLead':
      return payload.before.status !== 'lost' && payload.after.status !== 'lost';
    // The server alerts those who are mentioned, and the giver of a task.
    case 'logActivity':
      return !payload.mentionIds?.length;
    case 'createTask':
      return payload.assigneeId === authorId;
    case 'editTask':
    case 'deleteTask':
      return task?.assigneeId === authorId && task.createdById === authorId;
    default:
      return true;
  }
}
