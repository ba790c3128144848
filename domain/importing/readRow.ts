import { readLeadFields, type FieldProblem } from '../leadFields/read';
import { LEAD_LIMITS, type LeadFields } from '../leadFields/schema';
import { UNDATED } from '../model/lead';
import { firstOpenStage, inOrder, type Stage } from '../model/workspace';
import { readMoment } from '../readers/date';
import { filledText } from '../readers/text';
import { timeSchema } from '../schemas';
import { MINUTE, SECOND } from '../time';
import type { ImportChoices } from './choices';
import { hintsOf } from './columnHints';
import { isOurExport, type Destination, type ImportField } from './fields';
import { createWordsReader } from './readWords';
import { createLinesReader, noteOf } from './rowNote';
import { createTextsReader, type RowTexts } from './rowTexts';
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
  /** It was a lead when we exported it, so it needs no address, and repeats no other row. */
  isExported: boolean;
  /** With its status and source as they were matched. */
  texts: RowTexts;
  problems: RowProblem[];
  fields: LeadFields;
  stage: Stage;
  ownerId: string | null;
  createdAt: number | null;
  lastContactAt: number | null;
  /** Null in an open stage. */
  closedAt: number | null;
  lostReason: string | null;
  /** Every filled cell that no field took. */
  note: string;
  /** The note, with the cells of these fields too. */
  noteWith(fields: readonly ImportField[]): string;
}

export interface Reading extends Destination, Omit<ImportChoices, 'ownerId' | 'onMatch'> {
  now: number;
  /** How many minutes the member's zone is ahead of UTC on a day. */
  offsetOn(day: string): number;
}

/** The preview and the server both read rows with this, so they agree. */
export function createRowReader(table: Table, reading: Reading): (row: TableRow) => ReadRow {
  const { workspace, stages, mapping, fallbackSource, now } = reading;
  const textsOf = createTextsReader(mapping);
  const wordsOf = createWordsReader(reading, reading.words);
  const linesOf = createLinesReader(table.headings, mapping);
  const hints = hintsOf(table, reading, workspace, now);
  const isExport = isOurExport(table.headings);
  const openStage = firstOpenStage(stages);
  const wonStage = inOrder(stages).find(({ kind }) => kind === 'won');
  const usualStage = (reading.areClients && wonStage) || openStage;

  function readTime(text: string, field: ImportField): number | null {
    const moment = readMoment(text, hints[field]);
    if (!moment) return null;
    const isFollowUp = field === 'nextFollowUpAt';
    const seconds = moment.seconds ?? (isFollowUp ? FOLLOW_UP_SECONDS : 0);
    const offset = moment.offset ?? reading.offsetOn(moment.day);
    const time = Date.parse(moment.day) + seconds * SECOND - offset * MINUTE;
    return timeSchema.safeParse(time).success && (isFollowUp || time <= now) ? time : null;
  }

  return ({ number, cells }) => {
    const texts = textsOf(cells);
    const words = wordsOf(texts);
    const problems = words.unknown.map(field => invalid(field, filledText(texts[field] ?? '')));
    texts.status = words.status;
    texts.source = words.source;
    const { fields, ...faults } = readLeadFields(texts, workspace, { fallbackSource, hints });
    const unused: ImportField[] = [...faults.overfull, ...words.unused];

    /** A value that reads well, but does not `suit` the row's stage, goes to the note with no warning. */
    function read<T>(
      field: ImportField,
      reader: (text: string, field: ImportField) => T | null,
      suits?: (value: T) => boolean,
    ): T | null {
      const text = texts[field] && filledText(texts[field]);
      if (!text) return null;
      const value = reader(text, field);
      if (value === null) problems.push(invalid(field, text));
      else if (!suits || suits(value)) return value;
      else unused.push(field);
      return null;
    }

    const stage = words.stage ?? (words.status === 'lost' ? openStage : usualStage);
    const isOpen = stage.kind === 'open';
    const createdAt = read('createdAt', readTime);
    const isExported = isExport && createdAt !== null;
    const closedAt = read('closedAt', readTime, () => !isOpen);
    // A file with no column for the closing date has only the row's own date to go by.
    const likelyClosedAt = mapping.closedAt?.length ? closedAt : createdAt;
    const lastContactAt = read('lastContactAt', readTime);
    const lostReason = read('lostReason', readLostReason, () => stage.kind === 'lost');
    fields.nextFollowUpAt = read(
      'nextFollowUpAt',
      readTime,
      at => isOpen || isExported || at > now,
    );

    problems.unshift(...faults.problems.filter(each => !isExported || each.cause !== 'noContact'));
    unused.push(...problems.map(({ field }) => field));
    return {
      number,
      isMisaligned: cells.length > table.headings.length,
      isExported,
      texts,
      problems,
      fields,
      stage,
      ownerId: words.ownerId ?? null,
      createdAt,
      lastContactAt,
      closedAt: isOpen ? null : (likelyClosedAt ?? UNDATED),
      lostReason,
      note: noteOf(linesOf(cells, unused)),
      noteWith: more => noteOf(linesOf(cells, [...unused, ...more])),
    };
  };
}

function invalid(field: ImportField, text: string): RowProblem {
  return { field, text, cause: 'invalid' };
}

function readLostReason(text: string): string | null {
  return text.length <= LEAD_LIMITS.lostReason ? text : null;
}
