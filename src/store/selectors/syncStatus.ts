import type { RootState } from '../rootReducer';
import { selectDownload } from './leads';
import { selectRefusedOps, selectWaitingOps } from './pending';

export function selectSyncStatus(state: RootState) {
  const { isOnline, leads, lateReplies } = state.connection;
  const waiting = selectWaitingOps(state);
  const isFollowing = state.account.workspaceId !== null && !state.feeds.isOverLimit;
  const hasFailed = (isFollowing && leads === 'failed') || (waiting[0]?.tries ?? 0) > 1;
  return {
    isOnline,
    /** The phone has a network, but the server does not answer. */
    isStalled: isOnline && (hasFailed || lateReplies > 0),
    waiting: waiting.length,
    refused: selectRefusedOps(state).length,
    conflicts: state.conflictNotes.length,
    download: isFollowing ? selectDownload(state) : null,
  };
}
