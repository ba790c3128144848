import type { WebFormRefusal } from '../../../domain/webForm/calls';

export const webForm = {
  title: 'Web form',
  subtitle: 'Enquiries arrive as assigned leads',
  none: {
    title: 'No form yet',
    message:
      'Make a form to share on WhatsApp or put on your website. Each enquiry becomes a lead, and its owner is alerted.',
  },
  create: 'Create form',
  edit: 'Edit form',
  editorSubtitle: 'Visitors see it as soon as you save',
  link: 'Your form’s link',
  shareLink: 'Share link',
  open: 'Open',
  shareEmbed: 'Share embed code',
  embedHint: 'For whoever looks after your website',
  summary: 'Form settings',
  fields: 'What the form asks',
  fieldsHint: 'It always asks for the visitor’s name.',
  customField: 'Custom field',
  defaultSource: 'Default source',
  sourceHint: 'Leads from the form get this source.',
  language: 'Language of the form',
  replace: {
    action: 'Replace the link',
    hint: 'If it is bringing spam',
    title: 'Replace the link?',
    message:
      'The old link and embed code stop working at once, wherever you have put them. Your leads stay.',
    confirm: 'Replace',
    done: 'The form has a new link',
  },
  refusals: {
    tooFewFields: 'Ask for a phone or an email, so that you can reply.',
    fieldGone: 'One of those custom fields was removed. Go back and open the form again.',
    sourceGone: 'That source was removed. Choose another.',
    noForm: 'Create the form first.',
  } satisfies Record<WebFormRefusal, string>,
};
