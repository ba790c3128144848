import { personOf, type Lead } from '../model/lead';
import type { CustomField, DateReminder } from '../model/workspace';
import type { Change } from '../ops/op';
import { daysAfter, nextOccurrence } from './occurrence';

/** One that was missed stays for as many days as it was announced, up to this many. */
const MOST_DAYS_LATE = 7;

export type RemindingField = CustomField & { reminder: DateReminder };

/** A renewal or a birthday, on one day. */
export interface Occasion {
  lead: Lead;
  /** The person's other deals whose date falls on this day: a birthday, or a policy and its renewal. */
  alsoOn: Lead[];
  field: RemindingField;
  day: string;
}

export function remindingFields(fields: readonly CustomField[]): RemindingField[] {
  return fields.filter(
    (field): field is RemindingField =>
      field.type === 'date' && !field.removed && field.reminder !== null,
  );
}

/** The occasions that are near, or just missed, and not yet done: today's, then the earliest. */
export function comingUp(
  leads: readonly Lead[],
  fields: readonly CustomField[],
  today: string,
): Occasion[] {
  return remindingFields(fields)
    .flatMap(field => {
      const { daysBefore } = field.reminder;
      const from = daysAfter(today, -Math.min(daysBefore, MOST_DAYS_LATE));
      return occasionsBetween(leads, field, from, daysAfter(today, daysBefore));
    })
    .sort((a, b) => Number(b.day === today) - Number(a.day === today) || byDay(a, b));
}

export interface ReminderDay {
  day: string;
  /** Those that fall on the day, then those that come into view on it. */
  occasions: Occasion[];
}

/** The days, of the `dayCount` that start with today, on which the phone should remind. */
export function reminderDays(
  leads: readonly Lead[],
  fields: readonly CustomField[],
  today: string,
  dayCount: number,
): ReminderDay[] {
  const days = Array.from({ length: dayCount }, (_, index): ReminderDay => {
    return { day: daysAfter(today, index), occasions: [] };
  });
  for (const field of remindingFields(fields)) {
    const { daysBefore } = field.reminder;
    const onTheDay = new Map(days.map(each => [each.day, each]));
    const inAdvance = new Map(days.map(each => [daysAfter(each.day, daysBefore), each]));
    const until = daysAfter(today, dayCount + daysBefore);
    for (const occasion of occasionsBetween(leads, field, today, until)) {
      onTheDay.get(occasion.day)?.occasions.push(occasion);
      if (daysBefore > 0) inAdvance.get(occasion.day)?.occasions.push(occasion);
    }
  }
  for (const { occasions } of days) occasions.sort(byDay);
  return days.filter(({ occasions }) => occasions.length > 0);
}

/** The changes that mark an occasion done for this year, or take the mark back. */
export function changesToMark({ lead, alsoOn, field, day }: Occasion, isDone: boolean): Change[] {
  return [lead, ...alsoOn].map(({ id }) => ({
    op: 'markOccasion',
    payload: { leadId: id, fieldId: field.id, day: isDone ? day : null },
  }));
}

function occasionsBetween(
  leads: readonly Lead[],
  field: RemindingField,
  from: string,
  until: string,
): Occasion[] {
  const fieldId = field.id;
  function dayInView(lead: Lead, start: string): string | null {
    const day = nextOccurrence(lead, field, start);
    return day !== null && day >= start && day <= until ? day : null;
  }

  const byDayAndPerson = new Map<string, Map<string, Occasion>>();
  function add(lead: Lead, day: string) {
    const byPerson = byDayAndPerson.get(day) ?? new Map<string, Occasion>();
    const person = personOf(lead);
    const occasion = byPerson.get(person);
    if (occasion) occasion.alsoOn.push(lead);
    else byDayAndPerson.set(day, byPerson.set(person, { lead, alsoOn: [], field, day }));
  }

  // Many leads share a date, so its day is worked out once.
  const dayByDate = new Map<string, string | null>();
  leads.forEach(lead => {
    const date = lead.custom[fieldId];
    if (date === undefined) return;
    let day = dayByDate.get(date);
    if (day === undefined) {
      day = dayInView(lead, from);
      dayByDate.set(date, day);
    }
    if (day === null || lead.status === 'lost') return;
    if (day === lead.doneOccasions[fieldId]) day = dayInView(lead, daysAfter(day, 1));
    if (day !== null) add(lead, day);
  });
  return [...byDayAndPerson.values()].flatMap(byPerson => [...byPerson.values()]);
}

function byDay(a: Occasion, b: Occasion): number {
  return Number(a.day > b.day) - Number(a.day < b.day);
}
