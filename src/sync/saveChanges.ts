import { changeSchema, type Change } from '../../domain/ops/op';
import { sightingOf } from '../../domain/ops/sighting';
import { refuse } from '../../domain/refusal';
import { wellFormed } from '../../domain/wellFormed';
import { selectTrueTime } from '../store/clock';
import type { OpenStore } from '../store/openStore';
import { phoneIdIn } from '../store/phoneId';
import { opDiscarded, opQueued } from '../store/queue';
import type { RootState } from '../store/rootReducer';
import { selectLead } from '../store/selectors/leads';
import { selectPreview } from '../store/selectors/pending';
import { withSeenRevision } from '../store/selectors/seenRevision';
import { selectTimeline } from '../store/selectors/timeline';
import { findIn } from '../store/shards';
import { newId } from '../utils/newId';
import type { Sender } from './sender';

/** Queues all of the changes or none. Resolves, with their ops' ids, once they are in storage. */
export async function saveChanges(
  { store, flush }: OpenStore,
  sender: Pick<Sender, 'unstoredIds' | 'sendNow'>,
  changes: Change[],
): Promise<string[]> {
  const { workspaceId } = store.getState().account;
  if (!workspaceId) throw refuse('notMember');
  const phoneId = phoneIdIn(store);
  const ops = changes.map(change => ({
    ...asStored(withWhatWasSeen(change, store.getState())),
    phoneId,
    id: newId(),
    workspaceId,
    createdAt: selectTrueTime(store.getState()),
  }));

  for (const op of ops) {
    sender.unstoredIds.add(op.id);
    const state = store.getState();
    store.dispatch(opQueued({ op, subject: subjectOf(op, state), ...moveUndoneBy(op, state) }));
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

/** A change says what the member saw, so that it cannot take newer work with it. */
function withWhatWasSeen(change: Change, state: RootState): Change {
  if (change.op !== 'deleteLead') return withSeenRevision(change, state);
  const lead = selectLead(state, change.payload.leadId);
  return { ...change, payload: { ...change.payload, seen: lead && sightingOf(lead) } };
}

/** The change as it will read after a restart: valid, and with no undefined fields. */
function asStored(change: Change): Change {
  return changeSchema.parse(wellFormed(JSON.parse(JSON.stringify(change))));
}

function moveUndoneBy({ op, payload }: Change, state: RootState) {
  if (op !== 'undoMove') return {};
  const { stageChanges } = selectTimeline(state, payload.leadId);
  return { undoneMove: stageChanges.find(({ id }) => id === payload.stageChangeId) };
}

function subjectOf({ op, payload }: Change, state: RootState): string {
  if (op === 'createLead') return payload.fields.name;
  if (op === 'createTask') return payload.title;
  const task =
    'taskId' in payload
      ? (selectPreview(state).tasks.get(payload.taskId) ?? findIn(state.tasks, payload.taskId))
      : undefined;
  return task?.title ?? selectLead(state, payload.leadId ?? '')?.name ?? '';
}
