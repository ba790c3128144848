import {
  ADDRESS_FIELDS,
  addressesOf,
  ContactIndex,
  type AddressField,
} from '../leadFields/addresses';
import { isFatal } from '../leadFields/read';
import type { Lead } from '../model/lead';
import type { MatchChoice } from './choices';
import {
  createMatcher,
  hasFieldsOf,
  isNamesake,
  likeliestOf,
  personKeysOf,
  signatureOf,
} from './matches';
import type { ReadRow } from './readRow';
import { gistOf } from './rowNote';
import { updateOf } from './rowToLead';

export type InvalidCause =
  'misaligned' | 'noName' | 'longName' | 'noContact' | 'badPhone' | 'digitsLost' | 'badEmail';

/** `repeat` and `identical` are of an earlier row. `duplicate` and `unchanged` are of a lead in the workspace. */
export type SkipCause = 'repeat' | 'identical' | 'duplicate' | 'unchanged';

/** It says nothing of a lead that the member is not allowed to see, except that there is one. */
export interface Rejection {
  row: number;
  cause: InvalidCause | SkipCause;
}

/** A matching row that is created: as another `deal` of its person, or as a `person` who shares an address. */
export interface KeptRow {
  row: number;
  as: 'deal' | 'person';
}

export interface PlannedUpdate {
  row: ReadRow;
  leadId: string;
  /** The row's addresses that some lead has already. An update must not give them to a second one. */
  barred: AddressField[];
}

export interface ImportPlan {
  creates: ReadRow[];
  /** For a row that is another deal: a lead of the same person, or the row that will make one. */
  earlierDeals: Map<ReadRow, Lead | ReadRow>;
  kept: KeptRow[];
  updates: PlannedUpdate[];
  skipped: Rejection[];
  invalid: Rejection[];
}

/** The workspace's side of a plan. */
export interface KnownLeads {
  /** At least those that a row matches. */
  leads: readonly Lead[];
  isVisible(lead: Lead): boolean;
  /** Whether an import has written this note on the lead before. */
  hasNote(lead: Lead, note: string): boolean;
}

export const NO_LEADS: KnownLeads = { leads: [], isVisible: () => false, hasNote: () => false };

/** Decides what becomes of each row. */
export function planImport(
  rows: readonly ReadRow[],
  known: KnownLeads,
  onMatch: MatchChoice,
): ImportPlan {
  const plan = emptyPlan();
  const matchesOf = createMatcher(known.leads);
  const takenAddresses = new Set(known.leads.flatMap(addressesOf));
  const earlierRows = new ContactIndex();
  const firstRowOfPerson = new Map<string, ReadRow>();
  const signatures = new Set<string>();
  const usedLeads = new Set<Lead>();

  const skip = (row: ReadRow, cause: SkipCause) => plan.skipped.push({ row: row.number, cause });
  const isNoted = (lead: Lead, note: string) => gistOf(note) === '' || known.hasNote(lead, note);

  function isTypedTwice(row: ReadRow) {
    const seenBefore = signatures.size;
    return !row.isExported && signatures.add(signatureOf(row)).size === seenBefore;
  }

  function create(row: ReadRow) {
    plan.creates.push(row);
    earlierRows.add(row.fields);
  }

  function update(row: ReadRow, lead: Lead) {
    const barred = ADDRESS_FIELDS.filter(field => takenAddresses.has(row.fields[field] ?? ''));
    const { changes, note } = updateOf({ row, barred }, lead);
    if (Object.keys(changes).length === 0 && isNoted(lead, note)) skip(row, 'unchanged');
    else plan.updates.push({ row, leadId: lead.id, barred });
    usedLeads.add(lead);
    earlierRows.add({ ...lead, ...changes });
  }

  function keep(row: ReadRow, matches: Lead[]) {
    const deals = matches.filter(lead => known.isVisible(lead) && isNamesake(lead, row.fields));
    if (deals.some(lead => hasFieldsOf(lead, row) && (row.isExported || isNoted(lead, row.note))))
      return skip(row, 'unchanged');

    const keys = personKeysOf(row.fields);
    const earlierDeal = deals[0] ?? keys.map(key => firstRowOfPerson.get(key)).find(Boolean);
    for (const key of keys) if (!firstRowOfPerson.has(key)) firstRowOfPerson.set(key, row);
    if (earlierDeal) plan.earlierDeals.set(row, earlierDeal);
    if (matches.length > 0 || earlierRows.find(row.fields))
      plan.kept.push({ row: row.number, as: earlierDeal ? 'deal' : 'person' });
    return create(row);
  }

  /** After the first row on a phone, a further one updates only a lead of its own name. */
  function targetOf(row: ReadRow, matches: Lead[]) {
    const isRepeat = earlierRows.find(row.fields) !== undefined;
    const free = matches.filter(lead => known.isVisible(lead) && !usedLeads.has(lead));
    return likeliestOf(isRepeat ? free.filter(lead => isNamesake(lead, row.fields)) : free, row);
  }

  for (const row of rows) {
    const cause = whyInvalid(row);
    if (cause) {
      plan.invalid.push({ row: row.number, cause });
      continue;
    }
    const matches = matchesOf(row);
    const target = onMatch === 'update' && targetOf(row, matches);
    if (onMatch !== 'skip' && isTypedTwice(row)) skip(row, 'identical');
    else if (target) update(row, target);
    else if (onMatch === 'keep' || (row.isExported && matches.length === 0)) keep(row, matches);
    else if (earlierRows.find(row.fields)) skip(row, 'repeat');
    else if (matches.length > 0) skip(row, 'duplicate');
    else create(row);
  }
  return plan;
}

function emptyPlan(): ImportPlan {
  return { creates: [], earlierDeals: new Map(), kept: [], updates: [], skipped: [], invalid: [] };
}

function whyInvalid({ isMisaligned, problems }: ReadRow): InvalidCause | null {
  if (isMisaligned) return 'misaligned';
  const problem = problems.find(isFatal);
  if (!problem) return null;
  if (problem.cause === 'noContact' || problem.cause === 'digitsLost') return problem.cause;
  if (problem.field === 'name') return problem.cause === 'missing' ? 'noName' : 'longName';
  return problem.field === 'phone' ? 'badPhone' : 'badEmail';
}
