import type { Change } from '../ops/op';

/** The changes that take these back, the last first. `opIds` is what saving them gave. */
export function changesToUndo(changes: readonly Change[], opIds: readonly string[]): Change[] {
  return opIds.flatMap((opId, index) => oppositeOf(changes[index], opId) ?? []).reverse();
}

function oppositeOf(change: Change | undefined, opId: string): Change | undefined {
  switch (change?.op) {
    case 'logActivity':
      return { op: 'removeActivity', payload: { leadId: change.payload.leadId, activityId: opId } };
    case 'moveLead': {
      const { leadId, fromStageId } = change.payload;
      return { op: 'undoMove', payload: { leadId, stageChangeId: opId, toStageId: fromStageId } };
    }
    case 'editLead':
      return { op: 'editLead', payload: { ...reversed(change.payload), undoes: opId } };
    case 'editTask':
      return { op: 'editTask', payload: { ...reversed(change.payload), undoes: opId } };
    case 'createTask': {
      const { taskId, leadId } = change.payload;
      return { op: 'deleteTask', payload: { taskId, leadId } };
    }
    default:
      return undefined;
  }
}

function reversed<Edit extends { before: unknown; after: unknown }>(edit: Edit): Edit {
  return { ...edit, before: edit.after, after: edit.before };
}
