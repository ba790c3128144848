import { isClosed } from '../leads/standing';
import { personOf, type Lead } from '../model/lead';
import { fold } from '../search/fold';

const PUNCTUATION = /[\s.,()-]+/g;
const LEGAL_FORM = /^m\/s | (?:(?:pvt|private|p) )?(?:ltd|limited)$| (?:llp|inc)$/g;

/** Those who belong beside a lead. Nobody is in two of the lists. */
export interface Relations {
  /** The person's other deals: open ones first, then the newest. */
  deals: Lead[];
  samePhone: Lead[];
  sameCompany: Lead[];
}

/** Two leads can be related only if they have one of these in common. */
export function relationKeysOf(lead: Lead): string[] {
  const keys = [personOf(lead)];
  if (lead.phone) keys.push(lead.phone);
  if (lead.secondPhone) keys.push(lead.secondPhone);
  if (lead.company) keys.push(companyKeyOf(lead.company));
  return keys;
}

/** Sorts the leads that share a key with `lead`, which may be among them. */
export function relationsAmong(sharingAKey: readonly Lead[], lead: Lead): Relations {
  const relations: Relations = { deals: [], samePhone: [], sameCompany: [] };
  const phones = [lead.phone, lead.secondPhone].filter(Boolean);
  for (const other of sharingAKey) {
    if (other.id === lead.id) continue;
    if (personOf(other) === personOf(lead)) relations.deals.push(other);
    else if (phones.includes(other.phone) || phones.includes(other.secondPhone))
      relations.samePhone.push(other);
    else relations.sameCompany.push(other);
  }
  relations.deals.sort(openThenNewest);
  return relations;
}

export function openThenNewest(a: Lead, b: Lead): number {
  return Number(isClosed(a)) - Number(isClosed(b)) || b.createdAt - a.createdAt;
}

export function winsAmong(deals: readonly Lead[]): { count: number; value: number } {
  const won = deals.filter(deal => deal.wonAt !== null);
  return { count: won.length, value: won.reduce((sum, deal) => sum + (deal.dealValue ?? 0), 0) };
}

/** The same for "Bharat Forge" and "M/s BHARAT FORGE Pvt. Ltd.", and never an id or a phone. */
function companyKeyOf(company: string): string {
  return `@${fold(company).replace(PUNCTUATION, ' ').trim().replace(LEGAL_FORM, '')}`;
}
