import type { Change } from '../../../domain/ops/op';
import { revisionSeenBy } from '../../../domain/ops/words';
import type { RootState } from '../rootReducer';
import { findIn, indexed } from '../shards';
import { findTask } from '../timelines';
import { selectWaitingOps } from './pending';

/** The change, as made on this state. The revision on screen cannot serve, since waiting ops raise it. */
export function withSeenRevision(change: Change, state: RootState): Change {
  const { payload } = change;
  const held =
    'taskId' in payload
      ? findTask(state, payload.leadId, payload.taskId)
      : findIn(indexed(state.leads.shards), payload.leadId);
  const revision = held?.revision ?? change.seenRevision ?? 0;
  return { ...change, seenRevision: revisionSeenBy(change, revision, selectWaitingOps(state)) };
}
