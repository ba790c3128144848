import type { LeadFields } from '../leadFields/schema';
import { isSameValue, type FieldValue } from './conflicts';
import type { LeadEdit } from './op';

/**
 * The `before` and `after` of an `editLead` op that gives a lead these values,
 * or null if it has them already. `wanted.custom`, if present, is whole.
 */
export function editBetween(lead: LeadFields, wanted: Partial<LeadFields>) {
  const { custom = lead.custom, ...standard } = wanted;
  const edit: { before: LeadEdit; after: LeadEdit } = differences(lead, standard);

  for (const id of Object.keys({ ...lead.custom, ...custom })) {
    if (lead.custom[id] === custom[id]) continue;
    edit.before.custom = { ...edit.before.custom, [id]: lead.custom[id] ?? null };
    edit.after.custom = { ...edit.after.custom, [id]: custom[id] ?? null };
  }
  return Object.keys(edit.after).length > 0 ? edit : null;
}

function differences<T extends Partial<Record<string, FieldValue>>>(
  current: NoInfer<T>,
  wanted: T,
) {
  const before: Partial<T> = {};
  const after: Partial<T> = {};
  for (const field in wanted) {
    if (isSameValue(current[field], wanted[field])) continue;
    before[field] = current[field];
    after[field] = wanted[field];
  }
  return { before, after };
}
