import type { Transaction } from 'firebase-admin/firestore';
import { oversees } from '../../../domain/access';
import { personOf, type Lead } from '../../../domain/model/lead';
import type { LeadPair } from '../../../domain/people/calls';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import { leadUpdate, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

export function linkPair(_: Services, caller: Caller, pair: LeadPair): Promise<void> {
  return inTransaction(caller.data, async transaction => {
    const kept = await readChangeable(transaction, caller, pair.keptId);
    const other = await readChangeable(transaction, caller, pair.otherId);
    const deals = await readDealsOf(transaction, caller.data, other);
    giveDealsTo(transaction, caller.data, deals, personOf(kept));
  });
}

/** A live lead that the caller may change, or else a refusal. */
export async function readChangeable(
  transaction: Transaction,
  { data, member }: Caller,
  leadId: string,
): Promise<Lead> {
  const lead = (await transaction.get(data.leads.doc(leadId))).data();
  if (lead && !oversees(member, lead.ownerId)) throw refuse('notAllowed');
  if (lead?.deletedAt !== null) throw refuse('leadGone');
  return lead;
}

/** All the deals of a lead's person, that lead among them. */
export async function readDealsOf(transaction: Transaction, data: WorkspaceData, lead: Lead) {
  const personId = personOf(lead);
  const first = (await transaction.get(data.leads.doc(personId))).data();
  const further = await transaction.get(data.leads.where('personId', '==', personId));
  return [...(first?.personId === null ? [first] : []), ...further.docs.map(deal => deal.data())];
}

export function giveDealsTo(
  transaction: Transaction,
  data: WorkspaceData,
  deals: readonly Lead[],
  personId: string,
): void {
  for (const deal of deals.filter(each => personOf(each) !== personId))
    transaction.update(data.leads.doc(deal.id), leadUpdate({ personId }));
}
