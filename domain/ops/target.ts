import type { Change } from './op';

/** The thing whose fields a change sets. */
export function targetOf({ payload }: Change): string {
  if ('taskId' in payload) return payload.taskId;
  if ('activityId' in payload) return payload.activityId;
  return 'fieldId' in payload ? `${payload.leadId}/${payload.fieldId}` : payload.leadId;
}

/** The id of the op that a change takes back. */
export function idUndoneBy({ op, payload }: Change): string | null {
  if (op === 'undoMove') return payload.stageChangeId;
  if (op === 'removeActivity') return payload.activityId;
  return 'undoes' in payload ? (payload.undoes ?? null) : null;
}
