import type { Alert } from '../../../domain/alerts/alert';
import { asNote, describeFields, type FieldLine } from '../../../domain/leadFields/describe';
import { mergeFields } from '../../../domain/leadFields/merge';
import type { LeadFields } from '../../../domain/leadFields/schema';
import { newLead, withFirstStageChange } from '../../../domain/leads/lifecycle';
import type { Lead, LeadOrigin } from '../../../domain/model/lead';
import type { Language } from '../../../domain/model/member';
import { ACTIVITY_LIMITS, newActivity } from '../../../domain/model/timeline';
import type { Stage, Workspace } from '../../../domain/model/workspace';

/** Someone getting in touch, by any way in. */
export interface Enquiry {
  /** The same id is taken in once. It becomes the id of the timeline entry, and of a new lead. */
  id: string;
  origin: LeadOrigin;
  fields: LeadFields;
  /** What they said that fits no field. */
  answers?: FieldLine[];
  /** Whether they agreed to be contacted. Put the words they agreed to in `answers`. */
  consented?: boolean;
}

export function asNewLead(
  { id, origin, fields, answers = [], consented }: Enquiry,
  ownerId: string,
  stage: Stage,
  at: number,
) {
  const lead = {
    ...newLead({ id, fields, ownerId, stage, origin, at }),
    consentAt: consented ? at : null,
  };
  const alert: Alert = {
    id,
    leadId: id,
    kind: 'newLead',
    params: { leadName: lead.name, source: lead.source },
  };
  return {
    ...withFirstStageChange(lead, stage, null),
    activity: newActivity({
      id,
      leadId: id,
      type: 'system',
      event: 'enquiry',
      summary: summaryOf(answers),
      at,
    }),
    alert,
  };
}

export function asRepeat(
  { id, fields, answers = [], consented }: Enquiry,
  lead: Lead,
  workspace: Workspace,
  language: Language,
  at: number,
) {
  // Anyone can send an enquiry, so one never adds an address that the lead's messages would go to.
  const { filled, differing } = mergeFields(lead, fields);
  const { phone, secondPhone, email, ...changes } = filled;
  const lines = [
    ...describeFields({ phone, secondPhone, email, ...differing }, workspace, language),
    ...answers,
  ];
  const alert: Alert = {
    id,
    leadId: lead.id,
    kind: 'repeatEnquiry',
    params: { leadName: lead.name },
  };
  return {
    lead: { ...lead, ...changes, ...(consented && { consentAt: at }) },
    activity: newActivity({
      id,
      leadId: lead.id,
      type: 'system',
      event: 'repeatEnquiry',
      summary: summaryOf(lines),
      at,
    }),
    alert,
  };
}

function summaryOf(lines: FieldLine[]): string {
  return asNote(lines).slice(0, ACTIVITY_LIMITS.summary);
}
