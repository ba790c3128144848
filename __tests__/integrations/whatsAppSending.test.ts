import { uniqueEmail } from '../../dev/sample/people';
import { happen as makeHappen } from '../../dev/standIns/outside/client';
import { connectWhatsApp, listWhatsAppTemplates } from '../../domain/integrations/calls';
import { saveSequence } from '../../domain/sequences/calls';
import { DAY, HOUR } from '../../domain/time';
import { enrolmentsIn } from '../../functions/src/sequences/collections';
import {
  addSequence,
  alertsOf,
  emailStep,
  enrol,
  runSequences,
  withEnrolledLead,
} from '../automation/automation';
import { callAs, createTeam, createWorkspace, refusal, takeTurnsOn } from '../support/server';
import { connectNumber, leadsOf, secretsOf, templateStep, whatsAppCredentials } from './support';

takeTurnsOn('sendDueSteps');

const KIRAN = { phone: '+919876543210', city: 'Pune' };
const DRAFT_STEP = { id: 'first', channel: 'whatsapp', delayDays: 0, body: 'Hello' };

async function withDueStep(steps = [templateStep()], values = KIRAN) {
  const workspace = await withEnrolledLead(values, steps);
  const number = await connectNumber(workspace.admin);
  return { ...workspace, ...number, sent: async () => (await number.read()).whatsAppSent };
}

async function withSentStep(steps) {
  const workspace = await withDueStep(steps);
  await runSequences();
  return workspace;
}

describe('connecting', () => {
  test('shows the number', async () => {
    const number = await connectNumber((await createWorkspace()).admin);
    expect(await number.status()).toMatchObject({ accountName: '+91 55555 00000' });
  });

  test.each([
    ['accessToken', 'badCredentials'],
    ['appSecret', 'badCredentials'],
    ['businessAccountId', 'badCredentials'],
    ['phoneNumberId', 'unknownNumber'],
  ])('with a wrong %s is refused, and stores nothing', async (field, code) => {
    const workspace = await createWorkspace();
    const credentials = { ...(await whatsAppCredentials()), [field]: '123' };

    const attempt = callAs(workspace.admin, connectWhatsApp, credentials);
    await expect(attempt).rejects.toMatchObject(refusal(code));
    expect(await secretsOf(workspace)).toEqual([]);
  });

  test('is for Admins alone', async () => {
    const attempt = callAs(
      (await createTeam()).manager,
      connectWhatsApp,
      await whatsAppCredentials(),
    );
    await expect(attempt).rejects.toMatchObject(refusal('notAllowed'));
  });
});

describe('a number that is not registered with Meta', () => {
  async function connectWith(pin) {
    const workspace = await withEnrolledLead(KIRAN, [templateStep()]);
    const account = uniqueEmail();
    await makeHappen(account, 'unregister', { pin: '123456' });
    await callAs(workspace.admin, connectWhatsApp, {
      ...(await whatsAppCredentials(account)),
      pin,
    });
    return workspace;
  }

  test.each([
    ['', 'needsPin'],
    ['654321', 'wrongPin'],
  ])('is not connected with the PIN “%s”', async (pin, code) => {
    await expect(connectWith(pin)).rejects.toMatchObject(refusal(code));
  });

  test('is registered with its PIN, and then sends', async () => {
    const { events } = await connectWith('123456');
    await runSequences();

    expect(await events()).toContain('stepSent');
  });
});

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

test('the templates offered are the approved ones, from every page, that need only text', async () => {
  const { admin } = await createWorkspace();
  await connectNumber(admin);

  const { templates } = await callAs(admin, listWhatsAppTemplates, {});
  expect(templates.map(({ name }) => name)).toEqual(['welcome', 'site_visit']);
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

describe('a failure that is reported later', () => {
  const UNDELIVERABLE = { code: 131026 };
  const OUTAGE = { code: 131016 };

  test('fails a sequence that had seemed finished, and alerts the owner', async () => {
    const workspace = await withSentStep();
    await workspace.happen('whatsAppFailure', UNDELIVERABLE);

    expect(await workspace.enrolment()).toMatchObject({ status: 'failed', stepIndex: 0 });
    expect(await alertsOf(workspace, workspace.admin)).toEqual(['sequenceFailed']);
  });

  test('has the step tried three times in all, if it may pass', async () => {
    const { happen, sent, enrolment } = await withSentStep();
    for (let tries = 0; tries < 3; tries++) {
      await happen('whatsAppFailure', OUTAGE);
      await runSequences(3 * HOUR);
    }

    expect(await sent()).toHaveLength(3);
    expect(await enrolment()).toMatchObject({ status: 'failed', failures: 3 });
  });

  test('counts once if it is repeated after the step went again', async () => {
    const { happen, enrolment } = await withSentStep();
    await happen('whatsAppFailure', OUTAGE);
    await runSequences(HOUR);
    await happen('repeat');

    expect(await enrolment()).toMatchObject({ status: 'done' });
  });

  test('counts though it comes before the run has recorded the send', async () => {
    const { data, happen, enrolment } = await withSentStep();
    const onItsWay = { status: 'active', passedStepIds: [], claimedStepId: 'first' };
    await enrolmentsIn(data)
      .doc((await enrolment()).id)
      .update(onItsWay);
    await happen('whatsAppFailure', OUTAGE);

    expect(await enrolment()).toMatchObject({ failures: 1, claimedStepId: null });
  });

  test('holds the step and sets the status to error if Meta has restricted the account', async () => {
    const { admin, happen, status, enrolment } = await withSentStep();
    await happen('whatsAppFailure', { code: 131042 });
    await callAs(admin, listWhatsAppTemplates, {});

    expect(await status()).toMatchObject({ status: 'error', problem: 'restricted' });
    expect(await enrolment()).toMatchObject({ stepIndex: 0, failures: 0, heldBy: 'whatsAppDown' });
  });

  test('waits a day if the person has had too much marketing', async () => {
    const { happen, enrolment } = await withSentStep();
    const before = Date.now();
    await happen('whatsAppFailure', { code: 131049 });

    expect((await enrolment()).nextRunAt).toBeGreaterThanOrEqual(before + DAY);
  });

  test('opts out a person who has stopped marketing messages', async () => {
    const { happen, readLead, lead } = await withSentStep();
    await happen('whatsAppFailure', { code: 131050 });

    expect((await readLead(lead.id)).optedOutAt).not.toBeNull();
  });

  test('does not restart a sequence that a reply has stopped', async () => {
    const { happen, enrolment, events } = await withSentStep([
      templateStep(),
      emailStep('Later', 9),
    ]);
    await happen('whatsAppMessage', { waId: '919876543210' });
    await happen('whatsAppFailure', OUTAGE);

    expect(await enrolment()).toMatchObject({ status: 'stopped' });
    expect(await events()).toContain('stepFailed');
  });
});
