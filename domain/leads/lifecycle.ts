import type { Departure, Lead, LeadFields, LeadOrigin } from '../model/lead';
import type { StageChange } from '../model/timeline';
import type { Stage } from '../model/workspace';

interface LeadDraft {
  id: string;
  fields: LeadFields;
  ownerId: string;
  stage: Stage;
  origin: LeadOrigin;
  at: number;
}

export function newLead({ id, fields, ownerId, stage, origin, at }: LeadDraft): Lead {
  const standing = { status: fields.status, wonAt: null, lostAt: null, lostReason: null };
  // The spreads come last: V8 is ten times slower at adding fields after one, and an import makes thousands.
  return {
    id,
    ownerId,
    lastStageChangeId: null,
    origin,
    importId: null,
    revision: 1,
    createdAt: at,
    updatedAt: at,
    firstContactAt: null,
    lastContactAt: null,
    consentAt: null,
    optedOutAt: null,
    deletedAt: null,
    ...fields,
    ...stageFields(standing, stage, at),
  };
}

type Standing = Pick<Lead, 'status' | 'wonAt' | 'lostAt' | 'lostReason'>;

/** The fields that follow from a lead being in `stage`. */
export function stageFields(
  lead: Standing,
  stage: Stage,
  at: number,
): Standing & { stageId: string } {
  const isLost = stage.kind === 'lost';
  const isRevived = !isLost && lead.lostAt !== null && lead.status === 'lost';
  const statusOutsideLost = isRevived ? 'warm' : lead.status;
  return {
    stageId: stage.id,
    status: isLost ? 'lost' : statusOutsideLost,
    wonAt: stage.kind === 'won' ? (lead.wonAt ?? at) : null,
    lostAt: isLost ? (lead.lostAt ?? at) : null,
    lostReason: isLost ? lead.lostReason : null,
  };
}

/** A new lead and the record of it entering its first stage, which shares its id. */
export function withFirstStageChange(lead: Lead, byMemberId: string | null) {
  const stageChange: StageChange = {
    id: lead.id,
    leadId: lead.id,
    fromStageId: null,
    toStageId: lead.stageId,
    byMemberId,
    at: lead.createdAt,
  };
  return { lead: { ...lead, lastStageChangeId: stageChange.id }, stageChange };
}

export function revised(lead: Lead, changes: Partial<Lead>, at: number): Lead {
  return { ...lead, ...changes, revision: lead.revision + 1, updatedAt: at };
}

export function departureId(leadId: string, ownerId: string): string {
  return `${leadId}_${ownerId}`;
}

/** To be written in the commit that takes `lead` from its owner, or erases it. */
export function departureOf(lead: Lead, at: number): Departure {
  return {
    id: departureId(lead.id, lead.ownerId),
    leadId: lead.id,
    ownerId: lead.ownerId,
    revision: lead.revision + 1,
    updatedAt: at,
  };
}
