import { changeSchema, type Change } from '../../domain/ops/op';
import { refuse } from '../../domain/refusal';
import type { OpenStore } from '../store/openStore';
import { opDiscarded, opQueued } from '../store/queue';
import type { RootState } from '../store/rootReducer';
import { selectLead } from '../store/selectors/leads';
import { selectOpenTasks } from '../store/selectors/timeline';
import { newId } from '../utils/newId';
import type { Sender } from './sender';

/** Queues all of the changes or none. Resolves, with their ops' ids, once they are in storage. */
export async function saveChanges(
  { store, flush }: OpenStore,
  sender: Sender,
  changes: Change[],
): Promise<string[]> {
  const { workspaceId } = store.getState().account;
  if (!workspaceId) throw refuse('notMember');
  const ops = changes.map(change => ({
    ...asStored(change),
    id: newId(),
    workspaceId,
    createdAt: Date.now(),
  }));

  for (const op of ops) {
    sender.unstoredIds.add(op.id);
    store.dispatch(opQueued({ op, subject: subjectOf(op, store.getState()) }));
  }
  try {
    await flush();
    return ops.map(op => op.id);
  } catch (error) {
    for (const op of ops) store.dispatch(opDiscarded(op.id));
    throw error;
  } finally {
    for (const op of ops) sender.unstoredIds.delete(op.id);
    sender.sendNow();
  }
}

/** The change as it will read after a restart: valid, and with no undefined fields. */
function asStored(change: Change): Change {
  return changeSchema.parse(JSON.parse(JSON.stringify(change)));
}

function subjectOf({ op, payload }: Change, state: RootState): string {
  if (op === 'createLead') return payload.fields.name;
  if (op === 'createTask') return payload.title;
  const task =
    'taskId' in payload
      ? selectOpenTasks(state).find(each => each.id === payload.taskId)
      : undefined;
  return task?.title ?? selectLead(state, payload.leadId ?? '')?.name ?? '';
}
