import { useEffect } from 'react';
import { usePreferences } from '../context/PreferencesProvider';
import { useServices } from '../context/services';
import { useSession } from '../context/session';
import { useBackend } from '../hooks/useBackend';
import { announceAlerts } from '../sync/alerts/announceAlerts';
import { followDeletedLeads } from '../sync/alerts/followDeletedLeads';
import { keepReminders, refreshAccess } from '../sync/alerts/keepReminders';
import { showPushes } from '../sync/alerts/showPushes';

/** Draws nothing. It keeps the reminders scheduled, and shows pushes and new alerts. */
export function AlertWatcher() {
  const services = useServices();
  const session = useSession();
  const { language } = usePreferences();
  const backend = useBackend();
  const { reminders, push, links } = services;
  const { store } = session;

  useEffect(() => {
    const scope = session.newScope();
    const readAccess = () => refreshAccess(store, reminders).catch(scope.fail);
    async function start() {
      await reminders.setUp(language);
      await readAccess();
      // The member may be coming back from the phone's settings.
      scope.onClose(links.onReturn(readAccess));
      keepReminders(scope, store, services, language);
      announceAlerts(scope, session, services, language);
    }
    start().catch(scope.fail);
    return scope.close;
  }, [session, store, services, reminders, links, language]);

  useEffect(() => {
    const scope = session.newScope();
    if (push) showPushes(scope, store, push, reminders);
    followDeletedLeads(scope, store, backend);
    return scope.close;
  }, [session, store, backend, push, reminders]);

  return null;
}
