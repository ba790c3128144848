import { z } from 'zod';
import { daySchema, idSchema, textSchema, timeSchema } from '../schemas';

export const LEAD_STATUSES = ['new', 'hot', 'warm', 'cold', 'lost'] as const;
export type LeadStatus = (typeof LEAD_STATUSES)[number];

/** firestore.rules holds leads to the same limits. */
export const LEAD_LIMITS = {
  name: 120,
  email: 254,
  address: 300,
  source: 60,
  place: 80,
  tag: 30,
  tags: 20,
  dealValue: 1e12,
  customValue: 200,
  customValues: 100,
  lostReason: 80,
  lastRemark: 120,
  offeredAddresses: 6,
} as const;

export const customValueSchema = textSchema(LEAD_LIMITS.customValue).regex(/^[^\n]+$/);

const phoneSchema = z.string().regex(/^\+[1-9]\d{6,14}$/);

/** What a member can edit on a lead, already normalised by `read.ts`. */
export const leadFieldsSchema = z.object({
  name: textSchema(LEAD_LIMITS.name),
  phone: phoneSchema.nullable(),
  secondPhone: phoneSchema.nullable(),
  email: z
    .string()
    .max(LEAD_LIMITS.email)
    .regex(/^[^A-Z\s@]+@[^A-Z\s@]+$/)
    .nullable(),
  company: textSchema(LEAD_LIMITS.name).nullable(),
  address: textSchema(LEAD_LIMITS.address).nullable(),
  source: textSchema(LEAD_LIMITS.source),
  city: textSchema(LEAD_LIMITS.place).nullable(),
  area: textSchema(LEAD_LIMITS.place).nullable(),
  status: z.enum(LEAD_STATUSES),
  score: z.int().min(0).max(100),
  dealName: textSchema(LEAD_LIMITS.name).nullable(),
  dealValue: z.number().min(0).max(LEAD_LIMITS.dealValue).nullable(),
  expectedCloseDate: daySchema.nullable(),
  nextFollowUpAt: timeSchema.nullable(),
  tags: z.array(textSchema(LEAD_LIMITS.tag).regex(/^[^,]+$/)).max(LEAD_LIMITS.tags),
  /** By custom field id. Always text: a number as `1500.5`, a date as `2027-04-03`. */
  custom: z
    .record(idSchema, customValueSchema)
    .refine(values => Object.keys(values).length <= LEAD_LIMITS.customValues),
});
export type LeadFields = z.infer<typeof leadFieldsSchema>;

export type StandardField = Exclude<keyof LeadFields, 'custom'>;

export const FALLBACK_SOURCE = 'Other';

export const BLANK_FIELDS: Omit<LeadFields, 'name'> = {
  phone: null,
  secondPhone: null,
  email: null,
  company: null,
  address: null,
  source: FALLBACK_SOURCE,
  city: null,
  area: null,
  status: 'new',
  score: 0,
  dealName: null,
  dealValue: null,
  expectedCloseDate: null,
  nextFollowUpAt: null,
  tags: [],
  custom: {},
};
