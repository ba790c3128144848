import { LEAD_LIMITS, type LeadFields } from '../leadFields/schema';
import { fieldsThatAre } from '../leadFields/uses';
import { newLead } from '../leads/lifecycle';
import type { Lead } from '../model/lead';
import { isSameValue } from '../ops/conflicts';
import { filledText } from '../readers/text';
import type { ReadRow } from './readRow';

const REPLACED_FIELDS = fieldsThatAre('updated');

export function importedLead(
  { fields, stage, lastContactAt, lostReason, ...row }: ReadRow,
  { id, ownerId, importId }: Pick<Lead, 'id' | 'ownerId' | 'importId'>,
  now: number,
): Lead {
  const createdAt = row.createdAt ?? now;
  return {
    ...newLead({ id, fields, ownerId, stage, origin: 'import', at: row.closedAt ?? createdAt }),
    importId,
    createdAt,
    updatedAt: now,
    lastContactAt,
    importedContactAt: lastContactAt,
    lostReason: stage.kind === 'lost' ? lostReason : null,
  };
}

/** What "update existing" changes. An empty or unreadable cell changes nothing, and tags are only added. */
export function changesFrom(
  { fields, texts, problems }: ReadRow,
  lead: LeadFields,
): Partial<LeadFields> {
  const replaced = REPLACED_FIELDS.filter(
    field =>
      fields[field] !== null &&
      fields[field] !== lead[field] &&
      filledText(texts[field] ?? '') !== '' &&
      !problems.some(problem => problem.field === field),
  );
  const tags = [...new Set([...lead.tags, ...fields.tags])].slice(0, LEAD_LIMITS.tags);
  const changesCustom = Object.entries(fields.custom).some(
    ([id, value]) => lead.custom[id] !== value,
  );
  return {
    ...Object.fromEntries(replaced.map(field => [field, fields[field]])),
    ...(!isSameValue(tags, lead.tags) && { tags }),
    ...(changesCustom && { custom: { ...lead.custom, ...fields.custom } }),
  };
}
