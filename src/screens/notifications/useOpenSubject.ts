import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Subject } from '../../../domain/reminders/reminder';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useShowLeads } from '../../hooks/useShowLeads';
import { selectLead } from '../../store/selectors/leads';

/** Goes to what a reminder, a push or a row of the inbox is about. */
export function useOpenSubject(): (subject: Subject) => void {
  const navigation = useNavigation();
  const { store } = useSession();
  const showLeads = useShowLeads();
  const isAdmin = useTeam().me.role === 'admin';

  return useCallback(
    ({ kind, leadId }) => {
      const openTab = (screen: 'Home' | 'Tasks') =>
        navigation.navigate('Tabs', { screen }, { pop: true });
      // A task may be about a lead that its assignee cannot see.
      const isOnlyATask =
        (kind === 'taskAssigned' || kind === 'taskDue') &&
        (leadId === null || !selectLead(store.getState(), leadId));

      if (isOnlyATask) openTab('Tasks');
      // Pushed, so that a lead that is already open keeps its place, and anything typed in it.
      else if (leadId !== null) navigation.dispatch(StackActions.push('Lead', { leadId }));
      else if (kind === 'leadsAssigned') showLeads({});
      else if (kind === 'overdueSummary' || kind === 'remindersRanOut') openTab('Home');
      else if (kind === 'integrationError') navigation.navigate('Integrations');
      else if (kind === 'webhookDisabled' && isAdmin) navigation.navigate('Webhooks');
    },
    [navigation, store, showLeads, isAdmin],
  );
}
