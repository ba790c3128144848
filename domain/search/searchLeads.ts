import type { Lead } from '../model/lead';
import { STANDARD_FIELDS_ONLY, type SearchScope } from './lines';
import { prepareLeads, type PreparedLead } from './prepared';
import { holdsNumber, termsOf, type Term } from './terms';

/** The leads that hold every word typed. Name matches come first; otherwise the order is kept. */
export function searchLeads(
  leads: readonly Lead[],
  typed: string,
  scope: SearchScope = STANDARD_FIELDS_ONLY,
): readonly Lead[] {
  const terms = termsOf(typed);
  if (terms.length === 0) return leads;
  // Each word moves its name matches to the front, so the first word, taken last, counts most.
  return terms.reduceRight(holding, prepareLeads(leads, scope)).map(found => found.lead);
}

function holding(candidates: PreparedLead[], term: Term): PreparedLead[] {
  if (!('word' in term)) return candidates.filter(holdsNumber(term));
  const { word } = term;
  const inName: PreparedLead[] = [];
  const elsewhere: PreparedLead[] = [];
  candidates.forEach(candidate => {
    const at = candidate.text.indexOf(word);
    if (at !== -1) (at < candidate.nameLength ? inName : elsewhere).push(candidate);
  });
  return inName.concat(elsewhere);
}
