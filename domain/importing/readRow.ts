import { asNote } from '../leadFields/describe';
import { isFatal, readLeadFields, type FieldProblem } from '../leadFields/read';
import { LEAD_LIMITS, type LeadFields } from '../leadFields/schema';
import type { Language } from '../model/member';
import { ACTIVITY_LIMITS } from '../model/timeline';
import { firstOpenStage, type Stage } from '../model/workspace';
import { readMoment, type DateOrder } from '../readers/date';
import { listedEmails, readEmail } from '../readers/email';
import { listedPhones, readPhone } from '../readers/phone';
import { filledText } from '../readers/text';
import { timeSchema } from '../schemas';
import { MINUTE, SECOND } from '../time';
import { importLabels, type Destination, type ImportField, type Mapping } from './fields';
import { findOwner, findStage } from './lookups';
import { dateFieldsOf, dateOrderIn, textsOf, type RowTexts } from './rowTexts';
import type { Table, TableRow } from './table';

/** A follow-up that has a day and no time is due at ten in the morning. */
const FOLLOW_UP_SECONDS = 10 * 60 * 60;

export interface RowProblem extends Omit<FieldProblem, 'field'> {
  field: ImportField;
}

export interface ReadRow {
  number: number;
  /** It has more cells than the header, so its values may sit under the wrong headings. */
  isMisaligned: boolean;
  texts: RowTexts;
  problems: RowProblem[];
  fields: LeadFields;
  stage: Stage;
  ownerId: string | null;
  createdAt: number | null;
  lastContactAt: number | null;
  closedAt: number | null;
  lostReason: string | null;
  /** The row's notes, with whatever it says that no field could take. */
  note: string;
}

export interface Reading extends Destination {
  mapping: Mapping;
  fallbackSource: string;
  language: Language;
  now: number;
  /** How many minutes the member's zone is ahead of UTC on a day. */
  offsetOn(day: string): number;
}

/** The preview and the server both read rows with this, so they agree. */
export function createRowReader(table: Table, reading: Reading): (row: TableRow) => ReadRow {
  const { workspace, stages, owners, mapping, fallbackSource, now } = reading;
  const labels = importLabels(workspace, reading.language);
  const firstStage = firstOpenStage(stages);
  const dateOrders: Partial<Record<ImportField, DateOrder>> = {};
  for (const field of dateFieldsOf(workspace)) {
    for (const column of mapping[field] ?? []) dateOrders[field] = dateOrderIn(table, column);
  }

  function readTime(text: string, field: ImportField): number | null {
    const moment = readMoment(text, dateOrders[field]);
    if (!moment) return null;
    const isFollowUp = field === 'nextFollowUpAt';
    const seconds = moment.seconds ?? (isFollowUp ? FOLLOW_UP_SECONDS : 0);
    const offset = moment.offset ?? reading.offsetOn(moment.day);
    const time = Date.parse(moment.day) + seconds * SECOND - offset * MINUTE;
    return timeSchema.safeParse(time).success && (isFollowUp || time <= now) ? time : null;
  }

  return row => {
    const texts = textsOf(row, table.headings, mapping);
    const { fields, problems: fieldProblems } = readLeadFields(texts, workspace, {
      fallbackSource,
      dateOrders,
    });
    const problems: RowProblem[] = fieldProblems;

    function read<T>(field: ImportField, reader: (text: string, field: ImportField) => T | null) {
      const text = filledText(texts[field] ?? '');
      const value = text ? reader(text, field) : null;
      if (text && value === null) problems.push({ field, text, cause: 'invalid' });
      return value;
    }

    const values = {
      fields: { ...fields, nextFollowUpAt: read('nextFollowUpAt', readTime) },
      stage: read('stage', text => findStage(text, stages)) ?? firstStage,
      ownerId: read('owner', text => findOwner(text, owners))?.id ?? null,
      createdAt: read('createdAt', readTime),
      lastContactAt: read('lastContactAt', readTime),
      closedAt: read('closedAt', readTime),
      lostReason: read('lostReason', text => (text.length <= LEAD_LIMITS.lostReason ? text : null)),
    };

    const unused = [...spareContacts(texts, fields), ...problems.filter(each => !isFatal(each))];
    const lines = unused.map(({ field, text }) => ({
      label: labels.get(field) ?? '',
      value: text,
    }));
    const note = `${asNote(lines)}\n${texts.notes ?? ''}`.trim();
    if (note.length > ACTIVITY_LIMITS.summary)
      problems.push({ field: 'notes', text: note, cause: 'tooLong' });

    return {
      ...values,
      number: row.number,
      isMisaligned: row.cells.length > table.headings.length,
      texts,
      problems,
      note: note.slice(0, ACTIVITY_LIMITS.summary),
    };
  };
}

/** A lead has one phone and one email. These are the row's others. */
function spareContacts({ phone = '', email = '' }: RowTexts, fields: LeadFields) {
  const phones = listedPhones(phone)
    .slice(1)
    .filter(text => readPhone(text) !== fields.phone);
  const emails = listedEmails(email)
    .slice(1)
    .filter(text => readEmail(text) !== fields.email);
  return [
    ...phones.map(text => ({ field: 'phone' as const, text })),
    ...emails.map(text => ({ field: 'email' as const, text })),
  ];
}
