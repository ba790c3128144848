import { MOST_OPS_PER_CALL, type OpResult } from '../../domain/ops/calls';
import { documentIdsOf } from '../../domain/ops/outcome';
import { isOwnWrite } from '../../domain/ops/ownWrites';
import { refuse } from '../../domain/refusal';
import { failureOf, isHandlerCrash } from '../api/failure';
import type { Firebase } from '../api/firebase';
import { sendOpsToServer, sendOpToServer, writeOwnOp } from '../api/ops';
import { opSent } from '../store/actions';
import { opFailed, opRefused, type PendingOp } from '../store/queue';
import type { AppStore } from '../store/rootReducer';
import { selectPreview, selectWaitingOps } from '../store/selectors/pending';
import { findIn } from '../store/shards';
import { reportError } from '../utils/reportError';
import { reusingShown } from './lookalikes';
import { noticeDelay } from './noticeDelay';
import { backOff, type Scope } from './Scope';

const MOST_CRASHES = 3;

/** How long the answers to a batch may hold the screen before taps get a turn. */
const SLICE_MS = 30;

/** About what the server takes over one op. */
const COMMIT_MS = 80;

type Batch = [head: PendingOp, ...rest: PendingOp[]];

/** Sends the queue in order: a lone op by itself, and a backlog in batches. */
export class Sender {
  /** Ops still on their way into storage. Sending one whose save then fails would invite a duplicate. */
  readonly unstoredIds = new Set<string>();

  private scope?: Scope;
  /** Open while a request is under way. */
  private sending?: Scope;
  /** Open during the wait before the next try. */
  private resting?: Scope;

  constructor(
    private readonly store: AppStore,
    private readonly firebase: Firebase,
    private readonly uid: string,
  ) {}

  /** Sends for as long as the scope is open. What is unanswered when it closes goes again in the next. */
  runIn(scope: Scope): void {
    this.scope = scope;
    this.sendNow();
  }

  sendNow(): void {
    this.resting?.close();
    if (this.scope?.isOpen() && !this.sending?.isOpen())
      this.sendWaiting(this.scope).catch(reportError);
  }

  private async sendWaiting(scope: Scope) {
    const sending = scope.inner();
    this.sending = sending;
    try {
      for (let ops = this.nextBatch(); ops && sending.isOpen(); ops = this.nextBatch()) {
        if (await this.settle(sending, ops)) continue;
        this.resting = scope.inner();
        this.resting.after(backOff(ops[0].tries + 1), () => this.sendNow());
        return;
      }
    } finally {
      sending.close();
    }
  }

  /** An op that has failed goes alone, so that neither a weak signal nor one bad op holds up the rest. */
  private nextBatch(): Batch | undefined {
    const [head, ...rest] = selectWaitingOps(this.store.getState()).slice(0, MOST_OPS_PER_CALL);
    if (!head || this.unstoredIds.has(head.id)) return undefined;
    if (head.tries > 0) return [head];
    const end = rest.findIndex(op => this.unstoredIds.has(op.id));
    return [head, ...(end === -1 ? rest : rest.slice(0, end))];
  }

  /** False if the first op keeps its place, to be sent again after a wait. */
  private async settle(scope: Scope, ops: Batch): Promise<boolean> {
    const reply = noticeDelay(scope, this.store, this.send(ops), ops.length * COMMIT_MS);
    const results = await reply.catch(error =>
      scope.isOpen() ? this.resultsOfFailure(ops, error) : [],
    );
    let sliceEndsAt = Date.now() + SLICE_MS;
    for (const [index, op] of ops.entries()) {
      const result = results[index];
      if (!result || !scope.isOpen()) break;
      this.note(op, result);
      if (Date.now() < sliceEndsAt) continue;
      await scope.pause(1);
      sliceEndsAt = Date.now() + SLICE_MS;
    }
    return results.length > 0 || !scope.isOpen();
  }

  private async send(ops: Batch): Promise<OpResult[]> {
    const [op] = ops;
    const backend = { ...this.firebase, uid: this.uid, workspaceId: op.workspaceId };
    if (ops.length > 1) return sendOpsToServer(backend, ops);

    const { leads, tasks } = this.store.getState();
    const ids = documentIdsOf(op);
    const held = {
      lead: findIn(leads.shards, ids.lead ?? ''),
      task: findIn(tasks, ids.task ?? ''),
    };
    const send = isOwnWrite(op, this.uid, held) ? writeOwnOp : sendOpToServer;
    return [{ outcome: await send(backend, op) }];
  }

  private resultsOfFailure(ops: Batch, error: unknown): OpResult[] {
    const failure = failureOf(error);
    if (failure.kind === 'refused') return ops.map(() => ({ refusal: failure.reason }));
    if (failure.kind === 'crashed') reportError(error);

    const [{ id, crashes }] = ops;
    const hasCrashed = isHandlerCrash(error);
    this.store.dispatch(opFailed({ id, hasCrashed }));
    const isHopeless = hasCrashed && crashes + 1 >= MOST_CRASHES;
    return isHopeless ? [{ refusal: refuse('serverFault').reason }] : [];
  }

  private note(op: PendingOp, result: OpResult) {
    const { dispatch, getState } = this.store;
    if ('refusal' in result) {
      dispatch(opRefused({ id: op.id, refusal: result.refusal }));
      return;
    }
    const shown = selectPreview(getState()).outcomes.find(each => each.op.id === op.id);
    dispatch(opSent({ op, outcome: reusingShown(result.outcome, shown?.outcome ?? {}) }));
  }
}
