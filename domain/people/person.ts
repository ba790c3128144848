import { ADDRESS_FIELDS } from '../leadFields/addresses';
import { BLANK_FIELDS, type LeadFields } from '../leadFields/schema';
import { fieldsThatAre, valuesIn } from '../leadFields/uses';
import type { Lead } from '../model/lead';
import { editBetween } from '../ops/leadEdit';
import type { Change } from '../ops/op';

/** These are the same on all of a person's deals. A city or a company may well differ. */
const IDENTITY_FIELDS = ['name', ...ADDRESS_FIELDS] as const;
export type IdentityField = (typeof IDENTITY_FIELDS)[number];

/** What a person's next deal starts with. */
export function fieldsOfNextDeal(deal: LeadFields): LeadFields {
  return { ...BLANK_FIELDS, ...valuesIn(fieldsThatAre('personal'), deal), name: deal.name };
}

export function identityOf(deal: LeadFields) {
  return valuesIn(IDENTITY_FIELDS, deal);
}

export function changedIdentity(before: LeadFields, after: LeadFields): IdentityField[] {
  return IDENTITY_FIELDS.filter(field => before[field] !== after[field]);
}

/** The edits that give these values to each of the deals that lacks them. */
export function changesToAlign(deals: readonly Lead[], values: Partial<LeadFields>): Change[] {
  return deals.flatMap(deal => {
    const edit = editBetween(deal, values);
    return edit ? [{ op: 'editLead', payload: { leadId: deal.id, ...edit } }] : [];
  });
}
