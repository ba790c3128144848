import { expect, test } from './support/fixtures';

const OFFER = {
  id: 'offer',
  name: 'Diwali offer',
  channel: 'whatsapp',
  subject: null,
  body: 'Happy Diwali, {firstName}! We have festive prices on homes in {city|your area} until Sunday.',
};

test.use({ viewport: { width: 360, height: 780 } });

test('an Agent’s day opens above the fold, and goes on in rounds of calls and messages', async ({
  phone,
  demo,
}) => {
  await demo.data.workspace.update({ quickMessages: [OFFER] });
  await phone.signIn(demo.agents[0]);
  await expect(phone.page.getByTestId('lead-name').first()).toBeInViewport({ ratio: 1 });
  await phone.photograph('home-agent');

  await phone.tap('Work through today');
  await phone.photograph('round');
  for (const name of ['Call', 'Interested', 'Tomorrow']) await phone.tap(name);
  await expect(phone.text(/^Lead 2 of/)).toBeVisible();
  await phone.tap('Back');

  await phone.openTab('Leads');
  await phone.tap('Filter by Status');
  await phone.tap('Warm', 'checkbox');
  for (const name of ['Done', 'Save filter', 'Save']) await phone.tap(name);
  await phone.photograph('leads-saved');
  await phone.tap('More');
  await phone.tap(/^Send a message to each/);
  await phone.photograph('round-choose');
  await phone.tap(/^Diwali offer/);
  await phone.tap('Open WhatsApp');
  await phone.tap('Sent, open next');
  await expect(phone.text(/^Logged as sent to/)).toBeVisible();
  await phone.photograph('round-message');
  await phone.tap('Back');

  await phone.switchToHindi();
  await phone.openTab('लीड');
  await phone.photograph('leads-hindi');
  await phone.openTab('होम');
  await phone.photograph('home-hindi');
  await phone.tap(/^भेजना जारी रखें/);
  await expect(phone.text(/में से लीड 2$/)).toBeVisible();
  await phone.photograph('round-message-hindi');
});
