import type { TriggerRefusal } from '../../../domain/triggers/calls';

export const triggers = {
  title: 'Stage triggers',
  subtitle: 'What happens when a lead reaches a stage',
  add: 'Add trigger',
  edit: 'Edit trigger',
  empty: {
    title: 'No triggers yet',
    message:
      'When a lead reaches a stage, a trigger can create a task, start a sequence, notify someone or call a webhook.',
  },
  whenTheyFire:
    'A trigger fires once for each move. A new lead fires those of its first stage, unless it was imported.',
  stage: 'When a lead reaches',
  action: 'Then',
  actions: {
    createTask: 'Create a task',
    enrolSequence: 'Enrol in a sequence',
    notify: 'Notify someone',
    webhook: 'Call a webhook',
  },
  taskTitle: 'Task',
  dueIn: 'Due in',
  anHour: '1 hour',
  recipient: 'For',
  recipientHint:
    'An Admin stands in where there is no Manager. The lead’s owner stands in for anyone who has left, or cannot see the lead.',
  recipients: { owner: 'The lead’s owner', manager: 'The owner’s Manager' },
  sequence: 'Sequence',
  sequenceHint:
    'A trigger never sends a sequence to the same person twice. Write new ones under Settings, Sequences.',
  webhook: 'Webhook',
  webhookHint: 'Add new ones under Settings, Webhooks.',
  broken: 'Not working',
  webhookOff: '{{name}} is switched off.',
  willBreak_one: 'The trigger on {{stages}} uses it, and will stop working.',
  willBreak_other: 'The triggers on {{stages}} use it, and will stop working.',
  remove: {
    action: 'Delete trigger',
    title: 'Delete this trigger?',
    message: 'The tasks it made and the sequences it started stay as they are.',
  },
  refusals: {
    closedStage: 'Sequences stop when a lead is won or lost. Choose an open stage.',
    tooMany: 'A workspace can have {{max}} triggers. Delete one first.',
  } satisfies Record<TriggerRefusal, string>,
};
