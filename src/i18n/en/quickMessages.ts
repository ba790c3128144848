import type { QuickMessageRefusal } from '../../../domain/quickMessages/calls';

export const quickMessages = {
  title: 'Quick messages',
  subtitle: 'Ready-made text for WhatsApp and email',
  add: 'Add message',
  edit: 'Edit message',
  empty: {
    title: 'No quick messages yet',
    message:
      'Write a message once. Your team sends it from a lead’s WhatsApp or Email button, with the name filled in.',
  },
  name: 'Message name',
  nameHint: 'Only your team sees this.',
  subject: 'Subject',
  body: 'Message',
  delete: {
    action: 'Delete message',
    title: 'Delete this message?',
    message: 'Your team will no longer be offered it. What was sent stays on each timeline.',
  },
  choose: 'Choose a message',
  writeOwn: 'Write my own',
  optedOut: 'This lead asked not to get messages.',
  fallbackHint: 'Some leads lack this value. To say something else to them, write {{example}}.',
  otherWords: 'other words',
  gaps: {
    missing: 'Missing: {{labels}}',
    title: 'Fill in what is missing',
    open: { whatsapp: 'Open WhatsApp', email: 'Open the mail app' },
  },
  refusals: {
    tooMany: 'A workspace holds up to {{max}} quick messages. Delete one to add another.',
    unknownPlaceholder: 'There is no placeholder called “{{name}}”.',
  } satisfies Record<QuickMessageRefusal, string>,
};
