import { uniqueEmail } from '../dev/sample/people';
import { expect, test } from './support/fixtures';
import { centreOf, touchDown } from './support/touch';

const SHEET = `Name,Mobile,City,Budget
Kiran Rao,98765 00101,Pune,"4,50,000"
Meera Iyer,98765 00102,Thane,"50,000"
`;

test('a newcomer signs up, imports a sheet, logs a call, wins the deal and sees Home change', async ({
  phone,
  page,
  context,
}) => {
  await test.step('signs up and creates a workspace', async () => {
    await phone.tap('Create an account');
    await phone.type('Email', uniqueEmail('nisha'));
    await phone.type('Password', 'first-deal-2027');
    await phone.tap('Sign up');
    await phone.type('Your name', 'Nisha Bhat');
    await phone.type('Workspace name', 'Bhat Insurance');
    await phone.tap('Insurance');
    await phone.photograph('create-workspace');
    await phone.tap('Create workspace');
    await expect(phone.text('No follow-ups today')).toBeVisible();
    await phone.photograph('home-empty');
  });

  await test.step('imports a CSV', async () => {
    await phone.tap('Import a spreadsheet');
    const chooser = page.waitForEvent('filechooser');
    await phone.tap('Choose a file');
    await (
      await chooser
    ).setFiles({ name: 'leads.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
    await phone.tap('Preview');
    await phone.tap('Import');
    await phone.tap('View leads');
    await expect(phone.text('2 leads')).toBeVisible();
  });

  await test.step('loses the signal, finds a lead and logs a call', async () => {
    await context.setOffline(true);
    await phone.type('Search leads', '098765 00101');
    await expect(phone.text('1 lead')).toBeVisible();
    await phone.text('Kiran Rao').tap();
    await phone.tap('Log call');
    await phone.tap('Interested');
    await phone.tap('Close');
    await expect(phone.text('Call · Interested')).toBeVisible();
    await phone.photograph('lead-offline');
    await phone.tap('Back');
  });

  await test.step('drags the lead to Won', async () => {
    await phone.openTab('Pipeline');
    const finger = await touchDown(
      page,
      await centreOf(page.getByTestId('column-prospect').getByText('Kiran Rao')),
    );
    await page.getByTestId('lifted-card').waitFor();
    // Scrolling at the edge has its own journey. Stopping it on one column would be a race.
    const won = page.getByTestId('column-won');
    await won.scrollIntoViewIfNeeded();
    await finger.slideTo(await centreOf(won));
    await finger.lift();
    await expect(page.getByLabel('Policy issued: 1 lead')).toBeVisible();
  });

  await test.step('sees Home change', async () => {
    await phone.openTab('Home');
    await expect(phone.control('Won this month: 1')).toBeVisible();
    await expect(phone.control('Pipeline value: ₹50,000')).toBeVisible();
  });

  await test.step('gets the signal back, and the work is sent', async () => {
    await phone.tap('Offline · 3 changes waiting');
    await phone.photograph('sync');
    await context.setOffline(false);
    await expect(phone.text('Up to date')).toBeVisible();
    await page.reload();
    await expect(phone.control('Won this month: 1')).toBeVisible();
  });
});
