import { sameText } from '../readers/text';
import { BLANK_FIELDS, LEAD_LIMITS, type LeadFields, type StandardField } from './schema';
import { fieldsThatAre, type FieldThatIs } from './uses';

export interface Merge {
  /** What to write on the existing lead. Its `tags` and `custom`, if present, are whole. */
  filled: Partial<LeadFields>;
  /** Incoming values that the existing lead does not take. They belong in a note. */
  differing: Partial<LeadFields>;
}

/** What a form starts with, such as the source "Other" or a score of 0, says nothing of the lead. */
const BLANKS: LeadFields = { ...BLANK_FIELDS, name: '' };

/** The existing lead keeps every value it has, and its blanks are filled where `mayFill` allows. */
export function mergeFields(
  existing: LeadFields,
  given: LeadFields,
  mayFill: (field: StandardField) => boolean = () => true,
): Merge {
  const incoming = { ...given, ...phonesBeside(existing, given) };
  const merge: Merge = { filled: {}, differing: {} };

  function mergeValue<Field extends FieldThatIs<'merged'>>(field: Field) {
    if (incoming[field] === BLANKS[field] || incoming[field] === existing[field]) return;
    const fills = existing[field] === BLANKS[field] && mayFill(field);
    merge[fills ? 'filled' : 'differing'][field] = incoming[field];
  }

  function mergeTags() {
    const further = incoming.tags.filter(tag => !existing.tags.some(held => sameText(held, tag)));
    const added = further.slice(0, mayFill('tags') ? LEAD_LIMITS.tags - existing.tags.length : 0);
    if (added.length > 0) merge.filled.tags = [...existing.tags, ...added];
    if (added.length < further.length) merge.differing.tags = further.slice(added.length);
  }

  for (const field of fieldsThatAre('merged')) {
    if (field === 'tags') mergeTags();
    else mergeValue(field);
  }
  for (const [id, value] of Object.entries(incoming.custom)) {
    if (existing.custom[id] === undefined) {
      merge.filled.custom = { ...existing.custom, ...merge.filled.custom, [id]: value };
    } else if (existing.custom[id] !== value) {
      merge.differing.custom = { ...merge.differing.custom, [id]: value };
    }
  }
  return merge;
}

/** The incoming numbers that the lead lacks, each set against a free phone field if there is one. */
function phonesBeside(existing: LeadFields, incoming: LeadFields) {
  const [first = null, second = null] = [...new Set([incoming.phone, incoming.secondPhone])].filter(
    phone => phone !== null && phone !== existing.phone && phone !== existing.secondPhone,
  );
  const isOnlySecondFree = existing.phone !== null && existing.secondPhone === null;
  return isOnlySecondFree
    ? { secondPhone: first, phone: second }
    : { phone: first, secondPhone: second };
}
