import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Tap } from '../../domain/reminders/reminder';
import { useServices } from '../context/services';
import { useSession } from '../context/session';
import { useContact } from '../screens/contacting/useContact';
import { useOpenSubject } from '../screens/notifications/useOpenSubject';
import { selectLead } from '../store/selectors/leads';

/** Draws nothing. It goes to what the phone opened the app for: a notification, or another app's file. */
export function Openings() {
  const { reminders, files } = useServices();
  const { store } = useSession();
  const navigation = useNavigation();
  const openSubject = useOpenSubject();
  const contact = useContact();

  const answerTap = useEffectEvent(({ subject, isCall }: Tap) => {
    openSubject(subject);
    const lead = selectLead(store.getState(), subject.leadId ?? '');
    if (isCall && lead) contact.reach(lead, 'call');
  });
  useEffect(() => reminders.onTap(tap => answerTap(tap)), [reminders]);

  useEffect(
    () => files.onOpened(fileUri => navigation.dispatch(StackActions.push('Import', { fileUri }))),
    [files, navigation],
  );

  return null;
}
