import { readServerTime } from '../../domain/ops/calls';
import { checkClock } from '../../domain/ops/clock';
import { MINUTE, SECOND } from '../../domain/time';
import { callServer } from '../api/callServer';
import { watchDepartures } from '../api/leads';
import type { Backend } from '../api/records';
import { clockChecked } from '../store/clock';
import { feedAdvanced } from '../store/feeds';
import { departuresReceived } from '../store/leads';
import type { AppStore } from '../store/rootReducer';
import { downloadMissing } from './download';
import { LeadFollower } from './LeadFollower';
import { noticeDelay } from './noticeDelay';
import type { Scope } from './Scope';

/** A write carries the time it was asked for, and may land after a later one. A sync starts this much early. */
const OVERLAP = 5 * MINUTE;

/** Past this many, leads that the phone holds already are checked by their totals, not read again. */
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
  const follower = new LeadFollower(scope, store, backend, owner);
  const from = (store.getState().feeds.byOwner[owner]?.syncedAt ?? serverTime) - OVERLAP;
  const held = follower.heldIn({ from, until: serverTime - OVERLAP });
  const start = held.length > MOST_REREAD && held[0] ? held[0].updatedAt + 1 : from;

  await follower.listen(start);
  // Departures come second, so a lead that only moved within the workspace never leaves an Admin's screen.
  await noticeDelay(scope, store, followDepartures(scope, store, backend, owner, from));
  if (start > from) await follower.check({ from, until: start });
  if (scope.isOpen())
    store.dispatch(feedAdvanced({ owner, feed: { syncedAt: serverTime, download: null } }));
}

/** Starts listening, and resolves once the backlog has come. A failure goes to the scope. */
function followDepartures(
  scope: Scope,
  store: AppStore,
  backend: Backend,
  owner: string,
  from: number,
): Promise<void> {
  return new Promise(resolve => {
    scope.watch(watchDepartures(backend, owner, from), ({ departures, isCurrent }) => {
      if (departures.length > 0) store.dispatch(departuresReceived(departures));
      if (isCurrent) resolve();
    });
  });
}
