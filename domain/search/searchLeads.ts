import type { Lead } from '../model/lead';
import { STANDARD_FIELDS_ONLY, type SearchScope } from './lines';
import { prepareLeads, prepareNotes, type PreparedLead } from './prepared';
import { narrows, termsOf, testFor, type Term } from './terms';

interface Search {
  leads: readonly Lead[];
  scope: SearchScope;
  terms: Term[];
  /** In the order of `leads`. */
  found: PreparedLead[];
}

/** Most keystrokes need look only among what the one before found. */
let lastSearch: Search | undefined;

/** The leads that hold every word typed. Name matches come first; otherwise the order is kept. */
export function searchLeads(
  leads: readonly Lead[],
  typed: string,
  scope: SearchScope = STANDARD_FIELDS_ONLY,
): readonly Lead[] {
  const terms = termsOf(typed);
  if (terms.length === 0) return leads;

  const candidates =
    lastSearch?.leads === leads && lastSearch.scope === scope && narrows(terms, lastSearch.terms)
      ? lastSearch.found
      : prepareLeads(leads, scope.customFields);
  const rankOf = terms.map(term => rankerFor(term, scope)).reduce(both);

  // One pass both finds the leads and deals them into a pile for each rank.
  const piles = Array.from({ length: terms.length + 1 }, (): Lead[] => []);
  const found = candidates.filter(candidate => {
    const rank = rankOf(candidate);
    if (rank === ABSENT) return false;
    piles[rank]?.push(candidate.lead);
    return true;
  });
  lastSearch = { leads, scope, terms, found };
  return ([] as Lead[]).concat(...piles);
}

/** How many of the terms a lead holds only outside its name, or `ABSENT` if it lacks one. */
type Ranker = (candidate: PreparedLead) => number;

const [IN_NAME, ELSEWHERE, ABSENT] = [0, 1, -1];

function rankerFor(term: Term, scope: SearchScope): Ranker {
  const holds = testFor(term);
  const noted = new Set<string>();
  scope.notes.forEach((notes, leadId) => holds(prepareNotes(notes)) && noted.add(leadId));
  const isNoted = noted.size > 0;

  const { sought, phoneStart } = term;
  if (term.within === 'numbers') {
    return each => {
      if (each.numbers.includes(sought) || (phoneStart !== null && holds(each))) return ELSEWHERE;
      return isNoted && noted.has(each.lead.id) ? ELSEWHERE : ABSENT;
    };
  }
  return each => {
    const at = each.text.indexOf(sought);
    if (at !== -1) return at < each.nameLength ? IN_NAME : ELSEWHERE;
    return isNoted && noted.has(each.lead.id) ? ELSEWHERE : ABSENT;
  };
}

function both(first: Ranker, second: Ranker): Ranker {
  return candidate => {
    const a = first(candidate);
    const b = a === ABSENT ? ABSENT : second(candidate);
    return b === ABSENT ? ABSENT : a + b;
  };
}
