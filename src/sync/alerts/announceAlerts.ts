import type { Notification } from '../../../domain/alerts/alert';
import type { Language } from '../../../domain/model/member';
import { alertNotices } from '../../../domain/reminders/notices';
import type { Services } from '../../services/Services';
import { alertsHandled, arrivalsAnnounced } from '../../store/notifications';
import { selectIsNews } from '../../store/selectors/alerts';
import type { Scope } from '../Scope';
import type { Session } from '../session';

/**
 * Shows the alerts that join the inbox while the app is not in front. In front, the bell
 * tells of them. Returns a function that waits for those that are on their way to the tray.
 */
export function announceAlerts(
  scope: Scope,
  { store, flush }: Pick<Session, 'store' | 'flush'>,
  { reminders, background }: Pick<Services, 'reminders' | 'background'>,
  language: Language,
): () => Promise<void> {
  let lastShown = Promise.resolve();

  async function show(alerts: Notification[]) {
    // Stored first, so that an app that is killed now does not show them again.
    await flush();
    for (const notice of alertNotices(alerts, language)) {
      if (scope.isOpen()) await reminders.show(notice);
    }
  }

  // This takes the arrivals in one step, so the open app and the background task never both have one.
  function takeArrivals() {
    const state = store.getState();
    const { inbox, unannouncedIds } = state.notifications;
    if (unannouncedIds.length === 0 || !scope.isOpen()) return;
    // Whether an alert is news can depend on its lead, which may still be on its way.
    if (state.connection.leads === 'catchingUp' && !state.feeds.isOverLimit) return;
    store.dispatch(arrivalsAnnounced());

    const alerts = (inbox ?? []).filter(
      alert =>
        unannouncedIds.includes(alert.id) && alert.readAt === null && selectIsNews(state, alert),
    );
    if (alerts.length === 0 || background.isInFront()) return;
    store.dispatch(alertsHandled(alerts.map(alert => alert.id)));
    lastShown = lastShown.then(() => show(alerts)).catch(scope.fail);
  }

  scope.onClose(store.subscribe(takeArrivals));
  takeArrivals();
  return () => lastShown;
}
