import { z } from 'zod';
import { daySchema, idSchema, textSchema, timeSchema } from '../schemas';

export const LEAD_STATUSES = ['new', 'hot', 'warm', 'cold', 'lost'] as const;
export type LeadStatus = (typeof LEAD_STATUSES)[number];

export type LeadOrigin = 'hand' | 'import' | 'form' | 'ad' | 'webhook' | 'whatsapp';

/** firestore.rules holds leads to the same limits. */
export const LEAD_LIMITS = {
  name: 120,
  email: 254,
  source: 60,
  place: 80,
  tag: 30,
  tags: 20,
  dealValue: 1e12,
  customValue: 200,
  lostReason: 80,
} as const;

export const customValueSchema = textSchema(LEAD_LIMITS.customValue);

/** What a member can edit on a lead, already normalised by `domain/readers`. */
export const leadFieldsSchema = z.object({
  name: textSchema(LEAD_LIMITS.name),
  phone: z
    .string()
    .regex(/^\+[1-9]\d{6,14}$/)
    .nullable(),
  email: z
    .string()
    .max(LEAD_LIMITS.email)
    .regex(/^[^A-Z\s@]+@[^A-Z\s@]+$/)
    .nullable(),
  source: textSchema(LEAD_LIMITS.source),
  city: textSchema(LEAD_LIMITS.place).nullable(),
  area: textSchema(LEAD_LIMITS.place).nullable(),
  status: z.enum(LEAD_STATUSES),
  score: z.int().min(0).max(100),
  dealValue: z.number().min(0).max(LEAD_LIMITS.dealValue).nullable(),
  expectedCloseDate: daySchema.nullable(),
  nextFollowUpAt: timeSchema.nullable(),
  tags: z.array(textSchema(LEAD_LIMITS.tag).regex(/^[^,]+$/)).max(LEAD_LIMITS.tags),
  /** By custom field id. Always text: a number as `1500.5`, a date as `2027-04-03`. */
  custom: z.record(idSchema, customValueSchema),
});
export type LeadFields = z.infer<typeof leadFieldsSchema>;

export type Contact = Pick<LeadFields, 'phone' | 'email'>;

export interface Lead extends LeadFields {
  id: string;
  ownerId: string;
  stageId: string;
  lastStageChangeId: string | null;
  lostReason: string | null;
  origin: LeadOrigin;
  importId: string | null;
  /** Rises by one with every write, so two copies of a lead can always be ordered. */
  revision: number;
  createdAt: number;
  updatedAt: number;
  wonAt: number | null;
  lostAt: number | null;
  firstContactAt: number | null;
  lastContactAt: number | null;
  consentAt: number | null;
  optedOutAt: number | null;
  deletedAt: number | null;
}

/** Tells phones that a lead left its owner: every copy below `revision` must go. */
export interface Departure {
  id: string;
  leadId: string;
  ownerId: string;
  revision: number;
  updatedAt: number;
}

export const FALLBACK_SOURCE = 'Other';

export const BLANK_FIELDS: Omit<LeadFields, 'name'> = {
  phone: null,
  email: null,
  source: FALLBACK_SOURCE,
  city: null,
  area: null,
  status: 'new',
  score: 0,
  dealValue: null,
  expectedCloseDate: null,
  nextFollowUpAt: null,
  tags: [],
  custom: {},
};
