import type { Lead } from '../model/lead';
import { fold, numbersIn } from './fold';
import { forEachLine, type SearchScope } from './lines';

/** A lead's text, folded once, so that a keystroke costs one look-up in one string. */
export interface PreparedLead {
  lead: Lead;
  /** Starts with the name. */
  text: string;
  nameLength: number;
  numbers: string;
  /** What it was made from, beside the lead. */
  fieldIds: string;
  notes: readonly string[] | undefined;
}

// A lead or a list that changes is a new object, so what is kept for the old one goes with it.
const byLead = new WeakMap<Lead, PreparedLead>();
const byList = new WeakMap<readonly Lead[], { scope: SearchScope; prepared: PreparedLead[] }>();

/** Does the work only for leads that it has not seen as they now are. */
export function prepareLeads(leads: readonly Lead[], scope: SearchScope): PreparedLead[] {
  const known = byList.get(leads);
  if (known?.scope === scope) return known.prepared;

  const fieldIds = scope.customFields.map(field => field.id).join();
  const prepared = leads.map(lead => {
    const held = byLead.get(lead);
    const isCurrent = held?.fieldIds === fieldIds && held.notes === scope.notes.get(lead.id);
    return isCurrent ? held : prepareLead(lead, scope, fieldIds);
  });
  byList.set(leads, { scope, prepared });
  return prepared;
}

function prepareLead(lead: Lead, scope: SearchScope, fieldIds: string): PreparedLead {
  const lines: string[] = [];
  forEachLine(lead, scope, line => lines.push(line));
  const text = fold(lines.join('\n'));
  const prepared = {
    lead,
    text,
    nameLength: lines.length > 1 ? text.indexOf('\n') : text.length,
    numbers: numbersIn(text),
    fieldIds,
    notes: scope.notes.get(lead.id),
  };
  byLead.set(lead, prepared);
  return prepared;
}
