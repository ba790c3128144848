import dayjs from 'dayjs';
import type { Lead, LeadStatus } from '../model/lead';
import { isAwaitingContact, openFollowUpAt } from './followUp';

export const FOLLOW_UP_FILTERS = ['overdue', 'today', 'week', 'none'] as const;
export type FollowUpFilter = (typeof FOLLOW_UP_FILTERS)[number];

/** A lead must pass every part that is set. Within a list, any one value will do. */
export interface LeadFilter {
  statuses?: LeadStatus[];
  stageIds?: string[];
  sources?: string[];
  ownerIds?: string[];
  cities?: string[];
  tags?: string[];
  score?: { min: number; max: number };
  followUp?: FollowUpFilter;
  /** From `from` until before `until`. */
  created?: { from: number; until: number };
  isAwaitingContact?: true;
}

type Test = (lead: Lead) => boolean;

export function filterLeads(
  leads: readonly Lead[],
  filter: LeadFilter,
  now: number,
): readonly Lead[] {
  return testsOf(filter, now).reduce((kept, test) => kept.filter(test), leads);
}

function testsOf(filter: LeadFilter, now: number): Test[] {
  const { statuses, stageIds, sources, ownerIds, cities, tags, score, followUp, created } = filter;
  const tests: Test[] = [];
  if (statuses?.length) tests.push(lead => statuses.includes(lead.status));
  if (stageIds?.length) tests.push(lead => stageIds.includes(lead.stageId));
  if (ownerIds?.length) tests.push(lead => ownerIds.includes(lead.ownerId));
  if (sources?.length) tests.push(isAnyOf('source', sources));
  if (cities?.length) tests.push(isAnyOf('city', cities));
  if (tags?.length) tests.push(lead => lead.tags.some(tag => tags.includes(tag)));
  if (score) tests.push(lead => lead.score >= score.min && lead.score <= score.max);
  if (created) tests.push(lead => lead.createdAt >= created.from && lead.createdAt < created.until);
  if (followUp) tests.push(followUpTest(followUp, now));
  if (filter.isAwaitingContact) tests.push(isAwaitingContact);
  return tests;
}

function isAnyOf(field: 'source' | 'city', values: string[]): Test {
  const wanted = new Set(values.map(value => value.toLowerCase()));
  return lead => wanted.has(lead[field]?.toLowerCase() ?? '');
}

function followUpTest(choice: FollowUpFilter, now: number): Test {
  if (choice === 'none') return lead => openFollowUpAt(lead) === null;
  const today = dayjs(now).startOf('day');
  const from = choice === 'overdue' ? 0 : today.valueOf();
  const until =
    choice === 'overdue' ? now + 1 : today.add(choice === 'today' ? 1 : 7, 'day').valueOf();
  return lead => {
    const dueAt = openFollowUpAt(lead);
    return dueAt !== null && dueAt >= from && dueAt < until;
  };
}
