import { addDemoAutomation } from '../dev/sample/demoAutomation';
import { uniqueEmail } from '../dev/sample/people';
import { mailTo } from '../dev/standIns/client';
import { happen, readAccount } from '../dev/standIns/outside/client';
import { DAY } from '../domain/time';
import { leadUpdate } from '../functions/src/core/workspaceData';
import { connectNumber } from '../functions/src/integrations/whatsapp/setup';
import { sequencesIn } from '../functions/src/sequences/collections';
import { enrolForMember } from '../functions/src/sequences/enrol';
import { sendDueSteps } from '../functions/src/sequences/sendDueSteps';
import { triggersIn } from '../functions/src/triggers/collections';
import { webhooksIn } from '../functions/src/webhooks/collections';
import { expect, test } from './support/fixtures';
import { photograph } from './support/photograph';

async function openLead(phone, name) {
  await phone.openTab('Leads');
  await phone.page.getByPlaceholder(/^Search/).fill(name);
  await phone.tap(new RegExp(`^${name}`));
}

/** Gives a lead in Contact a name and an email that no other has. */
async function singleOutLead({ data, leads }) {
  const own = { name: 'Nandini Kamath', email: uniqueEmail('nandini') };
  await data.leads.doc(leads.find(lead => lead.stageId === 'contact').id).update(leadUpdate(own));
  return own;
}

test('a lead gets the first mail of a new sequence, and unsubscribes', async ({
  phone,
  demo,
  services,
  context,
}) => {
  const lead = await singleOutLead(demo);
  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
  await phone.tap('Sequences');
  await phone.tap('Add sequence');
  await phone.type('Sequence name', 'Site visit');
  await phone.type('Subject', 'A visit this weekend?');
  await phone.type('Message', 'Hello ');
  await phone.tap('Insert First name in Message');
  await phone.text('Hello Meera').scrollIntoViewIfNeeded();
  await phone.photograph('sequence-form');
  await phone.tap('Save');
  await phone.text('1 step').waitFor();
  await phone.photograph('sequences');
  await phone.tap('Back');

  await openLead(phone, lead.name);
  await phone.tap('Details', 'tab');
  await phone.tap('Enrol');
  await phone.photograph('enrol');
  await phone.tap(/^Site visit/);
  await phone.text('Running').waitFor();
  await phone.control('Record opt-out').scrollIntoViewIfNeeded();
  await phone.photograph('lead-sequences');
  await sendDueSteps(services, Date.now());
  await expect(phone.text('Finished')).toBeVisible();

  const [mail] = await mailTo(lead.email);
  const browser = await context.newPage();
  await browser.goto(/http\S+/.exec(mail.text)[0]);
  await photograph(browser, 'unsubscribe');
  await browser.getByRole('button', { name: 'Unsubscribe' }).tap();
  await expect(browser.getByRole('heading')).toHaveText('You are unsubscribed');
  await browser.close();

  await expect(phone.text('Opted out of automatic messages')).toBeVisible();
  await phone.photograph('lead-opted-out');
});

test('a move to Won calls a webhook, and its log shows the delivery', async ({
  phone,
  demo,
  services,
}) => {
  const lead = await singleOutLead(demo);
  await addDemoAutomation(services, demo.data);
  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
  await phone.tap('Webhooks');
  await phone.tap('Add webhook');
  await phone.type('Webhook name', 'Accounts');
  await phone.type('Address', 'https://hooks.example.com/accounts');
  await phone.photograph('webhook-form');
  await phone.tap('Save');
  await phone.text('hooks.example.com').waitFor();
  await phone.tap('Back');

  await phone.tap('Stage triggers');
  await phone.tap('Add trigger');
  await phone.choose('When a lead reaches', 'Won');
  await phone.photograph('trigger-form');
  await phone.choose('Then', 'Call a webhook');
  await phone.choose('Webhook', 'Accounts');
  await phone.tap('Save');
  await phone.text('Negotiation').waitFor();
  await phone.photograph('triggers');
  await phone.tap('Back');

  await openLead(phone, lead.name);
  await phone.tap('Stage: Contact. Move');
  await phone.tap('Won', 'radio');
  await phone.tap('Back');
  await phone.openTab('Settings');
  await phone.tap('Webhooks');
  await phone.tap(/^Accounts/);

  await expect(phone.text(lead.name)).toBeVisible();
  await expect(phone.text('Delivered')).toBeVisible();
  await phone.photograph('webhook');
});

