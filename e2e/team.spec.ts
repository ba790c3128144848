import { createSampleWorkspace, uniqueEmail } from '../dev/sample/people';
import { mailTo } from '../dev/standIns/client';
import { expect, test } from './support/fixtures';
import { Handset } from './support/Handset';

test('an Agent is invited, joins, is given a lead and a task, and is deactivated', async ({
  phone: asha,
  browser,
  services,
}) => {
  test.slow();
  const { admin } = await createSampleWorkspace(services, 'Sahyadri Realty', {
    displayName: 'Asha Deshpande',
  });
  const email = uniqueEmail('neha');
  const neha = new Handset(await browser.newPage());

  await test.step('the Admin invites her', async () => {
    await asha.signIn(admin);
    await asha.openTab('Settings');
    await asha.tap('Members');
    await asha.tap('Invite people');
    await asha.type('Email addresses', email);
    await asha.tap('Send invites');
    await expect(asha.control(new RegExp(email))).toBeVisible();
    await asha.photograph('members');
    await asha.tap('Back');
  });

  await test.step('she proves her address with a code, and joins', async () => {
    await neha.page.goto('/');
    await neha.type('Email', email);
    await neha.photograph('sign-in');
    await neha.tap('Email me a code');
    await neha.tap('Send code');
    await expect(neha.text('Check your email')).toBeVisible();
    const [code] = (await mailTo(email)).at(-1).subject.match(/\d{6}/);
    await neha.type('Six-digit code', code);
    await neha.tap('Continue');
    await neha.type('Your name', 'Neha Joshi');
    await neha.photograph('invitation');
    await neha.tap('Join');
    await expect(neha.control('Total leads: 0')).toBeVisible();
  });

  await test.step('the Admin gives her a lead', async () => {
    await asha.openTab('Home');
    await asha.tap('Add lead');
    await asha.type('Name', 'Kiran Rao');
    await asha.choose('Owner', /Neha Joshi/);
    await asha.tap('Save');
    await asha.text('Timeline').waitFor();
    await asha.tap('Back');
    await expect(neha.control('Total leads: 1')).toBeVisible();
  });

  await test.step('the Admin gives her a task', async () => {
    await asha.openTab('Tasks');
    await asha.tap('Add task');
    await asha.type('Task', 'Send the brochure');
    await asha.choose('Assign to', /Neha Joshi/);
    await asha.tap('Save');
    await neha.openTab('Tasks');
    await expect(neha.control('Send the brochure', 'checkbox')).toBeVisible();
  });

  await test.step('the Admin deactivates her', async () => {
    await asha.openTab('Settings');
    await asha.tap('Members');
    await asha.tap(/Neha Joshi/);
    await asha.tap(/^Deactivate/);
    await expect(asha.text('1 open task')).toBeVisible();
    await asha.photograph('handover');
    await asha.tap('Deactivate and hand over');
    await expect(asha.text('Former members')).toBeVisible();
    await asha.tap('Back');
  });

  await test.step('she is out of the workspace, and the Admin has her work', async () => {
    await expect(neha.text('Create your workspace')).toBeVisible();
    await expect(neha.text(/^An Admin removed you from Sahyadri Realty/)).toBeVisible();
    await neha.photograph('welcome');
    await asha.openTab('Tasks');
    await expect(asha.control('Send the brochure', 'checkbox')).toBeVisible();
    await asha.tap(/^Notifications/);
    await expect(asha.control(/1 lead assigned to you/)).toBeVisible();
  });

  await neha.page.close();
});
