import { followUpAlert, type Notification } from '../../../domain/alerts/alert';
import { openFollowUpAt } from '../../../domain/leads/followUp';
import type { Lead } from '../../../domain/model/lead';
import { HOUR } from '../../../domain/time';
import type { RootState } from '../rootReducer';
import { selectLead, selectLeads } from './leads';

/** Whether an alert tells of something that this phone has not shown, and that still holds. */
export function selectIsNews(
  state: RootState,
  { id, kind, leadId, createdAt }: Pick<Notification, 'id' | 'kind' | 'leadId' | 'createdAt'>,
): boolean {
  const handledIds = new Set(state.notifications.handledIds);
  if (handledIds.has(id)) return false;

  if (kind === 'followUpDue') {
    // The member may have met or moved the follow-up while the server could not know.
    const lead = selectLead(state, leadId ?? '');
    return !lead || alertIdOf(lead) === id;
  }
  if (kind === 'followUpsDue') {
    return selectLeads(state).some(lead => {
      const age = createdAt - (openFollowUpAt(lead) ?? Infinity);
      const isAmongThem = lead.ownerId === state.account.me?.id && age >= 0 && age < HOUR;
      return isAmongThem && !handledIds.has(alertIdOf(lead));
    });
  }
  return true;
}

/** Empty if the lead has no open follow-up. */
function alertIdOf(lead: Lead): string {
  const dueAt = openFollowUpAt(lead);
  return dueAt === null ? '' : followUpAlert(lead, dueAt).id;
}
