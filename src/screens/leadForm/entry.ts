import { BLANK_FIELDS, type LeadFields } from '../../../domain/leadFields/schema';
import { stageFields } from '../../../domain/leads/standing';
import type { Lead } from '../../../domain/model/lead';
import type { Stage } from '../../../domain/model/workspace';
import { editBetween } from '../../../domain/ops/leadEdit';
import type { Change, OpNamed } from '../../../domain/ops/op';

/** All that the form says about a lead. */
export interface LeadEntry {
  fields: LeadFields;
  stageId: string;
  /** Null asks for automatic assignment. */
  ownerId: string | null;
  /** Goes with a move to a lost stage. */
  lostReason: string | null;
}

export type Recheck = OpNamed<'createLead'>['payload']['recheck'];

export function blankEntry(stage: Stage, ownerId: string): LeadEntry {
  const status = stage.kind === 'lost' ? 'lost' : BLANK_FIELDS.status;
  return {
    fields: { ...BLANK_FIELDS, name: '', status },
    stageId: stage.id,
    ownerId,
    lostReason: null,
  };
}

export function entryOf(lead: Lead): LeadEntry {
  return { fields: lead, stageId: lead.stageId, ownerId: lead.ownerId, lostReason: null };
}

export function changeToCreate(leadId: string, entry: LeadEntry, recheck: Recheck): Change {
  const { fields, stageId, ownerId } = entry;
  return { op: 'createLead', payload: { leadId, fields, stageId, ownerId, recheck } };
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

  // A status that only follows from the move is left to it, so it is not set if the move is too late.
  const newStage = isMoved ? stagesById.get(stageId) : undefined;
  const { status } = newStage ? stageFields(lead, newStage, lead.updatedAt) : lead;
  const edit = editBetween({ ...lead, status }, fields);
  if (edit) changes.push({ op: 'editLead', payload: { leadId, ...edit, recheck } });

  if (ownerId !== null && ownerId !== lead.ownerId) {
    const handover = { leadId, fromOwnerId: lead.ownerId, toOwnerId: ownerId };
    changes.push({ op: 'reassignLead', payload: handover });
  }
  return changes;
}
