import { rememberingMap } from '../leads/remembering';
import type { Lead } from '../model/lead';
import type { CustomField } from '../model/workspace';
import { fold, numbersIn } from './fold';
import { forEachLine } from './lines';

/** Text that is folded once, so that a keystroke costs one look in one string. */
export interface PreparedText {
  text: string;
  numbers: string;
}

export interface PreparedLead extends PreparedText {
  lead: Lead;
  /** The text starts with the name. */
  nameLength: number;
  /** The custom fields that it holds. */
  fieldIds: string;
}

// A lead or a list of notes that changes is a new object, so what is kept for the old one goes with it.
const byLead = new WeakMap<Lead, PreparedLead>();
const byNotes = new WeakMap<readonly string[], PreparedText>();

interface ListPreparer {
  fieldIds: string;
  prepare(leads: readonly Lead[]): readonly PreparedLead[];
}

let lastPreparer: ListPreparer | undefined;

export function prepareText(raw: string): PreparedText {
  const text = fold(raw);
  return { text, numbers: numbersIn(text) };
}

export function prepareNotes(notes: readonly string[]): PreparedText {
  const held = byNotes.get(notes);
  if (held) return held;
  const prepared = prepareText(notes.join('\n'));
  byNotes.set(notes, prepared);
  return prepared;
}

/** Gives a function that prepares a lead, unless it has been already. */
export function leadPreparer(customFields: readonly CustomField[]) {
  const fieldIds = idsOf(customFields);
  return (lead: Lead): PreparedLead => {
    const held = byLead.get(lead);
    if (held?.fieldIds === fieldIds) return held;

    const lines: string[] = [];
    forEachLine(lead, customFields, line => lines.push(line));
    const { text, numbers } = prepareText(lines.join('\n'));
    const nameLength = lines.length > 1 ? text.indexOf('\n') : text.length;
    const prepared = { lead, text, numbers, nameLength, fieldIds };
    byLead.set(lead, prepared);
    return prepared;
  };
}

export function prepareLeads(
  leads: readonly Lead[],
  customFields: readonly CustomField[],
): readonly PreparedLead[] {
  const fieldIds = idsOf(customFields);
  if (lastPreparer?.fieldIds !== fieldIds)
    lastPreparer = { fieldIds, prepare: rememberingMap(leadPreparer(customFields)) };
  return lastPreparer.prepare(leads);
}

function idsOf(fields: readonly CustomField[]): string {
  return fields.map(field => field.id).join();
}
