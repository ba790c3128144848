import { z } from 'zod';
import { readLeadFields, type LeadTexts } from '../../../../domain/leadFields/read';
import type { Workspace } from '../../../../domain/model/workspace';
import { derivedId } from '../../core/ids';
import type { Enquiry } from '../../intake/enquiry';
import { metaIdSchema } from '../meta/graph';

export const FORM_FIELDS = 'id,questions';
export const formSchema = z.object({
  id: metaIdSchema,
  questions: z
    .array(
      z.object({
        key: z.string(),
        type: z.string(),
        label: z.string().optional(),
        options: z.array(z.object({ key: z.string(), value: z.string() })).optional(),
      }),
    )
    .default([]),
});
export type AdForm = z.infer<typeof formSchema>;

export const AD_LEAD_FIELDS = 'id,form_id,platform,field_data,custom_disclaimer_responses';
export const adLeadSchema = z.object({
  id: metaIdSchema,
  form_id: metaIdSchema,
  platform: z.string().optional(),
  field_data: z
    .array(z.object({ name: z.string(), values: z.array(z.string()).default([]) }))
    .default([]),
  custom_disclaimer_responses: z
    .array(z.object({ checkbox_key: z.string(), is_checked: z.string() }))
    .default([]),
});
type AdLead = z.infer<typeof adLeadSchema>;

type Field = 'name' | 'phone' | 'secondPhone' | 'email' | 'city' | 'company' | 'address';

/** By a question's type, since its key can be renamed or translated. */
const FIELD_OF_TYPE: Partial<Record<string, Field>> = {
  FULL_NAME: 'name',
  FIRST_NAME: 'name',
  LAST_NAME: 'name',
  PHONE: 'phone',
  PHONE_NUMBER: 'phone',
  WORK_PHONE_NUMBER: 'phone',
  WHATSAPP_NUMBER: 'phone',
  EMAIL: 'email',
  WORK_EMAIL: 'email',
  CITY: 'city',
  COMPANY_NAME: 'company',
  STREET_ADDRESS: 'address',
};

/** Nobody can be asked to correct an ad lead, so every answer that fills no field goes in its note. */
export function asEnquiry(lead: AdLead, form: AdForm, workspace: Workspace): Enquiry {
  const source = /^(ig|instagram)$/i.test(lead.platform ?? '') ? 'Instagram' : 'Facebook';
  const answers = answersOf(lead, form);
  const used = answers.filter(
    answer => answer.field && answer === answers.find(({ field }) => field === answer.field),
  );
  const texts: LeadTexts = Object.fromEntries(used.map(({ field, value }) => [field, value]));
  const { fields, problems, overfull } = readLeadFields(
    { ...texts, name: nameIn(answers), source },
    workspace,
  );

  const notWhole = new Set<string | undefined>([
    ...overfull,
    ...problems.map(({ field }) => field),
  ]);
  const others = answers.filter(
    answer => notWhole.has(answer.field) || !(used.includes(answer) || answer.field === 'name'),
  );
  const ticks = lead.custom_disclaimer_responses.map(({ checkbox_key, is_checked }) => ({
    label: checkbox_key,
    value: is_checked === '1' ? '✓' : '✗',
  }));

  return {
    id: derivedId('ad', lead.id),
    origin: 'ad',
    fields: { ...fields, name: fields.name || (fields.phone ?? fields.email ?? source) },
    answers: [...others.map(({ label, value }) => ({ label, value })), ...ticks],
  };
}

function answersOf(lead: AdLead, form: AdForm) {
  const answers = lead.field_data.map(({ name, values }) => {
    const question = form.questions.find(({ key }) => key.toLowerCase() === name.toLowerCase());
    const wordingOf = (value: string) =>
      question?.options?.find(({ key }) => key === value)?.value ?? value;
    const type = question?.type ?? name.toUpperCase();
    return {
      type,
      field: FIELD_OF_TYPE[type],
      label: question?.label ?? name,
      value: values.map(wordingOf).join(', '),
    };
  });
  const given = answers.filter(({ value }) => value !== '');
  const [, secondPhone] = given.filter(({ field }) => field === 'phone');
  if (secondPhone) secondPhone.field = 'secondPhone';
  return given;
}

function nameIn(answers: { type: string; value: string }[]): string {
  const given = (type: string) => answers.find(answer => answer.type === type)?.value ?? '';
  return given('FULL_NAME') || `${given('FIRST_NAME')} ${given('LAST_NAME')}`;
}