/** A lead in three sequences: one has a gap, one is a draft, and Meta refuses the third. */
async function runTroubledSequences(services, demo) {
  const { data, admin } = demo;
  const caller = { data, member: admin };
  const lead = await singleOutLead(demo);
  const { docs } = await data.leads.where('email', '==', lead.email).get();
  await docs[0].ref.update(leadUpdate({ address: null, status: 'warm' }));

  const account = uniqueEmail();
  const { meta, accessToken } = await readAccount(account);
  await connectNumber(services, caller, { ...meta, accessToken, pin: '' });
  await happen(account, 'metaError', { code: 131037 });

  const template = { name: 'welcome', language: 'en', header: '', body: 'Hello', variables: [] };
  const steps = {
    Brochure: { channel: 'email', subject: 'Our brochure', body: 'It is on its way to {address}.' },
    Diwali: { channel: 'whatsapp', body: 'Happy Diwali', template: null },
    Greeting: { channel: 'whatsapp', body: '', template },
  };
  for (const [name, step] of Object.entries(steps)) {
    await sequencesIn(data)
      .doc(name)
      .set({ name, steps: [{ ...step, id: 'one', delayDays: 0 }] });
    await enrolForMember(services, caller, { sequenceId: name, leadIds: [docs[0].id] });
  }
  await sendDueSteps(services, Date.now());
  return lead;
}

async function addFailingWebhook({ data }) {
  const url = 'https://hooks.example.com/accounts';
  const webhook = { name: 'Accounts', url, onNewLead: false, enabled: true };
  await webhooksIn(data)
    .doc('accounts')
    .set({ ...webhook, unsentExpiresAt: Date.now() + DAY });
  await triggersIn(data)
    .doc('won')
    .set({ onStageId: 'won', action: 'webhook', params: { webhookId: 'accounts' } });
}

test('an Admin sees what needs mending, and resumes a failed sequence', async ({
  phone,
  demo,
  services,
}) => {
  const lead = await runTroubledSequences(services, demo);
  await addFailingWebhook(demo);
  await phone.signIn(demo.admin);
  await openLead(phone, lead.name);
  await phone.tap('Details', 'tab');
  await phone.control('Resume Brochure').scrollIntoViewIfNeeded();
  await phone.photograph('lead-sequences-troubled');
  await phone.tap('Back');

  await phone.openTab('Settings');
  await phone.tap('Integrations');
  await expect(phone.text(/has not approved this number’s display name/)).toBeVisible();
  await phone.photograph('integrations-troubled');
  await phone.tap('Back');

  await phone.tap('Webhooks');
  await phone.tap(/Needs attention/);
  await phone.photograph('webhook-unsent');
  await phone.tap('Edit webhook');
  await phone.tap(/^Switched on/, 'switch');
  await phone.photograph('webhook-warning');
  await phone.tap('Save');
  await phone.text(/^This webhook is switched off/).waitFor();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Stage triggers');
  await expect(phone.text('Not working')).toBeVisible();
  await phone.photograph('triggers-troubled');
  await phone.tap('Back');

  await phone.switchToHindi();
  await phone.tap('सीक्वेंस');
  await expect(phone.text('स्टेप 1 को टेम्पलेट चाहिए')).toBeVisible();
  await phone.photograph('sequences-troubled-hindi');
  await phone.tap(/^भेजने का समय/);
  await phone.photograph('sending-hours-hindi');
  await phone.tap('बंद करें');
  await phone.tap(/^Brochure \d/);
  await phone.type('संदेश', 'It is on its way to {address|you}.');
  await phone.tap('सेव करें');
  await phone.tap('Brochure आगे चलाएँ');
  await phone.tap('1 लीड के लिए चलाएँ');
  await expect(phone.text(/लीड के लिए विफल/)).toBeHidden();

  await sendDueSteps(services, Date.now());
  expect((await mailTo(lead.email))[0].text).toContain('It is on its way to you.');
});
