import { isTooManyToCarry } from '../../domain/leads/carrying';
import { MOST_LEADS_PER_PAGE } from '../../domain/ops/calls';
import { countLeads, readLeadPage } from '../api/leads';
import type { Backend } from '../api/records';
import { connectionChanged } from '../store/connection';
import { carries, feedAdvanced, limitExceeded } from '../store/feeds';
import { leadsReceived } from '../store/leads';
import type { AppStore } from '../store/rootReducer';
import { noticeDelay } from './noticeDelay';
import type { Scope } from './Scope';

/** The first page is small, so that the member can start work soon. */
const FIRST_PAGE_SIZE = 500;

/** Downloads the leads of each carried owner that the phone lacks, going on from where it stopped. */
export async function downloadMissing(
  scope: Scope,
  store: AppStore,
  backend: Backend,
  serverTime: number,
): Promise<void> {
  const { owners, byOwner } = store.getState().feeds;
  const unstarted = owners.filter(
    owner => !byOwner[owner] || byOwner[owner].download?.after === null,
  );
  const counting = Promise.all(
    unstarted.map(async owner => ({ owner, total: await countLeads(backend, owner) })),
  );
  const counted = await noticeDelay(scope, store, counting);
  if (!scope.isOpen()) return;

  const held = store
    .getState()
    .leads.newestFirst.filter(lead => !carries(unstarted, lead.ownerId)).length;
  if (
    isTooManyToCarry(
      owners,
      counted.reduce((sum, { total }) => sum + total, held),
    )
  ) {
    store.dispatch(limitExceeded());
    return;
  }
  for (const { owner, total } of counted) {
    const syncedAt = byOwner[owner]?.syncedAt ?? serverTime;
    store.dispatch(
      feedAdvanced({
        owner,
        feed: { syncedAt, download: { after: null, received: 0, total } },
      }),
    );
  }
  for (const owner of owners) await downloadPages(scope, store, backend, owner);
}

async function downloadPages(scope: Scope, store: AppStore, backend: Backend, owner: string) {
  let feed = store.getState().feeds.byOwner[owner];
  while (feed?.download && scope.isOpen()) {
    const { after, received, total } = feed.download;
    const size = after ? MOST_LEADS_PER_PAGE : FIRST_PAGE_SIZE;
    const { leads, next } = await readLeadPage(backend, { owner, after, size });
    if (!scope.isOpen()) return;
    feed = { ...feed, download: next && { after: next, received: received + leads.length, total } };
    store.dispatch(connectionChanged({ leads: 'catchingUp' }));
    store.dispatch(leadsReceived(leads));
    store.dispatch(feedAdvanced({ owner, feed }));
  }
}
