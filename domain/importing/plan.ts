import {
  ADDRESS_FIELDS,
  ContactIndex,
  NO_CONTACT,
  type AddressField,
} from '../leadFields/addresses';
import { isFatal } from '../leadFields/read';
import type { Lead } from '../model/lead';
import type { ReadRow } from './readRow';

export type InvalidCause =
  'misaligned' | 'noName' | 'longName' | 'noContact' | 'badPhone' | 'digitsLost' | 'badEmail';

/** `repeat` is of an earlier row of the file, and `duplicate` of a lead in the workspace. */
export type SkipCause = 'repeat' | 'duplicate';

/** It says nothing of the lead that a row matched, which the member may not be allowed to see. */
export interface Rejection {
  row: number;
  cause: InvalidCause | SkipCause;
}

export type KnownLead = Pick<Lead, 'id' | AddressField | 'ownerId'>;

export interface PlannedUpdate {
  row: ReadRow;
  leadId: string;
}

export interface ImportPlan {
  creates: ReadRow[];
  updates: PlannedUpdate[];
  skipped: Rejection[];
  invalid: Rejection[];
}

/** Decides what becomes of each row. A row that matches a lead updates it only if `mayUpdate` says so. */
export function planImport(
  rows: readonly ReadRow[],
  leads: readonly KnownLead[],
  mayUpdate: (lead: KnownLead) => boolean,
): ImportPlan {
  const plan: ImportPlan = { creates: [], updates: [], skipped: [], invalid: [] };
  const known = new ContactIndex(leads);
  const updatable = new ContactIndex(leads.filter(mayUpdate));
  const earlierRows = new ContactIndex();
  const updatedIds = new Set<string>();

  for (const row of rows) {
    const cause = whyInvalid(row);
    const target = updatable.find(row.fields);
    if (cause) {
      plan.invalid.push({ row: row.number, cause });
    } else if (earlierRows.find(row.fields) || (target && updatedIds.has(target.id))) {
      plan.skipped.push({ row: row.number, cause: 'repeat' });
    } else if (target) {
      const update = { row: withNewContactsOnly(row, known), leadId: target.id };
      plan.updates.push(update);
      updatedIds.add(target.id);
      earlierRows.add(update.row.fields);
    } else if (known.find(row.fields)) {
      plan.skipped.push({ row: row.number, cause: 'duplicate' });
    } else {
      plan.creates.push(row);
      earlierRows.add(row.fields);
    }
  }
  return plan;
}

function whyInvalid({ isMisaligned, problems }: ReadRow): InvalidCause | null {
  if (isMisaligned) return 'misaligned';
  const problem = problems.find(isFatal);
  if (!problem) return null;
  if (problem.cause === 'noContact' || problem.cause === 'digitsLost') return problem.cause;
  if (problem.field === 'name') return problem.cause === 'missing' ? 'noName' : 'longName';
  return problem.field === 'phone' ? 'badPhone' : 'badEmail';
}

/** An update must not give one lead the phone or email of another. */
function withNewContactsOnly(row: ReadRow, known: ContactIndex<KnownLead>): ReadRow {
  const fields = { ...row.fields };
  for (const field of ADDRESS_FIELDS) {
    if (known.find({ ...NO_CONTACT, [field]: fields[field] })) fields[field] = null;
  }
  return { ...row, fields };
}
