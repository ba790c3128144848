import { startingSettings } from '../../domain/webForm/webForm';
import { readAll } from '../../functions/src/core/records';
import { recordOptOut } from '../../functions/src/sequences/optOuts';
import { saveForm } from '../../functions/src/webForm/forms';
import { services } from '../support/server';
import { createForm, MEERA, postForm, postJson } from './posting';

const PHONE = '+919876543210';
const FLAT = { id: 'flat', label: 'Flat', type: 'choice', choices: ['2 BHK'], removed: false };

describe('a good post', () => {
  test.each([
    ['form-encoded', postForm],
    ['as JSON', postJson],
  ])('makes a lead with the default source, %s', async (_, post) => {
    const { address, readLeads } = await createForm();

    const reply = await post(address, { ...MEERA, email: 'Meera@Example.com', city: 'पुणे' });

    expect(reply.status).toBe(200);
    expect(await readLeads()).toMatchObject([
      { phone: PHONE, email: 'meera@example.com', city: 'पुणे', source: 'Website', origin: 'form' },
    ]);
  });

  test('may give its phone as a JSON number, and name a source', async () => {
    const { address, readLeads } = await createForm();
    await postJson(address, { ...MEERA, phone: 9876543210, email: null, source: 'facebook' });
    expect(await readLeads()).toMatchObject([{ phone: PHONE, source: 'Facebook' }]);
  });

  test('sets nothing that is the team’s to set', async () => {
    const { address, readLeads, admin } = await createForm();

    await postJson(address, {
      ...MEERA,
      ownerId: 'me',
      stageId: 'won',
      status: 'hot',
      score: 99,
    });

    const [lead] = await readLeads();
    expect(lead).toMatchObject({ ownerId: admin.id, stageId: 'contact', status: 'new', score: 0 });
  });

  test('fills the budget and custom fields that the form asks for', async () => {
    const { address, readLeads, data } = await createForm();
    await data.workspace.update({ customFields: [FLAT] });
    const fields = ['name', 'phone', 'dealValue', 'custom.flat'];
    await saveForm(data, { ...startingSettings('en'), fields });

    await postForm(address, { ...MEERA, dealValue: '45 lakh', 'custom.flat': '2 BHK' });

    expect(await readLeads()).toMatchObject([{ dealValue: 4_500_000, custom: { flat: '2 BHK' } }]);
  });

  test('from a website’s own form loses no answer, and no lead to a vague budget', async () => {
    const { address, data } = await createForm();

    await postForm(address, {
      Name: 'Meera',
      mobile: PHONE,
      budget: '50-60 lakh',
      project: 'Aria',
    });

    expect(await readAll(data.activities)).toMatchObject([
      { summary: 'budget: 50-60 lakh\nproject: Aria' },
    ]);
  });

  test('gets the same reply from a known person as from a new one', async () => {
    const { address, readLeads } = await createForm();

    const first = await postForm(address, MEERA);
    const second = await postForm(address, MEERA);

    expect([second.status, await second.text()]).toEqual([first.status, await first.text()]);
    expect(await readLeads()).toHaveLength(1);
  });

  test('is on the timeline once, though the page is reloaded', async () => {
    const { address, data } = await createForm();
    const fields = { ...MEERA, message: 'Is parking included?', visit: 'one-visit' };

    await postForm(address, fields);
    await postForm(address, fields);

    expect(await readAll(data.activities)).toMatchObject([
      { summary: 'Message: Is parking included?' },
    ]);
  });
});

test('a failure on the server gives the visitor their input back', async () => {
  const { address, data } = await createForm();
  await data.db.recursiveDelete(data.stages);

  const reply = await postForm(address, MEERA);

  expect(reply.status).toBe(503);
  expect(await reply.text()).toContain(`value="${MEERA.name}"`);
});

describe('consent', () => {
  async function createFormAndOptOut() {
    const form = await createForm();
    await recordOptOut(services, form.data, await form.addLead({ phone: PHONE }));
    return form;
  }

  test('is recorded on the lead, with the words agreed to', async () => {
    const { address, readLeads, data } = await createForm();

    await postForm(address, { ...MEERA, consent: 'yes' });

    expect(await readLeads()).toMatchObject([{ consentAt: expect.any(Number) }]);
    const [entry] = await readAll(data.activities);
    expect(entry.summary).toContain('I agree that Sahyadri Realty may');
  });

  test('does not clear the opt-out of a phone, which anyone can type', async () => {
    const { address, readLeads } = await createFormAndOptOut();
    await postJson(address, { ...MEERA, consent: true });
    expect(await readLeads()).toMatchObject([{ optedOutAt: expect.any(Number) }]);
  });

  test.each([{}, { consent: false }])('is not read into a post with %j', async extra => {
    const { address, readLeads } = await createFormAndOptOut();
    await postJson(address, { ...MEERA, ...extra });
    expect(await readLeads()).toMatchObject([{ consentAt: null, optedOutAt: expect.any(Number) }]);
  });
});

describe('a post that makes no lead', () => {
  let form;
  beforeAll(async () => {
    form = await createForm();
  });

  async function expectNoLead(reply, status) {
    expect(reply.status).toBe(status);
    expect(await form.readLeads()).toEqual([]);
  }

  test('gets the form back, with the bad field marked and the input kept as text', async () => {
    const reply = await postForm(form.address, { name: 'Meera "M" <Joshi>', phone: '12345' });

    await expectNoLead(reply, 400);
    const page = await reply.text();
    expect(page).toMatch(/name="phone"[^>]*aria-invalid="true"[^>]*value="12345"/);
    expect(page).toContain('value="Meera &quot;M&quot; &lt;Joshi&gt;"');
  });

  test('gets the form back with the answers that it has no box for', async () => {
    const reply = await postForm(form.address, { name: 'Meera', mobile: '12345', project: 'Aria' });

    expect(await reply.text()).toContain('name="project" value="Aria"');
  });

  test.each([
    ['name', 'missing', { phone: PHONE }],
    ['name', 'not text', { ...MEERA, name: { first: 'Meera' } }],
    ['phone', 'missing, with no email', { name: 'Meera' }],
    ['email', 'misspelt', { ...MEERA, email: 'meera@' }],
  ])('gets 400 naming its %s when that is %s', async (field, _, body) => {
    const reply = await postJson(form.address, body);
    await expectNoLead(reply, 400);
    expect(Object.keys((await reply.json()).fields)).toEqual([field]);
  });

  test('gets 400 if it is empty, or a list', async () => {
    await expectNoLead(await postForm(form.address, {}), 400);
    await expectNoLead(await postJson(form.address, [MEERA]), 400);
  });

  test('gets 404 for an unknown token', async () => {
    await expectNoLead(await postForm(`${form.address}0`, MEERA), 404);
  });

  test('gets 413 for an oversized body', async () => {
    await expectNoLead(await postJson(form.address, { ...MEERA, more: 'x'.repeat(70_000) }), 413);
  });

  test('gets 415 for a body of another type', async () => {
    await expectNoLead(await fetch(form.address, { method: 'POST', body: 'Meera' }), 415);
  });

  test('is thanked if it filled the honeypot', async () => {
    await expectNoLead(await postForm(form.address, { ...MEERA, leave_blank: 'Offers' }), 200);
  });
});
