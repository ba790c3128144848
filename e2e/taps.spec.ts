import { writeRecords } from '../dev/sample/writeRecords';
import { createSampleWorkspace } from '../dev/sample/people';
import { BLANK_FIELDS } from '../domain/leadFields/schema';
import { newLead } from '../domain/leads/lifecycle';
import { STARTING_STAGES } from '../domain/model/workspace';
import { DAY } from '../domain/time';
import { readAll } from '../functions/src/core/records';
import { expect, test } from './support/fixtures';

// Each job of a member's day, done by touch. The page counts the touches; typing and other apps are left out.

test.use({
  viewport: { width: 360, height: 780 },
  permissions: ['clipboard-read', 'clipboard-write'],
});

const DIWALI = {
  id: 'diwali',
  name: 'Diwali',
  channel: 'whatsapp',
  subject: null,
  body: 'Happy Diwali, {firstName}',
};
const KIRAN = { name: 'Kiran Rao', phone: '+919876543210' };

let data;

/** Signs in to a workspace with these leads, and opens Leads. */
async function openLeads({ phone, services }, entries) {
  const workspace = await createSampleWorkspace(services, 'Sahyadri Realty', {
    displayName: 'Asha Deshpande',
  });
  data = workspace.data;
  await data.workspace.update({ quickMessages: [DIWALI] });
  const common = {
    ownerId: workspace.admin.id,
    stage: STARTING_STAGES[0],
    origin: 'hand',
    at: Date.now() - DAY,
  };
  await writeRecords(
    data.leads,
    entries.map((fields, index) =>
      newLead({ ...common, id: `lead-${index}`, fields: { ...BLANK_FIELDS, ...fields } }),
    ),
  );
  await phone.signIn(workspace.admin);
  await phone.openTab('Leads');
}

async function tapsOf({ page }, job) {
  const touches = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    addEventListener('touchstart', () => seen.count++, { capture: true });
    return seen;
  });
  await job();
  const { count } = await touches.jsonValue();
  console.log(`${test.info().title}: ${count}`);
  return count;
}

const stored = collection => expect.poll(() => readAll(data[collection]));

function tomorrowAt(time) {
  const day = new Date(Date.now() + DAY).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
  return Date.parse(`${day}T${time}+05:30`);
}

test('a call from a list, its outcome and the next date take 3 taps', async ({
  phone,
  services,
}) => {
  await openLeads({ phone, services }, [KIRAN]);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Call Kiran Rao');
    await phone.tap('Interested');
    await phone.tap('Tomorrow');
    await expect(phone.control(/^Kiran Rao.*Tomorrow, 10:00 am/)).toBeVisible();
  });

  expect(taps).toBeLessThanOrEqual(3);
  await stored('activities').toMatchObject([{ type: 'call', outcome: 'interested' }]);
  await stored('leads').toMatchObject([{ nextFollowUpAt: tomorrowAt('10:00') }]);
});

test('the same with a remark takes 4', async ({ phone, services }) => {
  await openLeads({ phone, services }, [KIRAN]);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Call Kiran Rao');
    await phone.tap('Call back');
    await phone.tap('Remark', 'textbox');
    await phone.page.keyboard.insertText('Wants a corner flat');
    await phone.tap('Tomorrow');
    await expect(phone.control(/^Kiran Rao.*Wants a corner flat/)).toBeVisible();
  });

  expect(taps).toBeLessThanOrEqual(4);
  await stored('activities').toMatchObject([
    { outcome: 'callBack', summary: 'Wants a corner flat' },
  ]);
  await stored('leads').toMatchObject([{ nextFollowUpAt: tomorrowAt('10:00') }]);
});

test('a quick message from a list, logged, takes 3', async ({ phone, services }) => {
  await openLeads({ phone, services }, [KIRAN]);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('WhatsApp Kiran Rao');
    await phone.tap(/^Diwali/);
    await phone.tap('Log it');
    await expect(phone.control('Call Kiran Rao')).toBeVisible();
  });

  expect(taps).toBeLessThanOrEqual(3);
  await stored('activities').toMatchObject([{ type: 'whatsapp', summary: 'Happy Diwali, Kiran' }]);
});

test('a referral from a WhatsApp text, with source, follow-up and note, takes 6', async ({
  phone,
  services,
}) => {
  const text = 'My cousin Devika wants a 2 BHK. Her number is 98220 12345';
  await openLeads({ phone, services }, []);
  await phone.page.evaluate(copied => navigator.clipboard.writeText(copied), text);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Add lead');
    await phone.tap('Paste a message');
    await expect(phone.control('Phone', 'textbox')).not.toBeEmpty();
    await expect(phone.control('Name', 'textbox')).toBeFocused();
    await phone.page.keyboard.insertText('Devika Sathe');
    await phone.choose('Source', 'Referral');
    await phone.tap('Tomorrow');
    await phone.tap('Save');
    await expect(phone.control('Devika Sathe', 'heading')).toBeVisible();
  });

  expect(taps).toBeLessThanOrEqual(6);
  await stored('leads').toMatchObject([
    { phone: '+919822012345', source: 'Referral', nextFollowUpAt: tomorrowAt('10:00') },
  ]);
  await stored('activities').toMatchObject([{ type: 'note', summary: text }]);
});

test('marking a lead Hot takes 2', async ({ phone, services }) => {
  await openLeads({ phone, services }, [KIRAN]);
  await phone.tap(/^Kiran Rao/);

  const taps = await tapsOf(phone, () => phone.choose('Status', 'Hot'));

  expect(taps).toBeLessThanOrEqual(2);
  await stored('leads').toMatchObject([{ status: 'hot' }]);
});

test('booking a visit takes 4', async ({ phone, services }) => {
  await openLeads({ phone, services }, [KIRAN]);
  await phone.tap(/^Kiran Rao/);

  const taps = await tapsOf(phone, async () => {
    for (const name of ['Book a visit', 'Tomorrow', '3:00 pm', 'Book']) await phone.tap(name);
  });

  expect(taps).toBeLessThanOrEqual(4);
  await stored('tasks').toMatchObject([
    { kind: 'visit', leadId: 'lead-0', dueAt: tomorrowAt('15:00') },
  ]);
});

test('a Diwali message to 60 clients takes at most 125', async ({ phone, services }) => {
  test.slow();
  const clients = Array.from({ length: 60 }, (_, index) => ({
    name: `Meera Shah ${index}`,
    phone: `+9198765000${String(index).padStart(2, '0')}`,
    tags: ['Client'],
  }));
  await openLeads({ phone, services }, [...clients, KIRAN]);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Filter by Tags');
    await phone.tap('Client', 'checkbox');
    for (const name of ['Done', 'More', /^Send a message to each/, /^Diwali/, 'Open WhatsApp'])
      await phone.tap(name);
    for (let turn = 1; turn <= 60; turn++) {
      await phone.text(`Lead ${turn} of 60`).waitFor();
      await phone.tap(/^Sent/);
    }
    await expect(phone.text('60 sent, 0 skipped')).toBeVisible();
  });

  expect(taps).toBeLessThanOrEqual(125);
  await stored('activities').toMatchObject(clients.map(() => ({ summary: 'Happy Diwali, Meera' })));
  const logged = await readAll(data.activities);
  expect(new Set(logged.map(activity => activity.leadId)).size).toBe(60);
});
