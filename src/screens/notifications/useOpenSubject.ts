import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { AUTOMATION_ALERT_SCREENS } from '../../../domain/alerts/automation';
import type { Subject } from '../../../domain/reminders/reminder';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useShowLeads } from '../../hooks/useShowLeads';
import { selectLead } from '../../store/selectors/leads';

const isPutRightInSettings = (kind: string): kind is keyof typeof AUTOMATION_ALERT_SCREENS =>
  kind in AUTOMATION_ALERT_SCREENS;

/** Goes to what a reminder, a push or a row of the inbox is about. */
export function useOpenSubject(): (subject: Subject) => void {
  const navigation = useNavigation();
  const { store } = useSession();
  const showLeads = useShowLeads();
  const { role } = useTeam().me;

  return useCallback(
    ({ id, kind, leadId }) => {
      const state = store.getState();
      const alert = state.notifications.inbox?.find(each => each.id === id);
      const openTab = (screen: 'Home' | 'Tasks') =>
        navigation.navigate('Tabs', { screen }, { pop: true });
      // Pushed, so that a screen that is already open keeps its place, and anything typed in it.
      const openLead = () => navigation.dispatch(StackActions.push('Lead', { leadId }));

      switch (kind) {
        case 'taskAssigned':
        case 'taskChanged':
        case 'taskDone':
        case 'taskDue': {
          const taskId = alert && 'taskId' in alert.params ? alert.params.taskId : undefined;
          const task = { taskId, leadId: leadId ?? undefined };
          if (taskId) return navigation.dispatch(StackActions.push('TaskForm', task));
          // A task may be about a lead that its assignee cannot see.
          return leadId !== null && selectLead(state, leadId) ? openLead() : openTab('Tasks');
        }
        case 'taskWithdrawn':
          return openTab('Tasks');
        case 'overdueSummary': {
          // Home would show nothing of a summary that counts only tasks.
          const isOfTasks =
            alert?.kind === kind && alert.params.followUps === 0 && !alert.params.team;
          return openTab(isOfTasks ? 'Tasks' : 'Home');
        }
        case 'leadsAssigned':
          return showLeads({});
        case 'followUpsDue':
          return showLeads({ followUp: 'overdue' });
        case 'leadsWaiting':
        case 'teamLeadsWaiting':
        case 'awayWithEnquiries': {
          const owner = alert?.kind === 'awayWithEnquiries' && {
            ownerIds: [alert.params.memberId],
          };
          return showLeads({ isAwaitingContact: true, ...owner });
        }
        case 'manyAlerts':
          return navigation.navigate('Inbox');
        case 'teamClash':
          return role === 'agent' ? openTab('Home') : navigation.navigate('Clashes');
      }

      if (leadId !== null) return openLead();
      const screen = isPutRightInSettings(kind) && AUTOMATION_ALERT_SCREENS[kind];
      if (screen && (role === 'admin' || screen === 'Integrations')) navigation.navigate(screen);
      else openTab('Home');
    },
    [navigation, store, showLeads, role],
  );
}
