import pMap from 'p-map';
import { followUpAlert } from '../../../domain/alerts/alert';
import { openFollowUpAt } from '../../../domain/leads/followUp';
import { groupedBy } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { readMembers } from '../team/members';
import { runDueLeadsJob } from './dueLeads';
import { sendGrouped } from './sendGrouped';

/** Alerts each owner whose follow-ups have fallen due. */
export function alertDueFollowUps(services: Services, now: number): Promise<void> {
  async function tell(data: WorkspaceData, leads: Lead[]) {
    const due = leads.flatMap(lead => {
      const dueAt = openFollowUpAt(lead);
      return dueAt !== null && dueAt <= now ? { lead, dueAt } : [];
    });
    const byOwner = groupedBy(due, ({ lead }) => lead.ownerId);
    await pMap(
      await readMembers(data, [...byOwner.keys()]),
      owner => {
        const alerts = byOwner.get(owner.id)?.map(({ lead, dueAt }) => followUpAlert(lead, dueAt));
        return sendGrouped(services, data, owner, alerts ?? [], 'followUpsDue');
      },
      { concurrency: 10 },
    );
    return [];
  }

  return runDueLeadsJob(services.db, now, {
    name: 'alertDueFollowUps',
    collection: 'dueFollowUps',
    timeField: 'nextFollowUpAt',
    delays: [{ whom: 'owner', after: 0 }],
    tell,
  });
}
