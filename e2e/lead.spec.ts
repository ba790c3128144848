import { expect, test } from './support/fixtures';

async function openALead(phone, demo, member) {
  const lead = demo.leads.find(
    each => each.ownerId === member.id && each.phone && each.stageId === 'demo',
  );
  await phone.openTab('Leads');
  await phone.type(/^Search/, lead.phone);
  await phone.text(lead.name).last().tap();
  return lead;
}

test('an Agent calls a lead, logs the outcome and sets the next date', async ({ phone, demo }) => {
  await phone.signIn(demo.agents[0]);
  await openALead(phone, demo, demo.agents[0]);
  await phone.tap('Call');
  await phone.photograph('log-this');
  await phone.tap('Log it');
  await phone.tap('Call back');
  await phone.photograph('call-logged');
  await phone.tap('Add details');
  await phone.type('Note', 'Wants to see the show flat on Sunday');
  await phone.type('Duration in minutes', '6');
  await phone.photograph('call-details');
  await phone.tap('In 3 days');

  await expect(phone.text('Call · Call back · 6 min')).toBeVisible();
  await expect(phone.control(/^Next follow-up.*10:00 am$/)).toBeVisible();
  await phone.photograph('lead');
  await phone.openTab('Details');
  await expect(phone.text('Last contact')).toBeVisible();
  await phone.photograph('lead-details');
});

test('an Admin writes a quick message and sends it to a lead', async ({ phone, demo }) => {
  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
  await phone.tap('Quick messages');
  await phone.tap('Add message');
  await phone.type('Message name', 'Sunday visit');
  await phone.type('Message', 'Namaste {name}, shall we meet at the site on Sunday?');
  await phone.photograph('quick-message-form');
  await phone.tap('Save');
  await phone.text('Sunday visit').waitFor();
  await phone.photograph('quick-messages');
  await phone.tap('Back');

  const lead = await openALead(phone, demo, demo.agents[0]);
  await phone.tap('WhatsApp');
  await phone.photograph('quick-message-sheet');
  await phone.tap(/^Sunday visit/);
  await phone.tap('Log it');
  await phone.tap('Done');

  await expect(
    phone.text(`Namaste ${lead.name}, shall we meet at the site on Sunday?`),
  ).toBeVisible();
});

test('offline, three taps deal with a due lead and bring the next', async ({
  phone,
  demo,
  context,
}) => {
  await phone.signIn(demo.admin);
  await phone.tap('Work through today');
  await phone.photograph('work-through');
  await context.setOffline(true);
  await phone.tap('Call');
  await phone.tap('No answer');
  await phone.photograph('work-through-outcome');
  await phone.tap('Tomorrow');

  await expect(phone.text(/^Lead 2 of/)).toBeVisible();
  await expect(phone.control('Offline · 2 changes waiting')).toBeVisible();
});
