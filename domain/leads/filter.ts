import dayjs from 'dayjs';
import type { LeadStatus } from '../leadFields/schema';
import { UNDATED, type Lead } from '../model/lead';
import type { CustomField } from '../model/workspace';
import { dayOf, daysAfter, nextOccurrence } from '../occasions/occurrence';
import { isAwaitingContact, openFollowUpAt } from './followUp';
import { isClosed } from './standing';

export const FOLLOW_UP_FILTERS = ['overdue', 'today', 'week', 'none'] as const;
export type FollowUpFilter = (typeof FOLLOW_UP_FILTERS)[number];

export const CLOSE_FILTERS = ['slipped', 'thisWeek', 'thisMonth', 'nextMonth', 'none'] as const;
export type CloseFilter = (typeof CLOSE_FILTERS)[number];

/** From `from` until before `until`. */
export interface Period {
  from: number;
  until: number;
}

/** Both ends count, and an end that is null is open. */
export interface Range<T> {
  min: T | null;
  max: T | null;
}

/** A lead with no value in the field never passes. Days are `YYYY-MM-DD`. */
export type CustomFilter =
  | { kind: 'values'; values: string[] }
  | ({ kind: 'numbers' } & Range<number>)
  | ({ kind: 'days' } & Range<string>)
  /** The date, or its anniversary if the field repeats, falls today or in so many days after. */
  | { kind: 'next'; withinDays: number };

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
  /** Only open deals pass. */
  expectedClose?: CloseFilter;
  /** As in Reports, a past client who was imported with no date was created in no period. */
  created?: Period;
  won?: Period;
  /** Who owned the lead when it was won. */
  wonByIds?: string[];
  lost?: Period;
  isAwaitingContact?: true;
  /** By custom field id. */
  custom?: Record<string, CustomFilter>;
}

type Test<T = Lead> = (subject: T) => boolean;

export function filterLeads(
  leads: readonly Lead[],
  filter: LeadFilter,
  now: number,
  customFields: readonly CustomField[] = [],
): readonly Lead[] {
  const customTests = Object.entries(filter.custom ?? {}).map(([id, part]) => {
    const reminder = customFields.find(field => field.id === id)?.reminder ?? null;
    return customTest({ id, reminder }, part, now);
  });
  return [...testsOf(filter, now), ...customTests].reduce((kept, test) => kept.filter(test), leads);
}

/** The filter with one custom field's part replaced or, given null, taken out. */
export function withCustomFilter(
  filter: LeadFilter,
  fieldId: string,
  part: CustomFilter | null,
): LeadFilter {
  const { [fieldId]: _, ...others } = filter.custom ?? {};
  return { ...filter, custom: part ? { ...others, [fieldId]: part } : others };
}

/** What a filter can offer, in order. Filters ignore case, so only a value's first spelling is kept. */
export function distinctValues(values: readonly (string | null | undefined)[]): string[] {
  const spellings = new Map<string, string>();
  for (const value of new Set(values)) {
    if (value && !spellings.has(value.toLowerCase())) spellings.set(value.toLowerCase(), value);
  }
  return [...spellings].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, spelling]) => spelling);
}

function testsOf(filter: LeadFilter, now: number): Test[] {
  const { statuses, stageIds, sources, ownerIds, cities, tags, score, followUp } = filter;
  const { expectedClose, created, won, wonByIds, lost } = filter;
  const tests: Test[] = [];
  if (statuses?.length) tests.push(lead => statuses.includes(lead.status));
  if (stageIds?.length) tests.push(lead => stageIds.includes(lead.stageId));
  if (ownerIds?.length) tests.push(lead => ownerIds.includes(lead.ownerId));
  if (sources?.length) tests.push(textTest(lead => lead.source, isAnyOf(sources)));
  if (cities?.length) tests.push(textTest(lead => lead.city, isAnyOf(cities)));
  if (tags?.length) tests.push(tagTest(tags));
  if (score) tests.push(lead => lead.score >= score.min && lead.score <= score.max);
  if (created) tests.push(lead => isDuring(lead.createdAt, created) && lead.wonAt !== UNDATED);
  if (won) tests.push(lead => isDuring(lead.wonAt, won));
  if (wonByIds?.length) tests.push(lead => wonByIds.includes(lead.wonById ?? ''));
  if (lost) tests.push(lead => isDuring(lead.lostAt, lost));
  if (expectedClose) tests.push(closeTest(expectedClose, now), lead => !isClosed(lead));
  if (followUp) tests.push(followUpTest(followUp, now));
  if (filter.isAwaitingContact) tests.push(isAwaitingContact);
  return tests;
}

function textTest(textOf: (lead: Lead) => string | null | undefined, passes: Test<string>): Test {
  return lead => {
    const text = textOf(lead);
    return typeof text === 'string' && passes(text);
  };
}

function tagTest(tags: string[]): Test {
  const isWanted = isAnyOf(tags);
  return lead => lead.tags.some(isWanted);
}

function customTest(
  field: Pick<CustomField, 'id' | 'reminder'>,
  part: CustomFilter,
  now: number,
): Test {
  const valueOf = (lead: Lead) => lead.custom[field.id];
  switch (part.kind) {
    case 'values':
      return textTest(valueOf, isAnyOf(part.values));
    case 'numbers':
      return textTest(valueOf, value => isWithin(Number(value), part));
    case 'days':
      return dayTest(valueOf, part);
    case 'next': {
      const today = dayOf(now);
      const days = { min: today, max: daysAfter(today, part.withinDays) };
      return dayTest(lead => nextOccurrence(lead, field, today), days);
    }
  }
}

function dayTest(dayIn: (lead: Lead) => string | null | undefined, days: Range<string>): Test {
  return textTest(dayIn, day => isWithin(day, days));
}

function isAnyOf(values: string[]): Test<string> {
  const wanted = new Set(values.map(value => value.toLowerCase()));
  return text => wanted.has(text.toLowerCase());
}

function isWithin<T extends number | string>(value: T, { min, max }: Range<T>): boolean {
  return (min === null || value >= min) && (max === null || value <= max);
}

function isDuring(at: number | null, { from, until }: Period): boolean {
  return at !== null && at >= from && at < until;
}

function closeTest(choice: CloseFilter, now: number): Test {
  if (choice === 'none') return lead => lead.expectedCloseDate === null;
  const today = dayjs(now);
  const nextMonth = today.add(1, 'month');
  const [min = null, max = null] = {
    slipped: [undefined, today.subtract(1, 'day')],
    thisWeek: [today, today.add(6, 'day')],
    thisMonth: [today.startOf('month'), today.endOf('month')],
    nextMonth: [nextMonth.startOf('month'), nextMonth.endOf('month')],
  }[choice].map(day => day && dayOf(day.valueOf()));
  return dayTest(lead => lead.expectedCloseDate, { min, max });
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
