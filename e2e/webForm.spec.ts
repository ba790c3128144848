import { once } from 'node:events';
import { createServer } from 'node:http';
import { urls } from '../dev/ports';
import { createSampleForm, sendPuneTo } from '../dev/sample/demoIntake';
import { embedSnippet, startingSettings } from '../domain/webForm/webForm';
import { saveForm } from '../functions/src/webForm/forms';
import { test as base, expect } from './support/fixtures';
import { photograph } from './support/photograph';

const test = base.extend({
  /** Opens a page of the business's own website, on another origin than the form's. */
  openWebsite: async ({ context }, provide) => {
    const server = createServer().listen(0, 'localhost');
    await once(server, 'listening');
    await provide(async body => {
      server.on('request', (_, response) =>
        response.end(`<!doctype html><meta name="viewport" content="width=device-width">${body}`),
      );
      const page = await context.newPage();
      await page.goto(`http://localhost:${server.address().port}`);
      return page;
    });
    server.close();
  },
});

test('an enquiry on the embedded form appears on its Agent’s open screen', async ({
  phone,
  demo,
  openWebsite,
}) => {
  const [priya] = demo.agents;
  await sendPuneTo(demo.data, [priya]);
  await phone.signIn(priya);
  await phone.openTab('Leads');

  const saved = await saveForm(demo.data, startingSettings('en'));
  const website = await openWebsite(embedSnippet(urls.functions, saved));
  const form = website.frameLocator('iframe');
  await form.getByLabel('Name').fill('Ira Gokhale');
  await form.getByLabel('City').fill('Pune');
  await form.getByLabel('Phone').fill('70123');
  await form.getByRole('button', { name: 'Send enquiry' }).click();
  await expect(form.getByLabel('Phone')).toHaveAccessibleDescription(/Enter a phone number/);
  await photograph(website, 'web-form-embedded');
  await form.getByLabel('Phone').fill('70123 45678');
  await form.getByRole('button', { name: 'Send enquiry' }).click();

  await expect(form.getByText('Thank you')).toBeVisible();
  await expect(phone.text('Ira Gokhale').first()).toBeVisible();
});

test('a script on another site posts JSON and reads the answer', async ({ demo, openWebsite }) => {
  const address = await createSampleForm(demo.data);
  const website = await openWebsite('Our own form');

  const answer = await website.evaluate(async url => {
    const body = JSON.stringify({ name: 'Ira Gokhale', phone: '70123 45678' });
    const headers = { 'content-type': 'application/json' };
    return (await fetch(url, { method: 'POST', headers, body })).json();
  }, address);

  expect(answer).toEqual({ ok: true });
});

test('an Admin creates the form with the fields that they pick', async ({ phone, demo }) => {
  await phone.signIn(demo.admin);
  await phone.openTab('Settings');
  await phone.tap('Web form');
  await phone.photograph('web-form-none');
  await phone.tap('Create form');
  await phone.choose('Default source', 'Instagram');
  await phone.photograph('web-form-editor');
  await phone.tap('Budget', 'checkbox');
  await phone.tap('Save');

  await expect(phone.text('Name, Phone, Email, City, Budget, Message')).toBeVisible();
  await phone.photograph('web-form');
});
