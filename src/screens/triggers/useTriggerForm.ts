import { useState } from 'react';
import { z } from 'zod';
import { toTypedTemplate } from '../../../domain/leads/placeholders';
import { MAX_TASK_TITLE } from '../../../domain/model/task';
import { triggerSchema, type Trigger } from '../../../domain/triggers/trigger';
import { useTemplateSchema } from '../../components/TemplateField';
import { useTeam } from '../../context/team';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newId } from '../../utils/newId';

/** The form holds the params of every action, so trying another action loses nothing. */
const BLANK_PARAMS = { dueInDays: 1, recipient: 'owner', sequenceId: '', webhookId: '' };

const [taskTrigger, ...otherTriggers] = triggerSchema.options;

/** A trigger as it is typed. Submitting gives it as it is stored. */
export function useTriggerForm(trigger?: Trigger) {
  const { workspace } = useTeam();
  const [id] = useState(newId);
  const params = taskTrigger.shape.params.extend({ title: useTemplateSchema(MAX_TASK_TITLE) });
  const schema = z.discriminatedUnion('action', [taskTrigger.extend({ params }), ...otherTriggers]);
  const title =
    trigger?.action === 'createTask' ? toTypedTemplate(trigger.params.title, workspace) : '';

  return useSchemaForm<Trigger, Trigger>(schema, {
    ...(trigger ?? { id, onStageId: '', action: 'createTask' }),
    params: { ...BLANK_PARAMS, ...trigger?.params, title },
  });
}
