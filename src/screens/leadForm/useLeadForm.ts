import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  LEAD_LIMITS,
  leadFieldsSchema,
  type LeadFields,
  type StandardField,
} from '../../../domain/leadFields/schema';
import type { CustomField } from '../../../domain/model/workspace';
import { readAmount } from '../../../domain/readers/amount';
import { readCustomValue } from '../../../domain/readers/customValue';
import { readEmail } from '../../../domain/readers/email';
import { readPhone } from '../../../domain/readers/phone';
import { readTags } from '../../../domain/readers/tags';
import { tidyText } from '../../../domain/readers/text';
import { formatPhone } from '../../../domain/wording/format';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { readBy } from '../../utils/readBy';
import type { LeadEntry } from './entry';

/** A pasted chat can be several notes long. */
export const LONGEST_NOTE = 20_000;

/** A form that starts from an entry, and gives one back when it is submitted. */
export function useLeadForm(opening: LeadEntry, customFields: readonly CustomField[]) {
  const { t } = useTranslation();
  const schema = useMemo(
    () => formSchema(opening.fields, customFields, t),
    [opening, customFields, t],
  );
  const { fields, ...placement } = opening;
  const { source, status, score, expectedCloseDate, nextFollowUpAt } = fields;
  return useSchemaForm(schema, {
    ...placement,
    ...textsOf(fields),
    source,
    status,
    score,
    expectedCloseDate,
    nextFollowUpAt,
    custom: Object.fromEntries(customFields.map(({ id }) => [id, fields.custom[id] ?? ''])),
  });
}

export type LeadFormState = ReturnType<typeof useLeadForm>;
export type LeadControl = LeadFormState['control'];

/** The others are typed, so the compiler asks for the text of any field that leads gain. */
type PickedField = 'source' | 'status' | 'score' | 'expectedCloseDate' | 'nextFollowUpAt';

function textsOf(fields: LeadFields): Record<Exclude<StandardField, PickedField>, string> {
  return {
    name: fields.name,
    phone: formatPhone(fields.phone ?? ''),
    secondPhone: formatPhone(fields.secondPhone ?? ''),
    email: fields.email ?? '',
    company: fields.company ?? '',
    address: fields.address ?? '',
    city: fields.city ?? '',
    area: fields.area ?? '',
    dealName: fields.dealName ?? '',
    dealValue: String(fields.dealValue ?? ''),
    tags: fields.tags.join(', '),
  };
}

/** Text that the member left alone keeps its stored value, even one that a reader would now refuse. */
function formSchema(stored: LeadFields, customFields: readonly CustomField[], t: TFunction) {
  const openingTexts = textsOf(stored);

  function typed<Name extends keyof typeof openingTexts>(
    name: Name,
    read: (text: string) => LeadFields[Name] | null,
    message: string = t('common.notValid'),
  ) {
    return readBy(text => (text === openingTexts[name] ? stored[name] : read(text)), message);
  }

  function typedCustom(field: CustomField) {
    return readBy(
      text => (text === stored.custom[field.id] ? text : readCustomValue(field, text)),
      field.type === 'number'
        ? t('leadForm.errors.number')
        : t('common.tooLong', { max: LEAD_LIMITS.customValue }),
    );
  }

  /** The values of removed fields, which the form does not show, stay as they are. */
  function withStoredCustom(shown: Record<string, string | null>) {
    const custom = { ...stored.custom };
    for (const [id, value] of Object.entries(shown)) {
      if (value === null) delete custom[id];
      else custom[id] = value;
    }
    return custom;
  }

  const { name, company, address, city, area, dealName } = leadFieldsSchema.shape;
  const tagLimits = { most: LEAD_LIMITS.tags, longest: LEAD_LIMITS.tag };
  return leadFieldsSchema
    .extend({
      name: typed('name', tidyText).pipe(name),
      phone: typed('phone', readPhone, t('leadForm.errors.phone')),
      secondPhone: typed('secondPhone', readPhone, t('leadForm.errors.phone')),
      email: typed('email', readEmail, t('leadForm.errors.email')),
      company: typed('company', tidyText).pipe(company),
      address: typed('address', tidyText).pipe(address),
      city: typed('city', tidyText).pipe(city),
      area: typed('area', tidyText).pipe(area),
      dealName: typed('dealName', tidyText).pipe(dealName),
      dealValue: typed('dealValue', readAmount, t('leadForm.errors.amount')),
      tags: typed('tags', readTags, t('leadForm.errors.tags', tagLimits)),
      custom: z.object(
        Object.fromEntries(customFields.map(field => [field.id, typedCustom(field)])),
      ),
      stageId: z.string(),
      ownerId: z.string().nullable(),
      lostReason: z.string().nullable(),
      personId: z.string().nullable(),
      note: z.string().trim().max(LONGEST_NOTE),
    })
    .transform(
      ({ stageId, ownerId, lostReason, personId, note, tags, custom, ...fields }): LeadEntry => ({
        fields: { ...fields, tags: tags ?? [], custom: withStoredCustom(custom) },
        stageId,
        ownerId,
        lostReason,
        personId,
        note,
      }),
    );
}
