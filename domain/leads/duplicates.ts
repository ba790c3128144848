import type { Contact, LeadFields } from '../model/lead';

export function isSameContact(a: Contact, b: Contact): boolean {
  return (a.phone !== null && a.phone === b.phone) || (a.email !== null && a.email === b.email);
}

export function addressesOf({ phone, email }: Contact): string[] {
  return [phone, email].filter(address => address !== null);
}

/** Finds a contact by its phone or, failing that, its email. The first one added wins. */
export class ContactIndex<T extends Contact> {
  private readonly byAddress = new Map<string, T>();

  constructor(contacts: readonly T[] = []) {
    contacts.forEach(contact => this.add(contact));
  }

  add(contact: T): void {
    for (const address of addressesOf(contact)) {
      if (!this.byAddress.has(address)) this.byAddress.set(address, contact);
    }
  }

  find({ phone, email }: Contact): T | undefined {
    return this.byAddress.get(phone ?? '') ?? this.byAddress.get(email ?? '');
  }
}

const MERGED_FIELDS = [
  'name',
  'phone',
  'email',
  'source',
  'city',
  'area',
  'dealValue',
  'expectedCloseDate',
  'nextFollowUpAt',
] as const;

export interface Merge {
  /** What to write on the existing lead. Its `tags` and `custom`, if present, are whole. */
  filled: Partial<LeadFields>;
  /** Incoming values that the existing lead does not take. They belong in a note. */
  differing: Partial<LeadFields>;
}

/** The existing lead keeps every value it has, and its blanks are filled. */
export function mergeFields(existing: LeadFields, incoming: LeadFields): Merge {
  const merge: Merge = sortValues(existing, incoming, MERGED_FIELDS);
  if (incoming.status !== 'new' && incoming.status !== existing.status) {
    merge[existing.status === 'new' ? 'filled' : 'differing'].status = incoming.status;
  }
  if (incoming.score !== 0 && incoming.score !== existing.score) {
    merge[existing.score === 0 ? 'filled' : 'differing'].score = incoming.score;
  }

  const newTags = incoming.tags.filter(tag => !existing.tags.includes(tag));
  if (newTags.length > 0) merge[existing.tags.length === 0 ? 'filled' : 'differing'].tags = newTags;

  for (const [id, value] of Object.entries(incoming.custom)) {
    if (existing.custom[id] === undefined) {
      merge.filled.custom = { ...existing.custom, ...merge.filled.custom, [id]: value };
    } else if (existing.custom[id] !== value) {
      merge.differing.custom = { ...merge.differing.custom, [id]: value };
    }
  }
  return merge;
}

function sortValues<T>(existing: T, incoming: T, fields: readonly (keyof T)[]) {
  const filled: Partial<T> = {};
  const differing: Partial<T> = {};
  for (const field of fields) {
    if (incoming[field] === null || incoming[field] === existing[field]) continue;
    (existing[field] === null ? filled : differing)[field] = incoming[field];
  }
  return { filled, differing };
}
