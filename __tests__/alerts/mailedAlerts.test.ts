import { randomUUID } from 'node:crypto';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { DAY } from '../../domain/time';
import { sendAlert } from '../../functions/src/alerts/sendAlert';
import { receiveEnquiry } from '../../functions/src/intake/receiveEnquiries';
import { queuedMailTo, unprove } from '../automation/automation';
import { createWorkspace, services } from '../support/server';

let data;
let admin;
beforeEach(async () => {
  ({ data, admin } = await createWorkspace());
});

function alertOf(kind, overrides = {}) {
  const params = { leadName: 'Kiran Rao', source: 'Website' };
  const alert = { id: randomUUID(), leadId: 'lead', kind, params };
  return sendAlert({ ...services, ...overrides }, data, admin, alert);
}

describe.each(['newLead', 'repeatEnquiry'])('the mail of a %s alert', kind => {
  async function readMail() {
    await alertOf(kind);
    const [{ subject, text }] = await queuedMailTo(admin.email, 1);
    return `${subject}\n${text}`;
  }

  test('names the lead', async () => {
    expect(await readMail()).toContain('Kiran Rao');
  });

  test('does not name it to an address that no code of ours has proved', async () => {
    await unprove(admin);
    expect(await readMail()).not.toContain('Kiran Rao');
  });
});

test('an address that is not proved gets three alert mails a day', async () => {
  await unprove(admin);
  const today = Date.now();
  for (const now of [today, today + DAY]) {
    await Promise.all(Array.from({ length: 10 }, () => alertOf('newLead', { clock: () => now })));
  }

  expect(await queuedMailTo(admin.email, 6)).toHaveLength(6);
});

test('an enquiry is answered without waiting for its owner’s mail, which still comes', async () => {
  const mailer = { send: () => new Promise(() => {}) };
  const enquiry = {
    id: randomUUID(),
    origin: 'form',
    fields: { ...BLANK_FIELDS, name: 'Meera Joshi' },
  };
  await receiveEnquiry({ ...services, mailer }, data, enquiry);

  expect(await queuedMailTo(admin.email, 1)).toMatchObject([{ subject: 'New lead: Meera Joshi' }]);
});
