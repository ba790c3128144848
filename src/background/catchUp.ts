import type { Language } from '../../domain/model/member';
import { SECOND } from '../../domain/time';
import { watchNotifications } from '../api/notifications';
import { watchSignedInUid } from '../api/session';
import { watchOpenTasks } from '../api/tasks';
import { phoneLanguage } from '../i18n';
import type { Services } from '../services/Services';
import { readPreferences } from '../store/preferences';
import type { RootState } from '../store/rootReducer';
import { selectWaitingOps } from '../store/selectors/pending';
import { announceAlerts } from '../sync/alerts/announceAlerts';
import { findDeletedLeads } from '../sync/alerts/followDeletedLeads';
import { refreshAccess } from '../sync/alerts/keepReminders';
import { Scheduler } from '../sync/alerts/Scheduler';
import { leadsWithHistoryBehind } from '../sync/keepHistories';
import type { Scope } from '../sync/Scope';
import type { Session } from '../sync/session';
import { holdSession } from '../sync/sharedSession';
import { until, untilAnswered, within } from './waiting';

/** Both systems allow about 30 seconds. The rest is for the reminders, and for storage. */
const SYNC_TIME = 20 * SECOND;

/**
 * What the phone does by itself, with no screen: it sends the queue, catches up, shows
 * new alerts and plans the reminders again. `timeUp` says that the system wants it to stop.
 */
export async function catchUpInBackground(services: Services, timeUp: AbortSignal): Promise<void> {
  const { lastUid, language } = await readPreferences(services.storage);
  if (lastUid === null || services.background.isInFront()) return;

  const hold = holdSession(services, lastUid);
  try {
    const session = await hold.opening;
    if (timeUp.aborted) return;
    const scope = session.newScope();
    timeUp.addEventListener('abort', scope.close);
    await catchUp(scope, session, services, language ?? phoneLanguage()).finally(scope.close);
    await session.flush();
  } finally {
    await hold.release();
  }
}

async function catchUp(scope: Scope, session: Session, services: Services, language: Language) {
  const { store } = session;
  const { reminders } = services;
  let hasAccess = true;
  onAccessEnded(scope, session, services, () => {
    hasAccess = false;
    scope.close();
  });

  await reminders.setUp(language);
  await refreshAccess(store, reminders);
  const alertsShown = announceAlerts(scope, session, services, language);
  await within(SYNC_TIME, scope, syncing => sync(syncing, session, services));
  await alertsShown();
  await new Scheduler(scope, store, reminders, language).replan();
  // Reminders name leads, so they end with the member's access.
  if (!hasAccess) await reminders.cancelAll();
}

function onAccessEnded(
  scope: Scope,
  { store, uid }: Session,
  { firebase }: Services,
  listener: () => void,
) {
  scope.onClose(watchSignedInUid(firebase, signedInUid => signedInUid !== uid && listener()));
  scope.track(
    store,
    state => state.account.isOutside,
    (_, isOutside) => isOutside && listener(),
  );
}

/** The session does the work. This waits until it is done, or the phone is found to be offline. */
async function sync(scope: Scope, { store, uid, syncNow }: Session, { firebase }: Services) {
  scope.track(
    store,
    state => state.connection.isOnline,
    (_, isOnline) => !isOnline && scope.close(),
  );
  // A session that was already open may have lost its connection while the phone slept.
  if (scope.isOpen()) syncNow();
  await until(scope, store, isCaughtUp);

  const { workspaceId } = store.getState().account;
  if (!scope.isOpen() || workspaceId === null) return;
  const backend = { ...firebase, uid, workspaceId };
  // These join the session's own listeners, so they cost no reads.
  await untilAnswered(scope, watchNotifications(backend));
  await untilAnswered(scope, watchOpenTasks(backend));
  await findDeletedLeads(scope, store, backend);
  await until(scope, store, hasAllHistory);
}

function isCaughtUp(state: RootState): boolean {
  const hasLeads = state.connection.leads === 'current' || state.feeds.isOverLimit;
  return hasLeads && selectWaitingOps(state).length === 0;
}

function hasAllHistory(state: RootState): boolean {
  return state.areTimelinesRestored && leadsWithHistoryBehind(state).length === 0;
}
