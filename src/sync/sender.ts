import { listReadBy } from '../../domain/ops/outcome';
import { refuse } from '../../domain/refusal';
import { failureOf } from '../api/failure';
import type { Firebase } from '../api/firebase';
import { sendOpToServer, writeOwnOp } from '../api/ops';
import { opSent } from '../store/actions';
import { opFailed, opRefused, type PendingOp } from '../store/queue';
import type { AppStore, RootState } from '../store/rootReducer';
import { selectWaitingOps } from '../store/selectors/pending';
import { findIn } from '../store/shards';
import { reportError } from '../utils/reportError';
import { backOff, type Scope } from './Scope';

const MOST_CRASHES = 3;

/** Sends the queue in order, one op at a time. */
export class Sender {
  /** Ops still on their way into storage. Sending one whose save then fails would invite a duplicate. */
  readonly unstoredIds = new Set<string>();

  private scope?: Scope;
  private isSending = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: AppStore,
    private readonly firebase: Firebase,
    private readonly uid: string,
  ) {}

  /** Sends for as long as the scope is open. */
  runIn(scope: Scope): void {
    this.scope = scope;
    scope.onClose(() => clearTimeout(this.retryTimer));
    this.sendNow();
  }

  sendNow(): void {
    clearTimeout(this.retryTimer);
    if (!this.isSending) this.sendWaiting().catch(reportError);
  }

  private async sendWaiting() {
    this.isSending = true;
    try {
      for (let op = this.next(); op; op = this.next()) {
        if (await this.settle(op)) continue;
        if (this.scope?.isOpen())
          this.retryTimer = setTimeout(() => this.sendNow(), backOff(op.tries + 1));
        return;
      }
    } finally {
      this.isSending = false;
    }
  }

  private next(): PendingOp | undefined {
    const [op] = selectWaitingOps(this.store.getState());
    return op && this.scope?.isOpen() && !this.unstoredIds.has(op.id) ? op : undefined;
  }

  /** False if the op keeps its place, to be sent again. */
  private async settle(op: PendingOp): Promise<boolean> {
    const { dispatch, getState } = this.store;
    const send = isOwnWrite(op, getState(), this.uid) ? writeOwnOp : sendOpToServer;
    try {
      const outcome = await send(
        { ...this.firebase, uid: this.uid, workspaceId: op.workspaceId },
        op,
      );
      dispatch(opSent({ op, outcome }));
      return true;
    } catch (error) {
      const failure = failureOf(error);
      if (failure.kind === 'refused') {
        dispatch(opRefused({ id: op.id, refusal: failure.reason }));
        return true;
      }
      const hasCrashed = failure.kind === 'crashed';
      if (hasCrashed) reportError(error);
      dispatch(opFailed({ id: op.id, hasCrashed }));
      if (!hasCrashed || op.crashes + 1 < MOST_CRASHES) return false;
      dispatch(opRefused({ id: op.id, refusal: refuse('serverFault').reason }));
      return true;
    }
  }
}

/** Whether the op writes only what the member owns, and needs nothing else of the server. */
function isOwnWrite(pending: PendingOp, state: RootState, uid: string): boolean {
  const { op, payload } = pending;
  if (listReadBy(pending) || ('recheck' in payload && payload.recheck)) return false;
  if (op === 'createLead') return payload.ownerId === uid;
  if (payload.leadId !== null && findIn(state.leads.shards, payload.leadId)?.ownerId !== uid)
    return false;

  switch (op) {
    case 'undoMove':
    case 'correctWonDate':
    case 'reassignTask':
      return false;
    // The server stops a lost lead's sequences.
    case 'editLead':
      return payload.after.status !== 'lost';
    // The server alerts those who are mentioned, and the giver of a task.
    case 'logActivity':
      return !payload.mentionIds?.length;
    case 'createTask':
      return payload.assigneeId === uid;
    case 'editTask':
    case 'deleteTask': {
      const task = findIn(state.tasks, payload.taskId);
      return task?.assigneeId === uid && task.createdById === uid;
    }
    default:
      return true;
  }
}
