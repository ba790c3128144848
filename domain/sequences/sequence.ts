import { z } from 'zod';
import { chosenTemplateSchema } from '../integrations/whatsAppTemplate';
import { idSchema, textSchema } from '../schemas';

export const CHANNELS = ['email', 'whatsapp'] as const;

export const SEQUENCE_LIMITS = {
  sequences: 50,
  name: 60,
  steps: 20,
  delayDays: 365,
  subject: 200,
  body: 3000,
} as const;

const anyStep = z.object({
  /** Outlasts edits and reordering, so that an enrolment knows which steps it has had. */
  id: idSchema,
  /** From the previous step, or from enrolment for the first. */
  delayDays: z.int().min(0).max(SEQUENCE_LIMITS.delayDays),
  body: textSchema(SEQUENCE_LIMITS.body),
});

/** Its subject and body are stored templates. */
const stepSchema = z.discriminatedUnion('channel', [
  anyStep.extend({ channel: z.literal('email'), subject: textSchema(SEQUENCE_LIMITS.subject) }),
  anyStep
    .extend({
      channel: z.literal('whatsapp'),
      template: chosenTemplateSchema.nullable().default(null),
      /** A draft, written before WhatsApp was connected. Only a template is ever sent. */
      body: anyStep.shape.body.or(z.literal('')),
    })
    .refine(step => step.template !== null || step.body !== ''),
]);
export type Step = z.infer<typeof stepSchema>;

export const sequenceSchema = z.object({
  id: idSchema,
  name: textSchema(SEQUENCE_LIMITS.name),
  steps: z
    .array(stepSchema)
    .min(1)
    .max(SEQUENCE_LIMITS.steps)
    .refine(steps => new Set(steps.map(step => step.id)).size === steps.length),
});
export type Sequence = z.infer<typeof sequenceSchema>;

export function templatesOf(step: Step): string[] {
  if (step.channel === 'email') return [step.subject, step.body];
  return step.template?.variables.map(variable => variable.value) ?? [step.body];
}

/** The number, from one, of the first WhatsApp step that has no template. */
export function firstDraftStep({ steps }: Sequence): number | null {
  const index = steps.findIndex(step => step.channel === 'whatsapp' && !step.template);
  return index < 0 ? null : index + 1;
}

export function lengthInDays({ steps }: Sequence): number {
  return steps.reduce((days, step) => days + step.delayDays, 0);
}
