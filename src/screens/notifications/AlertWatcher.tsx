import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useBackend } from '../../hooks/useBackend';
import { followDeletedLeads } from '../../sync/alerts/followDeletedLeads';
import { keepReminders, refreshAccess } from '../../sync/alerts/keepReminders';
import { sendReads } from '../../sync/alerts/sendReads';
import { showPushes } from '../../sync/alerts/showPushes';
import { Scope } from '../../sync/Scope';
import { reportError } from '../../utils/reportError';
import { useOpenSubject } from './useOpenSubject';

/** Draws nothing. It keeps the reminders scheduled, shows pushes, and answers a tap on either. */
export function AlertWatcher() {
  const { t } = useTranslation();
  const { reminders, push, links } = useServices();
  const { store } = useSession();
  const { language } = usePreferences();
  const backend = useBackend();
  const openSubject = useOpenSubject();

  useEffect(() => reminders.onTap(openSubject), [reminders, openSubject]);

  useEffect(() => {
    const scope = new Scope(reportError);
    const readAccess = () => refreshAccess(store, reminders).catch(scope.fail);
    async function start() {
      await reminders.nameChannels({
        reminders: t('notifications.channels.reminders'),
        alerts: t('notifications.channels.alerts'),
      });
      await readAccess();
      // The member may be coming back from the phone's settings.
      scope.onClose(links.onReturn(readAccess));
      keepReminders(scope, store, reminders, language);
    }
    start().catch(scope.fail);
    return scope.close;
  }, [store, reminders, links, language, t]);

  useEffect(() => {
    const scope = new Scope(reportError);
    if (push) showPushes(scope, store, push, reminders);
    sendReads(scope, store, backend);
    followDeletedLeads(scope, store, backend);
    return scope.close;
  }, [store, backend, push, reminders]);

  return null;
}
