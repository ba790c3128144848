import { urls } from '../dev/ports';
import { uniqueEmail } from '../dev/sample/people';
import { BY_HAND_URL } from '../dev/standIns/outside/settings';
import { test as base, expect } from './support/fixtures';
import { photograph } from './support/photograph';

const test = base.extend({
  /** The by-hand page, on an account of the test's own. */
  outside: async ({ context }, provide) => {
    const account = uniqueEmail();
    const page = await context.newPage();
    await page.goto(`${BY_HAND_URL}?account=${account}`);

    async function make(title, fields = {}) {
      const form = page.getByRole('form', { name: title });
      for (const [name, value] of Object.entries(fields)) {
        await form.getByLabel(name, { exact: true }).fill(value);
      }
      await form.getByRole('button').click();
      await expect(page.getByRole('status')).toHaveText(/Done|answered 200/);
    }
    await provide({ account, page, make });
  },

  /** The Admin, on the Integrations screen. */
  phone: async ({ phone, demo }, provide) => {
    await phone.signIn(demo.admin);
    await phone.openTab('Settings');
    await phone.tap('Integrations');
    await provide(phone);
  },
});

async function connectInBrowser(phone, service, account, choice) {
  const opening = phone.page.context().waitForEvent('page');
  await phone.tap(`Connect ${service}`);
  const browser = await opening;
  await browser.getByLabel('Account', { exact: true }).fill(account);
  await browser.getByRole('button', { name: 'Allow' }).click();
  await photograph(browser, `consent-${service}`);
  await browser.getByRole('button', { name: `Connect ${choice}` }).click();
  await expect(browser.getByRole('link', { name: 'Back to DealDori' })).toBeVisible();
  await photograph(browser, 'consent-done');
  await browser.close();
  await comeBack(phone);
}

/** Playwright keeps every page focused, so the preview has to be told. */
async function comeBack(phone) {
  await phone.page.evaluate(() => dispatchEvent(new Event('focus')));
}

async function openLeads(phone) {
  await phone.tap('Back');
  await phone.openTab('Leads');
}

test('an Admin connects a Page, and its ad lead appears', async ({ phone, outside }) => {
  await phone.text('WhatsApp Business').waitFor();
  await phone.photograph('integrations');
  await connectInBrowser(phone, 'Lead Ads', outside.account, 'Sahyadri Homes');
  await expect(phone.text('Sahyadri Homes')).toBeVisible();

  await outside.make('Fill in a lead ad', { name: 'Dev Malhotra' });
  await openLeads(phone);
  await expect(phone.text('Dev Malhotra').first()).toBeVisible();
});

test('an Admin connects WhatsApp, and a new sender becomes a lead', async ({ phone, outside }) => {
  await phone.tap('Connect WhatsApp Business');
  for (const label of ['Phone number ID', 'Business account ID', 'Access token', 'App secret']) {
    await phone.type(label, await outside.page.getByLabel(label).inputValue());
  }
  await phone.photograph('whatsapp-form');
  await phone.tap('Connect');
  await phone.tap(/^Set up replies/);
  await phone.photograph('whatsapp-hook');
  await outside.make('Set the WhatsApp webhook', {
    url: await phone.text(/whatsAppHook/).textContent(),
    verifyToken: await phone.text(/^[\da-f]{24}$/).textContent(),
  });
  await phone.tap('Close');
  await phone.photograph('integrations-connected');

  await outside.make('Write to the business', { name: 'Ira Gokhale' });
  await openLeads(phone);
  await expect(phone.text('Ira Gokhale').first()).toBeVisible();
});

test('a mailbox whose token is revoked asks to be reconnected', async ({ phone, outside }) => {
  await phone.tap(/^Mailbox sync/, 'switch');
  await connectInBrowser(phone, 'Gmail', outside.account, outside.account);
  await phone.tap(`Sync now: ${outside.account}`);
  await expect(phone.text(/^Last sync: Today/)).toBeVisible();

  await outside.make('Revoke every token');
  await phone.tap(`Sync now: ${outside.account}`);
  await expect(phone.text('Needs attention')).toBeVisible();
  await phone.photograph('integrations-revoked');
});

test('a service that the server has no keys for says so', async ({ phone }) => {
  const result = { available: [], isMailSyncOn: true, connections: [], whatsAppHook: null };
  await phone.page.route(`${urls.functions}/integrations`, route =>
    route.fulfill({ json: { result } }),
  );
  await comeBack(phone);

  await expect(phone.text(/not set up on your DealDori server/)).toHaveCount(4);
  await expect(phone.control('Connect Gmail')).toBeHidden();
});
