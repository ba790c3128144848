import type { IntegrationRefusal } from '../../../domain/integrations/calls';

const MAILBOX =
  'Mail with your own leads shows on their timelines, and a reply stops their sequence. No other mail is stored.';

export const integrations = {
  title: 'Integrations',
  subtitle: 'Connect other services',
  forWorkspace: 'For the workspace',
  forYou: 'Your own accounts',
  services: {
    whatsapp: {
      title: 'WhatsApp Business',
      detail:
        'Sequences send your approved templates. Replies land on the timeline, and a new sender becomes a lead.',
    },
    leadAds: {
      title: 'Lead Ads',
      detail: 'Everyone who fills in the form of a Facebook or Instagram ad becomes a lead.',
    },
    gmail: { title: 'Gmail', detail: MAILBOX },
    outlook: { title: 'Outlook', detail: MAILBOX },
    sheets: {
      title: 'Google Sheets',
      detail: 'Export leads into a new spreadsheet. DealDori cannot open your other files.',
    },
  },
  statuses: { connected: 'Connected', error: 'Needs attention' },
  synced: { never: 'Not synced yet', last: 'Last sync: {{when}}' },
  used: { never: 'Not used yet', last: 'Last used: {{when}}' },
  connect: 'Connect {{service}}',
  anotherPage: 'Connect another Page',
  reconnect: 'Reconnect',
  syncNow: 'Sync now',
  share: 'Share or copy: {{label}}',
  leadAccess:
    'If your business uses Leads Access Manager, give DealDori access there. The leads that it missed then arrive.',
  problemCode: 'The service’s error code: {{code}}',
  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect {{account}}?',
    message: 'DealDori deletes its access. Leads and timelines stay as they are.',
    confirm: 'Yes, disconnect',
  },
  mailSync: {
    title: 'Mailbox sync',
    detail: 'Lets each member connect their own Gmail or Outlook.',
    off: {
      title: 'Switch off mailbox sync?',
      message: 'Every member’s mailbox is disconnected. Mail that is on a timeline stays there.',
      confirmLabel: 'Switch off',
    },
  },
  whatsAppForm: {
    introduction:
      'You need a Meta app with a WhatsApp number. Copy these from developers.facebook.com.',
    phoneNumberId: {
      label: 'Phone number ID',
      hint: 'Under WhatsApp, API Setup. Not the number itself.',
    },
    businessAccountId: { label: 'Business account ID', hint: 'Beside the phone number ID.' },
    accessToken: {
      label: 'Access token',
      hint: 'A system user’s permanent token, with both WhatsApp permissions.',
    },
    appSecret: { label: 'App secret', hint: 'Under App settings, Basic.' },
    pin: {
      label: 'Two-step PIN, for a new number',
      hint: 'Six digits, which register the number with Meta. Leave it blank if the number already sends.',
    },
    connect: 'Connect',
  },
  whatsAppHook: {
    title: 'Set up replies',
    detail: 'Enter DealDori’s webhook in your Meta app, once.',
    steps:
      'In your Meta app, open WhatsApp, Configuration and enter these two. Then subscribe to “messages” and “user_preferences”.',
    url: 'Callback URL',
    verifyToken: 'Verify token',
  },
  sheetsOffline: 'Google Sheets needs a connection. Excel and CSV work without one.',
  refusals: {
    revoked: 'Access was withdrawn or has expired. Reconnect to carry on.',
    restricted: 'The service has restricted this account. Put that right there, then reconnect.',
    rateLimited: 'The service asked us to slow down. It should work again in a few minutes.',
    unreachable: 'The service did not answer. It should work again in a few minutes.',
    refused: 'The service refused the last request. If that goes on, reconnect.',
    noKeys: 'This is not set up on your DealDori server. Whoever runs it can add the keys.',
    badKeys:
      'The service no longer accepts your DealDori server’s keys. Whoever runs the server must renew them.',
    notRegistered:
      'This number is not registered with Meta. Verify it in WhatsApp Manager, then connect it with its two-step PIN.',
    nameUnapproved: 'Meta has not approved this number’s display name. See WhatsApp Manager.',
    marketingOff:
      'This account has marketing templates switched off for the Cloud API. Switch them on at Meta.',
    maintenance: 'Meta is doing maintenance on this account. It carries on by itself afterwards.',
    needsPin:
      'This number is not registered with Meta yet. Enter its two-step PIN, or choose six digits if it has none.',
    wrongPin: 'That is not this number’s two-step PIN. You can change it in WhatsApp Manager.',
    mailSyncOff: 'An Admin must switch on mailbox sync first.',
    notConnected: 'This is no longer connected. Connect it again.',
    badCredentials: 'Meta did not accept these. Check the account ID, the token and the secret.',
    unknownNumber: 'That business account has no number with this phone number ID.',
  } satisfies Record<IntegrationRefusal, string>,
};
