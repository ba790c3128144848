import { leadUpdate } from '../functions/src/core/workspaceData';
import { expect, test } from './support/fixtures';

async function openALead(phone, demo, member) {
  const lead = demo.leads.find(
    each =>
      each.ownerId === member.id && each.phone && !each.secondPhone && each.stageId === 'demo',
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
  await expect(phone.text('Log this activity?')).toBeInViewport();
  await phone.photograph('log-this');
  await phone.tap('No answer');
  await phone.photograph('call-logged');
  await phone.tap('Call back');
  await phone.type('Remark', 'Wants to see the show flat on Sunday');
  await phone.type('Minutes', '6');
  await phone.tap('In 3 days');

  await expect(phone.text('Call · Call back · 6 min')).toBeVisible();
  await expect(phone.control(/^Next follow-up.*10:00 am$/)).toBeVisible();
  await phone.photograph('lead');

  await phone.tap('Edit: Call · Call back · 6 min');
  await phone.type('Minutes', '8');
  await phone.photograph('edit-entry');
  await phone.tap('Save');
  await expect(phone.text('Call · Call back · 8 min')).toBeVisible();

  await phone.tap('Add note');
  await phone.control('Note', 'textbox').pressSequentially('Needs a discount @ma');
  await phone.photograph('note-mention');
  await phone.tap('Manoj Verma');
  await phone.tap('Save note');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.text('Needs a discount @Manoj Verma')).toBeVisible();

  await phone.openTab('Details');
  await phone.text('Last contact').scrollIntoViewIfNeeded();
  await phone.photograph('lead-details');
});

test('in Hindi, an Agent books a visit, and ticking it asks how it went', async ({
  phone,
  demo,
}) => {
  await phone.signIn(demo.agents[0]);
  const lead = await openALead(phone, demo, demo.agents[0]);
  await phone.tap('Back');
  await phone.switchToHindi();
  await phone.openTab('लीड');
  await phone.text(lead.name).last().tap();

  for (const name of ['विज़िट तय करें', 'कल', '3:00 pm']) await phone.tap(name);
  await phone.type('जगह', 'Palm Grove, Baner');
  await phone.photograph('book-visit-hindi');
  await phone.tap('तय करें');
  await phone.photograph('lead-hindi');
  await phone.openTab('काम');
  await phone.tap('विज़िट', 'checkbox');
  await phone.tap('रुचि नहीं');
  await phone.photograph('visit-outcome-hindi');
  await phone.tap('हो गया');

  await phone.openTab('टाइमलाइन');
  await expect(phone.text('विज़िट · Palm Grove, Baner')).toBeVisible();
});

test('an Admin writes a quick message and sends it to a lead', async ({ phone, demo }) => {
  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
  await phone.tap('Quick messages');
  await phone.tap('Add message');
  await phone.type('Message name', 'Sunday visit');
  await phone.type('Message', 'Namaste {name}, shall we meet at {address} on Sunday?');
  await phone.photograph('quick-message-form');
  await phone.tap('Save');
  await phone.text('Sunday visit').waitFor();
  await phone.photograph('quick-messages');
  await phone.tap('Back');

  const lead = await openALead(phone, demo, demo.agents[0]);
  await demo.data.leads.doc(lead.id).update(leadUpdate({ address: null }));
  await phone.tap('WhatsApp');
  await phone.photograph('quick-message-sheet');
  await phone.tap(/^Sunday visit.*Missing: Address/);
  await phone.type('Address', 'the site');
  await phone.photograph('quick-message-gap');
  await phone.tap('Open WhatsApp');
  await phone.tap('Log it');

  await expect(phone.page.getByRole('dialog')).toBeHidden();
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
  await phone.tap(/^Work through today/);
  await phone.photograph('work-through');
  await context.setOffline(true);
  await phone.tap('Call');
  await phone.tap('No answer');
  await phone.photograph('work-through-outcome');
  await phone.tap('Tomorrow');

  await expect(phone.text(/^Lead 2 of/)).toBeVisible();
  await expect(phone.control('Offline · 2 changes waiting')).toBeVisible();
});
