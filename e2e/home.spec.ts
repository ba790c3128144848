import { expect, test } from './support/fixtures';

test('an Admin signs in and sees the whole workspace on Home', async ({ phone, demo }) => {
  await phone.signIn(demo.admin);

  await expect(phone.control('Total leads: 200')).toBeVisible();
  await phone.photograph('home');
});

test('carrying one Agent’s leads names that scope beside the figures', async ({ phone, demo }) => {
  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
  await phone.photograph('settings');
  await phone.tap('Leads on this phone');
  await phone.tap('Everyone', 'checkbox');
  await phone.tap(/Priya Nair/, 'checkbox');
  await phone.photograph('carried-leads');
  await phone.tap('Carry these leads');
  await phone.openTab('Home');

  const hers = demo.leads.filter(lead => lead.ownerId === demo.agents[0].id);
  await expect(phone.text('Only the leads of Priya Nair')).toBeVisible();
  await expect(phone.control(`Total leads: ${hers.length}`)).toBeVisible();
});

test('signing out asks first, then returns to Sign in', async ({ phone, demo }) => {
  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
  await phone.tap('Sign out');
  await phone.photograph('sign-out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(phone.control('Sign in')).toBeVisible();
});
