import type { Lead } from '../model/lead';
import type { CustomField } from '../model/workspace';
import { nextOccurrence } from '../occasions/occurrence';
import { openFollowUpAt } from './followUp';
import { rememberingList } from './remembering';

export const LEAD_SORTS = ['updated', 'newest', 'name', 'value', 'score', 'followUp'] as const;

/** `next.<id>` goes by when that date field next comes round. */
export type LeadSort = (typeof LEAD_SORTS)[number] | `next.${string}`;

/** What it takes to tell when a date field next comes round. */
export interface Calendar {
  customFields: readonly CustomField[];
  /** `YYYY-MM-DD`. */
  today: string;
}

/** Takes leads that are most recently updated first, and keeps that order among equals. */
export function sortLeads(
  newestFirst: readonly Lead[],
  sort: LeadSort,
  calendar: Calendar,
): readonly Lead[] {
  switch (sort) {
    case 'updated':
      return newestFirst;
    case 'newest':
      return inOrderOf(newestFirst, lead => lead.createdAt, falling);
    case 'name':
      return inOrderOf(newestFirst, lead => lead.name.toLowerCase(), alphabetical);
    case 'value':
      return inOrderOf(newestFirst, lead => lead.dealValue, falling);
    case 'score':
      return inOrderOf(newestFirst, lead => lead.score, falling);
    case 'followUp':
      return soonestDueFirst(newestFirst);
    default:
      return soonestOccurrenceFirst(newestFirst, sort, calendar);
  }
}

/** Home's agenda needs this order from launch, so a list that asks for it finds it ready. */
export const inFollowUpOrder = rememberingList(soonestDueFirst);

/** Gives what `sortLeads` would, and mends its last answer when few leads have changed. */
export function rememberingSort(sort: LeadSort, calendar: Calendar) {
  if (sort === 'followUp') return inFollowUpOrder;
  const afresh = (leads: readonly Lead[]) => sortLeads(leads, sort, calendar);
  return sort === 'updated' ? afresh : rememberingList(afresh);
}

export function sortByNext({ id }: CustomField): LeadSort {
  return `next.${id}`;
}

function soonestDueFirst(leads: readonly Lead[]): Lead[] {
  return inOrderOf(leads, openFollowUpAt, rising);
}

export function latestEnquiryFirst(leads: readonly Lead[]): Lead[] {
  return inOrderOf(leads, lead => lead.enquiredAt, falling);
}

function soonestOccurrenceFirst(
  leads: readonly Lead[],
  sort: LeadSort,
  { customFields, today }: Calendar,
): readonly Lead[] {
  const field = customFields.find(each => sortByNext(each) === sort);
  if (!field) return leads;
  const comingDayOf = (lead: Lead) => {
    const day = nextOccurrence(lead, field, today);
    return day !== null && day >= today ? day : null;
  };
  return inOrderOf(leads, comingDayOf, alphabetical);
}

/**
 * Deals the leads into a pile for each key, and sorts only the keys. The engine does that
 * with no comparing function to call, which is several times faster. Leads with no key come last.
 */
function inOrderOf<Key>(
  leads: readonly Lead[],
  keyOf: (lead: Lead) => Key | null,
  ordered: (keys: Key[]) => Iterable<Key>,
): Lead[] {
  const piles = new Map<Key, Lead[]>();
  const keyless: Lead[] = [];
  leads.forEach(lead => {
    const key = keyOf(lead);
    if (key === null) return keyless.push(lead);
    const pile = piles.get(key);
    return pile ? pile.push(lead) : piles.set(key, [lead]);
  });

  const sorted: Lead[] = [];
  const take = (lead: Lead) => sorted.push(lead);
  for (const key of ordered([...piles.keys()])) piles.get(key)?.forEach(take);
  return sorted.concat(keyless);
}

const rising = (keys: number[]) => new Float64Array(keys).sort();
const falling = (keys: number[]) => rising(keys).reverse();
const alphabetical = (keys: string[]) => keys.sort();
