import { BLANK_FIELDS, type LeadFields } from '../leadFields/schema';
import { fieldsInUse, type CustomField, type Workspace } from '../model/workspace';

/** An invented person with every field filled, for previews and test deliveries. */
export function exampleLead(workspace: Workspace, now: number): LeadFields {
  const today = new Date(now).toISOString().slice(0, 'YYYY-MM-DD'.length);
  const valueOf = ({ type, label, choices }: CustomField) =>
    ({ text: label, number: '3', date: today, choice: choices[0] ?? label })[type];

  return {
    ...BLANK_FIELDS,
    name: 'Meera Joshi',
    phone: '+915555555555',
    secondPhone: '+915555555556',
    email: 'meera@example.com',
    company: 'Joshi Traders',
    address: '12 Baner Road',
    dealName: 'Second order',
    source: workspace.sources[0] ?? BLANK_FIELDS.source,
    city: 'Pune',
    area: 'Baner',
    dealValue: 450_000,
    expectedCloseDate: today,
    custom: Object.fromEntries(fieldsInUse(workspace).map(field => [field.id, valueOf(field)])),
  };
}
