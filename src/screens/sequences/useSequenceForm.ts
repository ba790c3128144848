import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  chosenTemplateSchema,
  TEMPLATE_LIMITS,
  variableSchema,
} from '../../../domain/integrations/whatsAppTemplate';
import { toTypedTemplate } from '../../../domain/leads/placeholders';
import type { Workspace } from '../../../domain/model/workspace';
import { withLatinDigits } from '../../../domain/readers/text';
import {
  SEQUENCE_LIMITS,
  sequenceSchema,
  type Sequence,
  type Step,
} from '../../../domain/sequences/sequence';
import { useTemplateSchema } from '../../components/TemplateField';
import { useTeam } from '../../context/team';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newId } from '../../utils/newId';

export type SequenceForm = ReturnType<typeof useSequenceForm>;

/** A sequence as it is typed. Submitting gives it as it is stored. */
export function useSequenceForm(sequence?: Sequence) {
  const { workspace } = useTeam();
  const [initial] = useState(() =>
    sequence
      ? { ...sequence, steps: sequence.steps.map(step => asTyped(step, workspace)) }
      : { id: newId(), name: '', steps: [blankStep(0)] },
  );
  return useSchemaForm(sequenceSchema.extend({ steps: z.array(useStepSchema()) }), initial);
}

export function blankStep(delayDays: number) {
  return {
    id: newId(),
    delayDays: String(delayDays),
    channel: 'email' as const,
    subject: '',
    body: '',
    template: null,
  };
}

function asTyped(step: Step, workspace: Workspace) {
  const typed = (stored: string) => toTypedTemplate(stored, workspace);
  const template = step.channel === 'whatsapp' ? step.template : null;
  return {
    ...step,
    delayDays: String(step.delayDays),
    subject: step.channel === 'email' ? typed(step.subject) : '',
    body: typed(step.body),
    template: template && {
      ...template,
      variables: template.variables.map(each => ({ ...each, value: typed(each.value) })),
    },
  };
}

function useStepSchema() {
  const { t } = useTranslation();
  const max = SEQUENCE_LIMITS.delayDays;
  const delayDays = z
    .string()
    .trim()
    .overwrite(withLatinDigits)
    .refine(days => /^\d+$/.test(days) && Number(days) <= max, t('sequences.badDays', { max }))
    .transform(Number);
  const anyStep = z.object({
    id: z.string(),
    delayDays,
    body: useTemplateSchema(SEQUENCE_LIMITS.body),
  });
  const subject = useTemplateSchema(SEQUENCE_LIMITS.subject);
  const variable = variableSchema.extend({ value: useTemplateSchema(TEMPLATE_LIMITS.value) });

  return z.discriminatedUnion('channel', [
    anyStep.extend({ channel: z.literal('email'), subject }),
    anyStep
      .extend({
        channel: z.literal('whatsapp'),
        template: chosenTemplateSchema.extend({ variables: z.array(variable) }).nullable(),
        body: anyStep.shape.body.or(z.literal('')),
      })
      .refine(step => step.template !== null || step.body !== '', {
        path: ['body'],
        error: t('common.required'),
      }),
  ]);
}
