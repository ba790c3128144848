import { departureOf } from '../../../domain/leads/lifecycle';
import { newActivity } from '../../../domain/model/timeline';
import { DAYS_TO_RESTORE, restorableUntil } from '../../../domain/setup/deletedLeads';
import { refuseSetup } from '../../../domain/setup/refusal';
import type { Caller } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import { readOne } from '../core/records';
import { leadUpdate } from '../core/workspaceData';
import { inheritOptOut } from '../sequences/optOuts';
import { stopEnrolments } from '../sequences/stop';
import type { Services } from '../services';

/** A lead that is live already is left as it is, so a retry restores it once. */
export async function undeleteLead(
  services: Services,
  { data, member }: Caller,
  { leadId }: { leadId: string },
): Promise<void> {
  const before = await readOne(data.leads.doc(leadId));
  if (before?.deletedAt) {
    // Its sequences ended with the deletion, even if no step has come due since to find that out.
    await stopEnrolments(services, data, leadId, 'deleted');
    await inheritOptOut(services, data, before);
  }

  await inTransaction(data, async transaction => {
    const now = services.clock();
    const lead = (await transaction.get(data.leads.doc(leadId))).data();
    if (lead?.deletedAt === null) return;
    if (!lead || now >= restorableUntil(lead.deletedAt))
      throw refuseSetup('tooLateToRestore', { days: DAYS_TO_RESTORE });

    const owner = (await transaction.get(data.members.doc(lead.ownerId))).data();
    const ownerId = owner?.active ? owner.id : member.id;
    transaction.update(data.leads.doc(leadId), leadUpdate({ deletedAt: null, ownerId }));
    if (ownerId !== lead.ownerId) {
      const departure = departureOf(lead, now);
      transaction.set(data.departures.doc(departure.id), departure);
    }

    const entry = data.activities.doc();
    transaction.create(
      entry,
      newActivity({
        id: entry.id,
        leadId,
        type: 'system',
        event: 'restored',
        byMemberId: member.id,
        at: now,
      }),
    );
  });
}
