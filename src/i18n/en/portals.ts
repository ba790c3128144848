import { PORTAL_NAMES, type PortalKind, type PostFault } from '../../../domain/portals/address';
import type { PortalRefusal } from '../../../domain/portals/calls';

export const portals = {
  card: {
    title: 'Lead portals and Zapier',
    in: {
      title: 'Get leads from portals',
      detail: 'IndiaMART, JustDial, Google Ads, 99acres, Zapier and others.',
    },
    out: { title: 'Send leads to Zapier', detail: 'Add a Catch Hook address as a webhook.' },
  },
  title: 'Lead portals',
  subtitle: 'Each sends its leads to an address of its own',
  empty: {
    title: 'No portals yet',
    message:
      'Give a portal its address, and each enquiry arrives here at once, assigned and with an alert.',
  },
  add: 'Add a portal',
  kinds: {
    ...PORTAL_NAMES,
    managed: '99acres, MagicBricks or another',
    zapier: 'Zapier or your own software',
  } satisfies Record<PortalKind, string>,
  form: {
    edit: 'Edit portal',
    kind: 'Portal',
    name: 'Name',
    nameHint: 'Such as “99acres Pune”.',
    source: 'Source of its leads',
    sourceHint: 'Assignment rules and Reports go by this.',
    create: 'Make its address',
  },
  menu: 'More for {{name}}',
  lastLead: 'Last lead: {{when}}',
  noLead: 'No lead has come yet',
  facts: 'Source: {{source}} · Address ends in {{keyEnd}}',
  lastRefusal: 'Last refusal: {{when}}. {{reason}}',
  faults: {
    badFields: 'It had no valid phone or email.',
    tooLarge: 'It was too large.',
    wrongType: 'It was neither JSON nor a form.',
    flood: 'Too many leads came in ten minutes.',
  } satisfies Record<PostFault, string>,
  howTo: 'How to connect',
  connect: 'Connect {{name}}',
  shownOnce:
    'Copy or forward this address now. It cannot be shown again, and anyone who has it can add leads.',
  notShown:
    'The address was shown only once. If it is lost, choose “Replace address” in the portal’s menu.',
  url: 'Address',
  forward: 'Forward address and steps',
  forwarded:
    'Please send the {{name}} leads of {{business}} to our CRM, at this address:\n{{url}}\n\n{{steps}}',
  steps: {
    indiaMart:
      '1. Sign in to IndiaMART as the seller, and open Lead Manager.\n2. Choose Import/Export Leads, then Push API, then Other.\n3. Paste the address, and save.',
    justDial:
      '1. Give the address to the JustDial account manager.\n2. They set JustDial to push each lead to it, by GET or by POST, with its usual fields.\n3. They send a test lead. The answer is RECEIVED.',
    googleAds:
      '1. In Google Ads, edit the lead form and open its webhook settings.\n2. Paste the address as the webhook URL. As the key, type any word.\n3. Send test data, and save.',
    managed:
      '1. Give the address to the portal’s account manager.\n2. They set the portal to POST each lead to it, as JSON or a form, with name, mobile, email, city, project, budget, remark and lead_id. Other fields are kept too.\n3. They send a test lead. Status 200 means that it has arrived.',
    zapier:
      '1. In the Zap, add the action Webhooks by Zapier, with the event POST.\n2. Paste the address as its URL.\n3. Under Data, add name, and phone or email. Other fields are kept too.',
  } satisfies Record<PortalKind, string>,
  replace: {
    action: 'Replace address',
    title: 'Replace the address of {{name}}?',
    message:
      'The present one stops working at once. No leads come until the portal has the new one.',
  },
  remove: {
    action: 'Delete portal',
    title: 'Delete {{name}}?',
    message: 'Its address stops working at once. The leads that it brought stay.',
  },
  refusals: {
    addressGone: 'This portal has been deleted.',
    tooManyAddresses: 'A workspace can have {{max}} portals. Delete one first.',
  } satisfies Record<PortalRefusal, string>,
};
