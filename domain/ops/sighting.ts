import { STANDARD_FIELDS } from '../leadFields/uses';
import type { Lead } from '../model/lead';
import { isSameValue, type Conflict, type FieldValue } from './conflicts';

/** A lead as a member saw it, by field. */
export type Sighting = Record<string, Exclude<FieldValue, boolean>>;

const VALUES = [...STANDARD_FIELDS, 'stageId', 'ownerId'] as const;

/** The last contact, note and enquiry. */
const TIMES = ['lastContactAt', 'lastRemarkAt', 'enquiredAt'] as const;

/** The revision cannot serve here: sequences and triggers raise it, and so do the member's own waiting ops. */
export function sightingOf(lead: Lead): Sighting {
  return Object.fromEntries([
    ...[...VALUES, ...TIMES].map(field => [field, lead[field]]),
    ...Object.entries(lead.custom).map(([id, value]) => [`custom.${id}`, value]),
  ]);
}

/** What has changed on a lead since a member saw it. */
export function changesSince(seen: Sighting, lead: Lead): Conflict[] {
  const present = sightingOf(lead);
  return Object.keys({ ...present, ...seen })
    .filter(field => !isSameValue(seen[field], present[field]))
    .map(field => ({ field, mine: seen[field] ?? null, theirs: present[field] ?? null }));
}
