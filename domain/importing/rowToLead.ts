import { ADDRESS_FIELDS, addressesOf } from '../leadFields/addresses';
import { LEAD_LIMITS, type LeadFields } from '../leadFields/schema';
import { fieldsThatAre } from '../leadFields/uses';
import { newLead } from '../leads/lifecycle';
import { mayHaveStatus, withStatus } from '../leads/standing';
import { remarkOf } from '../leads/traces';
import type { Lead } from '../model/lead';
import { filledText } from '../readers/text';
import { DAY } from '../time';
import type { FileField } from './fields';
import type { PlannedUpdate } from './plan';
import type { ReadRow } from './readRow';

const REPLACED_FIELDS = fieldsThatAre('updated');

type Placing = Pick<Lead, 'id' | 'ownerId' | 'importId' | 'personId'>;

export function importedLead(row: ReadRow, placing: Placing, now: number): Lead {
  const { fields, stage, lastContactAt, note } = row;
  const { id, ownerId, personId, importId } = placing;
  const createdAt = row.createdAt ?? now;
  const at = row.closedAt ?? createdAt;
  return Object.assign(
    newLead({ id, fields, ownerId, personId, stage, origin: 'import', at }),
    { importId, createdAt, updatedAt: now, lostReason: row.lostReason },
    { lastContactAt, importedContactAt: lastContactAt },
    remarkOf(note ? { summary: note, at: now } : undefined),
  );
}

/** The row's values that the lead lacks. An empty or unreadable cell has none, and tags are only added. */
export function differencesOf(
  { fields, texts, problems }: ReadRow,
  lead: LeadFields,
): Partial<LeadFields> {
  const addresses: unknown[] = addressesOf(lead);
  const replaced = REPLACED_FIELDS.filter(field => {
    if (fields[field] === null || fields[field] === lead[field]) return false;
    if (ADDRESS_FIELDS.some(each => each === field)) return !addresses.includes(fields[field]);
    return filledText(texts[field] ?? '') !== '' && !problems.some(each => each.field === field);
  });
  const tags = [...new Set([...lead.tags, ...fields.tags])].slice(0, LEAD_LIMITS.tags);
  const changesCustom = Object.entries(fields.custom).some(
    ([id, value]) => lead.custom[id] !== value,
  );
  return {
    ...Object.fromEntries(replaced.map(field => [field, fields[field]])),
    ...(tags.length > lead.tags.length && { tags }),
    ...(changesCustom && { custom: { ...lead.custom, ...fields.custom } }),
  };
}

/** What "update existing" changes on a lead, and the note that holds the rest of the row. */
export function updateOf({ row, barred }: Omit<PlannedUpdate, 'leadId'>, lead: Lead) {
  const changes: Partial<Lead> = differencesOf(row, lead);
  for (const field of barred) delete changes[field];
  // A row may list the lead's numbers the other way round, and a new one must not push out the match.
  if (changes.phone && lead.phone && lead.phone === row.fields.secondPhone)
    changes.secondPhone = lead.phone;
  if (changes.secondPhone && lead.secondPhone && lead.secondPhone === row.fields.phone)
    changes.phone = lead.secondPhone;
  if (changes.status && !mayHaveStatus(lead, changes.status)) delete changes.status;
  if (changes.status) Object.assign(changes, withStatus(lead, changes.status));
  if (changes.status === 'lost') changes.nextFollowUpAt = row.fields.nextFollowUpAt;

  return { changes, note: row.noteWith(fieldsMissingFrom({ ...lead, ...changes }, row)) };
}

/** Whether a row gives a date, and the lead holds another or none. */
export function isOtherDay(said: number | null, held: number | null): boolean {
  return said !== null && Math.abs(said - (held ?? 0)) >= DAY;
}

function fieldsMissingFrom(lead: Lead, row: ReadRow): FileField[] {
  const addresses = addressesOf(lead);
  const lacks = (address: string | null) => address !== null && !addresses.includes(address);
  const { phone, secondPhone, email, tags } = row.fields;

  const isMissing: [FileField, boolean][] = [
    ['phone', lacks(phone) || lacks(secondPhone)],
    ['secondPhone', lacks(phone) || lacks(secondPhone)],
    ['email', lacks(email)],
    ['tags', tags.some(tag => !lead.tags.includes(tag))],
    ['stage', row.stage.id !== lead.stageId],
    ['status', row.stage.id !== lead.stageId && row.texts.status === undefined],
    ['status', 'status' in differencesOf(row, lead)],
    ['owner', row.ownerId !== lead.ownerId],
    ['createdAt', isOtherDay(row.createdAt, lead.createdAt)],
    ['lastContactAt', isOtherDay(row.lastContactAt, lead.lastContactAt)],
    ['closedAt', isOtherDay(row.closedAt, lead.wonAt ?? lead.lostAt)],
    ['lostReason', row.lostReason !== lead.lostReason],
  ];
  return isMissing.filter(([, missing]) => missing).map(([field]) => field);
}
