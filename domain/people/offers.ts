import { addressesOf, type AddressField, type Contact } from '../leadFields/addresses';
import { LEAD_LIMITS } from '../leadFields/schema';
import type { Lead } from '../model/lead';
import type { Change } from '../ops/op';
import { changesToAlign } from './person';
import { recheckAfterSeeing } from './recheck';
import type { Relations } from './relations';

type Offered = Contact & Pick<Lead, 'offeredAddresses'>;

/** The addresses on offer that the lead does not have, with these added. The newest are kept. */
export function withOffers(lead: Offered, addresses: readonly string[]): string[] {
  const held = addressesOf(lead);
  return [...new Set([...lead.offeredAddresses, ...addresses])]
    .filter(address => !held.includes(address))
    .slice(-LEAD_LIMITS.offeredAddresses);
}

/** An offer lapses when the member types the same address in. */
export function openOffers(lead: Offered): string[] {
  return withOffers(lead, []);
}

/** Where an accepted address goes: a free field if there is one, and never over the first phone. */
export function fieldFor(address: string, contact: Contact): AddressField {
  if (address.includes('@')) return 'email';
  return contact.phone === null ? 'phone' : 'secondPhone';
}

/** The edits that give the lead an offered address. Its person's other deals take it where they have room. */
export function changesToAccept(address: string, lead: Lead, relations: Relations): Change[] {
  const field = fieldFor(address, lead);
  const after = { [field]: address };
  const recheck = recheckAfterSeeing(relations.samePhone);
  const withRoom = relations.deals.filter(
    deal => deal[field] === null && !addressesOf(deal).includes(address),
  );
  return [
    {
      op: 'editLead',
      payload: { leadId: lead.id, before: { [field]: lead[field] }, after, recheck },
    },
    ...changesToAlign(withRoom, after),
  ];
}
