import { saveSequence } from '../../domain/sequences/calls';
import { HOUR } from '../../domain/time';
import { addSequence, alertsOf, enrol, runSequences } from '../automation/automation';
import { callAs, createWorkspace, refusal, takeTurnsOn } from '../support/server';
import { connectNumber, leadsOf, templateStep } from './support';
import { KIRAN, withDueStep, withSentStep } from './whatsAppSteps';

takeTurnsOn('sendDueSteps');

const DRAFT_STEP = { id: 'first', channel: 'whatsapp', delayDays: 0, body: 'Hello' };

test.each([3, 190, 131005, 131037, 131045, 131057, 131063, 131064])(
  'the account-wide error %i holds the step, marks the connection and tells the Admin',
  async code => {
    const workspace = await withDueStep();
    await workspace.happen('metaError', { code });
    await runSequences();

    expect(await workspace.enrolment()).toMatchObject({
      status: 'active',
      failures: 0,
      heldBy: 'whatsAppDown',
    });
    expect(await workspace.status()).toMatchObject({ status: 'error', problemCode: String(code) });
    expect(await alertsOf(workspace, workspace.admin)).toEqual(['integrationError']);
  },
);

describe('a step that an account-wide error has held', () => {
  let workspace;
  beforeEach(async () => {
    workspace = await withDueStep();
    await workspace.happen('metaError', { code: 131057 });
    await runSequences();
    await workspace.happen('metaError', { code: 0 });
  });

  test('goes by itself once Meta relents, which clears the mark', async () => {
    await runSequences(HOUR);

    expect(await workspace.sent()).toHaveLength(1);
    expect(await workspace.status()).toMatchObject({ status: 'connected' });
  });

  test('goes on the next run after reconnecting', async () => {
    await connectNumber(workspace.admin, workspace.account);
    await runSequences();

    expect(await workspace.sent()).toHaveLength(1);
  });
});

describe('a step that was drafted before connecting', () => {
  test('waits, and the Admin is told that it needs a template', async () => {
    const workspace = await withSentStep([DRAFT_STEP]);

    expect(await workspace.enrolment()).toMatchObject({
      status: 'active',
      heldBy: 'needsTemplate',
    });
    expect(await alertsOf(workspace, workspace.admin)).toEqual(['sequenceNeedsTemplate']);
  });

  test('goes on the next run once it has one', async () => {
    const { admin, sequence, sent } = await withSentStep([DRAFT_STEP]);
    await callAs(admin, saveSequence, { ...sequence, steps: [templateStep()] });
    await runSequences();

    expect(await sent()).toHaveLength(1);
  });
});

test('a step with no template cannot be saved once WhatsApp is connected', async () => {
  const workspace = await createWorkspace();
  await connectNumber(workspace.admin);

  await expect(addSequence(workspace, [DRAFT_STEP])).rejects.toMatchObject(
    refusal('needsTemplate'),
  );
});

describe('a step', () => {
  test('goes as its template, with the lead’s values', async () => {
    const { sent } = await withSentStep();
    const components = [{ type: 'body', parameters: [{ text: 'Kiran' }, { text: 'Pune' }] }];

    expect(await sent()).toMatchObject([
      { to: KIRAN.phone, template: { name: 'welcome', language: { code: 'en' }, components } },
    ]);
  });

  test('shows on the timeline as the lead reads it', async () => {
    const { activitiesOf, lead } = await withSentStep();

    const summaries = (await activitiesOf(lead.id)).map(entry => entry.summary);
    expect(summaries).toContain('Welcome: Hi Kiran of Pune.');
  });

  test('names its variables if its template does', async () => {
    const step = templateStep([], 'site_visit');
    step.template.variables = [
      { part: 'header', name: 'company', value: '{company}' },
      { part: 'body', name: 'name', value: '{name}' },
    ];
    const [message] = await (await withSentStep([step])).sent();

    expect(message.template.components).toMatchObject([
      { type: 'header', parameters: [{ parameter_name: 'company', text: 'Sahyadri Realty' }] },
      { type: 'body', parameters: [{ parameter_name: 'name', text: 'Kiran Rao' }] },
    ]);
  });

  test('does not go if the lead has nothing for a variable', async () => {
    const { sent } = await withSentStep([templateStep(['{firstName}', '{area}'])]);
    expect(await sent()).toEqual([]);
  });

  test('reaches a lead with no phone by its business-scoped id', async () => {
    const workspace = await createWorkspace();
    const number = await connectNumber(workspace.admin);
    await number.happen('whatsAppMessage', { waId: '', userId: 'IN.42' });
    const [lead] = await leadsOf(workspace);
    await enrol(workspace.admin, await addSequence(workspace, [templateStep()]), lead);
    await runSequences();

    expect((await number.read()).whatsAppSent).toMatchObject([{ recipient: 'IN.42' }]);
  });

  test('can be stopped by a lead whom WhatsApp knows by another number', async () => {
    const { happen, readLead, lead } = await withDueStep([templateStep()], {
      phone: '+525512345678',
    });
    await runSequences();
    await happen('whatsAppMessage', { waId: '5215512345678', body: 'STOP' });

    expect((await readLead(lead.id)).optedOutAt).not.toBeNull();
  });

  test('is tried again after a 429', async () => {
    const { happen, sent, enrolment } = await withDueStep();
    await happen('trouble', { fault: 'rateLimited' });
    await runSequences();
    expect(await enrolment()).toMatchObject({ status: 'active', failures: 1 });

    await happen('trouble', { fault: 'none' });
    await runSequences(HOUR);
    expect(await sent()).toHaveLength(1);
  });

  test('fails at once if its template is not approved', async () => {
    const { enrolment } = await withSentStep([templateStep([], 'diwali_offer')]);
    expect(await enrolment()).toMatchObject({ status: 'failed' });
  });
});
