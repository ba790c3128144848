import { isTooManyToCarry } from '../../domain/leads/carrying';
import { readServerTime } from '../../domain/ops/calls';
import { checkClock } from '../../domain/ops/clock';
import { MINUTE, SECOND } from '../../domain/time';
import { callServer } from '../api/callServer';
import {
  readDeletedBetween,
  sumRevisions,
  watchChangedLeads,
  watchDepartures,
  type Changes,
} from '../api/leads';
import type { Backend, Watch } from '../api/records';
import { clockChecked } from '../store/clock';
import { carries, feedAdvanced, limitExceeded } from '../store/feeds';
import { departuresReceived, leadsReceived } from '../store/leads';
import type { AppStore } from '../store/rootReducer';
import { downloadMissing } from './download';
import { noticeDelay } from './noticeDelay';
import type { Scope } from './Scope';

/** A write carries the time it was asked for, and may land after a later one. Listening starts this much early. */
const OVERLAP = 5 * MINUTE;

/** Past this many, leads that the phone holds already are checked by a sum, not read again. */
const MOST_REREAD = 20;

const CLOCK_TIMEOUT = 30 * SECOND;

/** Resolves once the phone's leads have caught up with the server. They then follow it until the scope closes. */
export async function followLeads(scope: Scope, store: AppStore, backend: Backend): Promise<void> {
  const askedAt = Date.now();
  const asking = callServer(backend, readServerTime, {}, CLOCK_TIMEOUT);
  const serverTime = await noticeDelay(scope, store, asking);
  if (!scope.isOpen()) return;
  store.dispatch(clockChecked(checkClock(askedAt, serverTime, Date.now())));
  await downloadMissing(scope, store, backend, serverTime);
  if (!scope.isOpen()) return;
  await Promise.all(
    store
      .getState()
      .feeds.owners.map(owner => followOwner(scope, store, backend, owner, serverTime)),
  );
}

async function followOwner(
  scope: Scope,
  store: AppStore,
  backend: Backend,
  owner: string,
  serverTime: number,
) {
  const from = (store.getState().feeds.byOwner[owner]?.syncedAt ?? 0) - OVERLAP;
  const heldUntil = (until: number) =>
    store
      .getState()
      .leads.newestFirst.filter(
        lead => lead.updatedAt >= from && lead.updatedAt < until && carries([owner], lead.ownerId),
      );

  const recent = heldUntil(serverTime - OVERLAP);
  const start = recent.length > MOST_REREAD && recent[0] ? recent[0].updatedAt + 1 : from;

  const listening = scope.inner();
  await listenForLeads(listening, store, backend, owner, start);
  // Departures come second, so a lead that only moved within the workspace never leaves an Admin's screen.
  await caughtUp(scope, watchDepartures(backend, owner, from), departures =>
    store.dispatch(departuresReceived(departures)),
  );

  if (start > from) {
    // A deleted lead is in neither sum, so the sums cannot show that its deletion was missed.
    const deleted = await readDeletedBetween(backend, owner, from, start);
    if (!scope.isOpen()) return;
    store.dispatch(leadsReceived(deleted));
    // Revisions only rise, so the sums agree only if the phone missed nothing in the skipped span.
    const serverSum = await sumRevisions(backend, owner, from, start);
    if (serverSum !== heldUntil(start).reduce((sum, lead) => sum + lead.revision, 0)) {
      listening.close();
      await listenForLeads(scope, store, backend, owner, from);
    }
  }
  if (scope.isOpen())
    store.dispatch(feedAdvanced({ owner, feed: { syncedAt: serverTime, download: null } }));
}

function listenForLeads(
  scope: Scope,
  store: AppStore,
  backend: Backend,
  owner: string,
  from: number,
) {
  return caughtUp(scope, watchChangedLeads(backend, owner, from), changed => {
    store.dispatch(leadsReceived(changed));
    const { feeds, leads } = store.getState();
    if (isTooManyToCarry(feeds.owners, leads.newestFirst.length)) store.dispatch(limitExceeded());
  });
}

/** Starts listening, and resolves once the backlog has come. A failure goes to the scope. */
function caughtUp<T>(
  scope: Scope,
  watch: Watch<Changes<T>>,
  receive: (records: T[]) => void,
): Promise<void> {
  return new Promise(resolve => {
    scope.watch(watch, ({ records, isCurrent }) => {
      if (records.length > 0) receive(records);
      if (isCurrent) resolve();
    });
  });
}
