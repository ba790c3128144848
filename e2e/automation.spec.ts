import { addDemoAutomation } from '../dev/sample/demoAutomation';
import { uniqueEmail } from '../dev/sample/people';
import { mailTo } from '../dev/standIns/client';
import { leadUpdate } from '../functions/src/core/workspaceData';
import { sendDueSteps } from '../functions/src/sequences/sendDueSteps';
import { expect, test } from './support/fixtures';
import { photograph } from './support/photograph';

async function openLead(phone, name) {
  await phone.openTab('Leads');
  await phone.page.getByPlaceholder(/^Search/).fill(name);
  await phone.tap(new RegExp(name));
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
