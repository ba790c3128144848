import type { Alert } from '../../../domain/alerts/alert';
import { addressesOf, isAddressField } from '../../../domain/leadFields/addresses';
import { asNote, describeFields, type FieldLine } from '../../../domain/leadFields/describe';
import { mergeFields } from '../../../domain/leadFields/merge';
import type { LeadFields } from '../../../domain/leadFields/schema';
import { hasUse } from '../../../domain/leadFields/uses';
import { tracesOfEnquiry } from '../../../domain/leads/followUp';
import { newLead, withFirstStageChange } from '../../../domain/leads/lifecycle';
import { personOf, type Lead, type LeadOrigin } from '../../../domain/model/lead';
import type { Language } from '../../../domain/model/member';
import type { Activity, StageChange } from '../../../domain/model/timeline';
import type { Stage, Workspace } from '../../../domain/model/workspace';
import { withOffers } from '../../../domain/people/offers';
import { fieldsOfNextDeal, identityOf } from '../../../domain/people/person';
import { entriesHolding } from './longEntries';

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

/** Where and when an enquiry arrives. */
export interface Arrival {
  workspace: Workspace;
  /** Where a new deal starts. */
  stage: Stage;
  ownerId: string;
  /** The owner's, for the labels in the timeline entry. */
  language: Language;
  at: number;
}

/** What an enquiry writes. Only one that opens a deal has a stage change. */
export interface Intake {
  lead: Lead;
  stageChange?: StageChange;
  activities: Activity[];
  alert: Alert;
}

export function asNewLead(
  enquiry: Enquiry,
  ownerId: string,
  stage: Stage,
  at: number,
): Required<Intake> {
  const { id, origin, fields, answers = [], consented } = enquiry;
  const lead = {
    ...newLead({ id, fields, ownerId, stage, origin, at }),
    consentAt: consented ? at : null,
  };
  return {
    ...withFirstStageChange(lead, stage, null),
    activities: entriesHolding(asNote(answers), { id, leadId: id, event: 'enquiry', at }),
    alert: {
      id,
      leadId: id,
      kind: 'newLead',
      params: { leadName: lead.name, source: lead.source },
    },
  };
}

/** A new deal for a person whose deals are all closed. `previous` is left as it is. */
export function asReturn(enquiry: Enquiry, previous: Lead, arrival: Arrival): Intake {
  const { id, origin } = enquiry;
  const { stage, ownerId, at } = arrival;
  const said = { ...enquiry.fields, ...identityOf(previous) };
  const fields = { ...said, ...mergeFields(said, fieldsOfNextDeal(previous)).filled };
  const deal = {
    ...newLead({ id, fields, ownerId, personId: personOf(previous), stage, origin, at }),
    optedOutAt: previous.optedOutAt,
  };
  const { lead, stageChange } = withFirstStageChange(deal, stage, null);
  return { ...asRepeat(enquiry, lead, arrival), stageChange };
}

export function asRepeat(enquiry: Enquiry, lead: Lead, arrival: Arrival): Intake {
  const { id, fields, answers = [], consented } = enquiry;
  const { workspace, language, at } = arrival;
  // Anyone can send an enquiry, so an address that the lead's messages would go to is only offered.
  const { filled, differing } = mergeFields(
    lead,
    fields,
    field => hasUse(field, 'enquired') && !isAddressField(field),
  );
  const note = asNote([...describeFields(differing, workspace, language), ...answers]);
  return {
    lead: {
      ...lead,
      ...filled,
      ...tracesOfEnquiry(lead, at),
      offeredAddresses: withOffers(lead, addressesOf(fields)),
      ...(consented && { consentAt: at }),
    },
    activities: entriesHolding(note, { id, leadId: lead.id, event: 'repeatEnquiry', at }),
    alert: { id, leadId: lead.id, kind: 'repeatEnquiry', params: { leadName: lead.name } },
  };
}
