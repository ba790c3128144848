import type { LeadFields } from '../leadFields/schema';
import type { Departure, Lead, LeadOrigin } from '../model/lead';
import type { StageChange } from '../model/timeline';
import type { Stage } from '../model/workspace';
import { isInbound } from './followUp';
import { stageFields, standingOf } from './standing';

interface LeadDraft {
  id: string;
  fields: LeadFields;
  ownerId: string;
  personId?: string | null;
  stage: Stage;
  origin: LeadOrigin;
  at: number;
}

export function newLead({ id, fields, ownerId, personId, stage, origin, at }: LeadDraft): Lead {
  const isWon = stage.kind === 'won';
  const isLost = stage.kind === 'lost';
  // The spread comes last: V8 is ten times slower at adding fields after one, and an import makes thousands.
  const lead: Lead = {
    id,
    ownerId,
    personId: personId ?? null,
    stageId: stage.id,
    lastStageChangeId: null,
    lostReason: null,
    statusBeforeLost: null,
    origin,
    importId: null,
    revision: 1,
    createdAt: at,
    updatedAt: at,
    wonAt: null,
    wonById: null,
    lostAt: null,
    firstContactAt: null,
    lastContactAt: null,
    importedContactAt: null,
    enquiredAt: isInbound({ origin }) ? at : null,
    lastRemark: null,
    lastRemarkAt: null,
    offeredAddresses: [],
    doneOccasions: {},
    consentAt: null,
    optedOutAt: null,
    deletedAt: null,
    ...fields,
  };
  if (!isWon && !isLost) return lead;
  // A follow-up that comes with a closed deal was set after its close, so it stands.
  return { ...lead, ...stageFields(lead, stage, at), nextFollowUpAt: fields.nextFollowUpAt };
}

/** A new lead and the record of it entering its first stage, which shares its id. */
export function withFirstStageChange(lead: Lead, stage: Stage, byMemberId: string | null) {
  const stageChange: StageChange = {
    id: lead.id,
    leadId: lead.id,
    fromStageId: null,
    fromStageName: null,
    toStageId: stage.id,
    toStageName: stage.name,
    lostReason: lead.lostReason,
    before: null,
    byMemberId,
    at: lead.createdAt,
  };
  return { lead: { ...lead, lastStageChangeId: stageChange.id }, stageChange };
}

interface Move extends Pick<StageChange, 'id' | 'fromStageName' | 'byMemberId' | 'at'> {
  stage: Stage;
  lostReason: string | null;
}

/** The fields that a move changes, and its record. */
export function planMove(lead: Lead, { stage, lostReason, ...record }: Move) {
  const changes = {
    ...stageFields({ ...lead, lostReason }, stage, record.at),
    lastStageChangeId: record.id,
  };
  const stageChange: StageChange = {
    ...record,
    leadId: lead.id,
    fromStageId: lead.stageId,
    toStageId: stage.id,
    toStageName: stage.name,
    lostReason: changes.lostReason,
    before: { ...standingOf(lead), lastStageChangeId: lead.lastStageChangeId },
  };
  return { changes, stageChange };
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
