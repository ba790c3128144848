import type { z } from 'zod';
import { planReassignment } from '../../../domain/leads/reassignment';
import { personOf, type Lead } from '../../../domain/model/lead';
import { newActivity } from '../../../domain/model/timeline';
import type { restoreLead } from '../../../domain/setup/calls';
import { DAYS_TO_RESTORE, restorableUntil } from '../../../domain/setup/deletedLeads';
import { refuseSetup } from '../../../domain/setup/refusal';
import type { Caller } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import { readOne } from '../core/records';
import { leadUpdateOver, type WorkspaceData } from '../core/workspaceData';
import { findMatches } from '../intake/findMatches';
import { inheritOptOut } from '../sequences/optOuts';
import { stopEnrolments } from '../sequences/stop';
import type { Services } from '../services';
import { ownerNameOf } from '../sync/duplicates';

/** A lead that is live already is left as it is, so a retry restores it once. */
export async function undeleteLead(
  services: Services,
  { data, member }: Caller,
  { leadId, acceptsDuplicate }: z.output<typeof restoreLead.input>,
): Promise<void> {
  const before = await readOne(data.leads.doc(leadId));
  if (before?.deletedAt) {
    if (!acceptsDuplicate) await checkHasNoTwin(data, before);
    // Its sequences ended with the deletion, even if no step has come due since to find that out.
    await stopEnrolments(services, data, leadId, 'deleted');
    await inheritOptOut(services, data, before);
  }

  await inTransaction(data, async transaction => {
    const at = services.clock();
    const lead = (await transaction.get(data.leads.doc(leadId))).data();
    if (lead?.deletedAt === null) return;
    if (!lead || at >= restorableUntil(lead.deletedAt))
      throw refuseSetup('tooLateToRestore', { days: DAYS_TO_RESTORE });

    const owner = (await transaction.get(data.members.doc(lead.ownerId))).data();
    const entry = () => ({ id: data.activities.doc().id, byMemberId: member.id, at });
    const entries = [newActivity({ ...entry(), leadId, type: 'system', event: 'restored' })];
    if (!owner?.active) {
      // The owner's open tasks were handed over when they left.
      const { departure, activity } = planReassignment(lead, [], { ...entry(), owner: member });
      transaction.set(data.departures.doc(departure.id), departure);
      entries.push(activity);
    }

    const ownerId = owner?.active ? owner.id : member.id;
    transaction.update(data.leads.doc(leadId), leadUpdateOver(lead, { deletedAt: null, ownerId }));
    for (const each of entries) transaction.create(data.activities.doc(each.id), each);
  });
}

/** The same person's other deals share its phone, and are no duplicates. */
async function checkHasNoTwin(data: WorkspaceData, lead: Lead) {
  const twin = (await findMatches(data, [lead])).find(match => personOf(match) !== personOf(lead));
  if (twin)
    throw refuseSetup('hasTwin', { name: twin.name, ownerName: await ownerNameOf(data, twin) });
}
