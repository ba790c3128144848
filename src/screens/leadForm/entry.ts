import { mergeFields } from '../../../domain/leadFields/merge';
import { BLANK_FIELDS, type LeadFields } from '../../../domain/leadFields/schema';
import { stageFields } from '../../../domain/leads/standing';
import { personOf, type Lead } from '../../../domain/model/lead';
import { ACTIVITY_LIMITS } from '../../../domain/model/timeline';
import type { Stage } from '../../../domain/model/workspace';
import { editBetween } from '../../../domain/ops/leadEdit';
import type { Change } from '../../../domain/ops/op';
import { fieldsOfNextDeal } from '../../../domain/people/person';
import type { Recheck } from '../../../domain/people/recheck';
import { partsOf } from '../../../domain/readers/parts';

/** All that the form says about a lead. */
export interface LeadEntry {
  fields: LeadFields;
  stageId: string;
  /** Null asks for automatic assignment. */
  ownerId: string | null;
  /** Goes with a move to a lost stage. */
  lostReason: string | null;
  /** Set for a further deal with a known person. */
  personId: string | null;
  /** A new lead's first note, or nothing. */
  note: string;
}

export function blankEntry(stage: Stage, ownerId: string): LeadEntry {
  const status = stage.kind === 'lost' ? 'lost' : BLANK_FIELDS.status;
  return {
    fields: { ...BLANK_FIELDS, name: '', status },
    stageId: stage.id,
    ownerId,
    lostReason: null,
    personId: null,
    note: '',
  };
}

/** The start of a person's next deal. */
export function entryAfter(deal: Lead, stage: Stage, ownerId: string): LeadEntry {
  return {
    ...blankEntry(stage, ownerId),
    fields: { ...fieldsOfNextDeal(deal), source: deal.source },
    personId: personOf(deal),
  };
}

/** The entry as another deal of this lead's person, whose details fill its blanks. */
export function asDealOf(deal: Lead, entry: LeadEntry): LeadEntry {
  const { filled } = mergeFields(entry.fields, fieldsOfNextDeal(deal));
  return { ...entry, fields: { ...entry.fields, ...filled }, personId: personOf(deal) };
}

export function entryOf(lead: Lead): LeadEntry {
  const { stageId, ownerId, personId } = lead;
  return { fields: lead, stageId, ownerId, personId, lostReason: null, note: '' };
}

export function changesToCreate(leadId: string, entry: LeadEntry, recheck: Recheck): Change[] {
  const { fields, stageId, ownerId, personId, note } = entry;
  return [
    { op: 'createLead', payload: { leadId, fields, stageId, ownerId, personId, recheck } },
    ...changesToNote(leadId, note),
  ];
}

/** As many notes as the text needs. */
export function changesToNote(leadId: string, text: string): Change[] {
  return partsOf(text, ACTIVITY_LIMITS.summary).map(summary => ({
    op: 'logActivity',
    payload: { leadId, type: 'note', summary },
  }));
}

/** What the member changed on `lead`, which is as it stood when the form opened. */
export function changesToEdit(
  lead: Lead,
  { fields, stageId, ownerId, lostReason }: LeadEntry,
  stagesById: ReadonlyMap<string, Stage>,
  recheck: Recheck,
): Change[] {
  const leadId = lead.id;
  const changes: Change[] = [];

  const isMoved = stageId !== lead.stageId;
  if (isMoved) {
    const move = { leadId, fromStageId: lead.stageId, toStageId: stageId, lostReason };
    changes.push({ op: 'moveLead', payload: move });
  }

  // What only follows from the move is left to it, so it is not set if the move is too late.
  const newStage = isMoved ? stagesById.get(stageId) : undefined;
  const moved = newStage ? { ...lead, ...stageFields(lead, newStage, lead.updatedAt) } : lead;
  const edit = editBetween(moved, fields);
  if (edit) changes.push({ op: 'editLead', payload: { leadId, ...edit, recheck } });

  if (ownerId !== null && ownerId !== lead.ownerId) {
    const handover = { leadId, fromOwnerId: lead.ownerId, toOwnerId: ownerId };
    changes.push({ op: 'reassignLead', payload: handover });
  }
  return changes;
}
