import type { LeadFields } from '../leadFields/schema';
import { newLead, revised, withFirstStageChange } from '../leads/lifecycle';
import { planReassignment } from '../leads/reassignment';
import { mayHaveStatus, withStatus } from '../leads/standing';
import type { Lead } from '../model/lead';
import { refuse } from '../refusal';
import { reconcile, reconcileField, wasSetLater } from './conflicts';
import { activeRecipient, existingStage, liveLead } from './needs';
import type { LeadEdit, OpNamed } from './op';
import type { OpDocuments, OpOutcome } from './outcome';
import { changesSince } from './sighting';

export function createLead(
  { payload, createdAt }: OpNamed<'createLead'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  if (documents.lead) throw refuse('badInput');
  const ownerId = activeRecipient(documents).id;
  const stage = existingStage(documents);
  const { leadId: id, fields, personId } = payload;
  const lead = newLead({ id, fields, ownerId, personId, stage, origin: 'hand', at: createdAt });
  return withFirstStageChange(lead, stage, actorId);
}

export function editLead(
  { payload, createdAt }: OpNamed<'editLead'>,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  const { custom: customBefore = {}, ...before } = payload.before;
  const { custom: customAfter = {}, ...after } = payload.after;
  const standard = reconcileStandardFields(lead, { before, after }, documents);
  const customEdit = { before: customBefore, after: customAfter };
  const custom = reconcile(lead.custom, customEdit, documents.ownValues, 'custom.');

  const changes = {
    ...effectsOfStatus(lead, standard.accepted),
    ...laterFollowUp(lead, documents),
    ...standard.accepted,
    custom: withValues(lead.custom, custom.accepted),
  };
  return {
    lead: revised(lead, changes, createdAt),
    conflicts: [...standard.conflicts, ...custom.conflicts],
    settings: [...standard.settings, ...custom.settings],
  };
}

/** A status that the lead's stage does not allow is a conflict too. */
function reconcileStandardFields(
  lead: Lead,
  edit: Record<'before' | 'after', Omit<LeadEdit, 'custom'>>,
  { ownValues }: OpDocuments,
) {
  const { status, ...others } = edit.after;
  const isBarred = status && status !== lead.status && !mayHaveStatus(lead, status);
  const after: typeof edit.after = isBarred ? others : edit.after;
  const verdict = reconcile(lead, { ...edit, after }, ownValues);
  if (isBarred) verdict.conflicts.push({ field: 'status', mine: status, theirs: lead.status });
  return verdict;
}

function effectsOfStatus(lead: Lead, { status }: Partial<Pick<LeadFields, 'status'>>) {
  if (status === undefined || status === lead.status) return {};
  return {
    ...withStatus(lead, status),
    ...(status === 'lost' && { nextFollowUpAt: null, enquiredAt: null }),
  };
}

/** Closing a deal ends its follow-up, but not one that the member set afterwards on another phone. */
export function laterFollowUp({ nextFollowUpAt }: Lead, { ownValues }: OpDocuments) {
  return wasSetLater('nextFollowUpAt', ownValues) ? { nextFollowUpAt } : {};
}

/** Null takes a value out. */
function withValues(held: Record<string, string>, changes: Partial<Record<string, string | null>>) {
  const values = { ...held };
  for (const [id, value] of Object.entries(changes)) {
    if (value) values[id] = value;
    else delete values[id];
  }
  return values;
}

export function reassignLead(
  { id, payload, createdAt: at }: OpNamed<'reassignLead'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  const wanted = { field: 'ownerId', from: payload.fromOwnerId, to: payload.toOwnerId };
  const { isChange, ...verdict } = reconcileField(lead.ownerId, wanted, documents.ownValues);
  if (!isChange) return verdict;
  const owner = activeRecipient(documents);
  return {
    ...verdict,
    lead: revised(lead, { ownerId: owner.id }, at),
    ...planReassignment(lead, documents.tasks ?? [], { id, owner, byMemberId: actorId, at }),
  };
}

export function deleteLead(
  { payload, createdAt }: OpNamed<'deleteLead'>,
  documents: OpDocuments,
): OpOutcome {
  if (documents.lead && documents.lead.deletedAt !== null) return {};
  const lead = liveLead(documents);
  const conflicts = payload.seen ? changesSince(payload.seen, lead) : [];
  if (conflicts.length > 0) return { conflicts };
  return { lead: revised(lead, { deletedAt: createdAt }, createdAt) };
}

/** Takes a lead off the waiting list, unless the person has begun to wait again since. */
export function markAnswered(
  { payload, createdAt }: OpNamed<'markAnswered'>,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  if (lead.enquiredAt !== payload.enquiredAt) return {};
  return { lead: revised(lead, { enquiredAt: null }, createdAt) };
}

export function markOccasion(
  { payload, createdAt }: OpNamed<'markOccasion'>,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  const held = lead.doneOccasions[payload.fieldId] ?? null;
  const wanted = { field: 'doneDay', from: held, to: payload.day };
  const { isChange, ...verdict } = reconcileField(held, wanted, documents.ownValues);
  const doneOccasions = withValues(lead.doneOccasions, {
    [payload.fieldId]: isChange ? payload.day : held,
  });
  return { lead: revised(lead, { doneOccasions }, createdAt), ...verdict };
}

export function dismissOffer(
  { payload, createdAt }: OpNamed<'dismissOffer'>,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  const offeredAddresses = lead.offeredAddresses.filter(address => address !== payload.address);
  return { lead: revised(lead, { offeredAddresses }, createdAt) };
}
