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

let lastList: { leads: readonly Lead[]; fieldIds: string; prepared: PreparedLead[] } | undefined;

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
): PreparedLead[] {
  const fieldIds = idsOf(customFields);
  const { leads: before = [], prepared: known = [] } =
    lastList?.fieldIds === fieldIds ? lastList : {};
  if (before === leads) return known;

  // A list is mostly the last one with a lead or two moved. Walking both in step saves looking each up.
  const prepare = leadPreparer(customFields);
  let place = 0;
  const prepared = leads.map(lead => {
    if (before[place] !== lead && before[place + 1] === lead) place++;
    return (before[place] === lead && known[place++]) || prepare(lead);
  });
  lastList = { leads, fieldIds, prepared };
  return prepared;
}

function idsOf(fields: readonly CustomField[]): string {
  return fields.map(field => field.id).join();
}
