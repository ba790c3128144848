import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { createSampleForm } from '../dev/sample/demoIntake';
import { createSampleWorkspace } from '../dev/sample/people';
import { writeRecords } from '../dev/sample/writeRecords';
import { BLANK_FIELDS } from '../domain/leadFields/schema';
import { newLead } from '../domain/leads/lifecycle';
import { STARTING_STAGES } from '../domain/model/workspace';
import { readAll } from '../functions/src/core/records';
import { test as base, expect } from './support/fixtures';

const KIRAN = { name: 'Kiran Rao', phone: '+919876543210', city: 'Pune' };

const yearly = (id, label, daysBefore) => ({
  id,
  label,
  type: 'date',
  choices: [],
  reminder: { daysBefore, repeatsYearly: true },
  removed: false,
});

/** A date of some years ago that comes round in this many days. */
const dueIn = days => dayjs().add(days, 'day').subtract(4, 'year').format('YYYY-MM-DD');

const test = base.extend({
  /** An insurance adviser who works alone. */
  adviser: async ({ services }, provide) => {
    const founder = { displayName: 'Asha Deshpande' };
    const { data, admin } = await createSampleWorkspace(services, 'Asha Insurance', founder);
    const customFields = [yearly('renewal', 'Renewal', 30), yearly('birthday', 'Birthday', 1)];
    await data.workspace.update({ customFields });

    async function addDeal(stageId, values) {
      const lead = newLead({
        id: randomUUID(),
        fields: { ...BLANK_FIELDS, ...values },
        ownerId: admin.id,
        stage: STARTING_STAGES.find(stage => stage.id === stageId),
        origin: 'hand',
        at: Date.now(),
      });
      await writeRecords(data.leads, [lead]);
      return lead;
    }
    const dealsAfter = first => readAll(data.leads.where('personId', '==', first.id));
    await provide({ ...admin, data, addDeal, dealsAfter });
  },
});

test('a second policy is sold offline, and both wins count', async ({
  phone,
  adviser,
  context,
}) => {
  const first = await adviser.addDeal('won', {
    ...KIRAN,
    dealName: 'Term plan',
    dealValue: 24_000,
  });
  await adviser.addDeal('demo', { ...KIRAN, name: 'Meera Rao', dealName: 'Health cover' });
  await phone.signIn(adviser);
  await phone.openTab('Leads');
  await phone.type('Search leads', 'term plan');
  await expect(phone.text('Deal name: Term plan')).toBeVisible();
  await phone.tap(/^Kiran Rao/);
  await context.setOffline(true);

  await phone.tap('New deal');
  await phone.type('Deal name', 'Child plan');
  await phone.type('Deal value', '36000');
  await phone.choose('Stage', 'Won');
  await phone.photograph('new-deal');
  await phone.tap('Save');

  await expect(phone.text('2 won in all · ₹60,000')).toBeVisible();
  await phone.photograph('other-deals');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.openTab('Home');
  await expect(phone.control(/^Won this month: 2/)).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => adviser.dealsAfter(first))
    .toMatchObject([{ ...KIRAN, dealName: 'Child plan', wonById: adviser.id }]);
});

test('a renewal comes up, and becomes a deal', async ({ phone, adviser }) => {
  const policy = await adviser.addDeal('won', {
    ...KIRAN,
    dealName: 'Motor policy',
    dealValue: 18_500,
    custom: { renewal: dueIn(12) },
  });
  for (const [name, custom] of [
    ['Lakshmi Venkataraman Subramaniam', { birthday: dueIn(0) }],
    ['Imran Khan', { renewal: dueIn(20) }],
    ['Farah Gill', { renewal: dueIn(25) }],
    ['Dinesh Jain', { renewal: dueIn(28) }],
  ]) {
    await adviser.addDeal('won', { name, phone: '+919988776655', custom });
  }
  await phone.signIn(adviser);
  await phone.control('View all 5').scrollIntoViewIfNeeded();
  await phone.photograph('coming-up');

  await phone.tap('New deal: Kiran Rao');
  await phone.type('Deal name', 'Motor renewal');
  await phone.tap('Save');
  await expect(phone.text('Motor policy')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('View all 4');
  await expect(phone.text('4 dates')).toBeVisible();
  await expect(phone.text('Kiran Rao')).toBeHidden();
  await phone.photograph('coming-up-all');
  await expect
    .poll(() => adviser.dealsAfter(policy))
    .toMatchObject([{ dealName: 'Motor renewal', stageId: 'contact' }]);
});

test('a lost client returns by the web form', async ({ phone, adviser, context }) => {
  const lost = await adviser.addDeal('lost', { ...KIRAN, dealName: 'Term plan' });
  await phone.signIn(adviser);

  const form = await context.newPage();
  await form.goto(await createSampleForm(adviser.data));
  await form.getByLabel('Name').fill('Kiran Rao');
  await form.getByLabel('Phone').fill('98765 43210');
  await form.getByLabel('Email').fill('kiran@example.com');
  await form.getByRole('button', { name: 'Send enquiry' }).click();
  await expect(form.getByText('Thank you')).toBeVisible();
  await form.close();

  await expect(phone.text(/^Waiting for an answer/)).toBeVisible();
  await phone.tap(/^Kiran Rao/);
  await expect(phone.text('Term plan')).toBeVisible();
  await phone.photograph('returning-client');
  await phone.tap('Add to lead');

  await expect
    .poll(() => adviser.dealsAfter(lost))
    .toMatchObject([{ stageId: 'contact', email: 'kiran@example.com' }]);
});
