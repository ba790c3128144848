import type { WebhookRefusal } from '../../../domain/webhooks/calls';

export const webhooks = {
  title: 'Webhooks',
  subtitle: 'Send leads to your other apps',
  add: 'Add webhook',
  edit: 'Edit webhook',
  empty: {
    title: 'No webhooks yet',
    message:
      'Tell Zapier or your own system when a lead arrives or reaches a stage. Notes are never sent.',
  },
  name: 'Webhook name',
  url: 'Address',
  urlHint: 'It starts with https://. For Zapier, paste a Catch Hook address.',
  onNewLead: { title: 'Send every new lead', detail: 'Imported leads are not sent.' },
  enabled: { title: 'Switched on', detail: 'While it is off, nothing is sent or kept for later.' },
  off: 'Off',
  offNote: 'This webhook is switched off. Edit it to switch it on.',
  getsNewLeads: 'Gets every new lead',
  getsTriggersOnly: 'Called only by stage triggers',
  unsent: {
    mark: 'Needs attention',
    title: 'Some deliveries never arrived',
    detail: 'Check the address with a test, then resend them. They are kept for 30 days.',
    resend: 'Resend',
    resent: 'They go again within a minute.',
  },
  test: {
    send: 'Send a test',
    delivered: 'The test was delivered.',
    failed: 'The test was not delivered. Check the address.',
  },
  key: {
    title: 'Signing key',
    explanation:
      'With this key and any Standard Webhooks library, the receiver can check that a delivery came from you. Keep it secret.',
    share: 'Share or copy',
  },
  log: {
    title: 'Deliveries',
    empty: 'Nothing has been sent lately. Send a test to check the address.',
    latest: 'These are the latest {{count}}.',
    reply: 'Answered {{replyStatus}}',
    noReply: 'Could not be reached',
    tries_one: '{{count}} try',
    tries_other: '{{count}} tries',
    nextTry: 'Next: {{when}}',
  },
  events: { created: 'New lead', stageChanged: 'Stage change', test: 'Test' },
  statuses: { pending: 'Trying', delivered: 'Delivered', failed: 'Failed', cancelled: 'Cancelled' },
  remove: {
    action: 'Delete webhook',
    title: 'Delete this webhook?',
    message: 'Nothing more goes to this address, and its signing key is erased.',
  },
  refusals: {
    notPublicHttps:
      'Use a public address that starts with https://, with a name rather than an IP address.',
    tooMany: 'A workspace can have {{max}} webhooks. Delete one first.',
    webhookOff: 'This webhook is switched off. Switch it on first.',
    webhookGone: 'That webhook was deleted.',
  } satisfies Record<WebhookRefusal, string>,
};
