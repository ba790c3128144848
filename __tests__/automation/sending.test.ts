import { uniqueEmail } from '../../dev/sample/people';
import { mailTo } from '../../dev/standIns/client';
import { checkSequences, resumeFailed, stopEnrolment } from '../../domain/sequences/calls';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { recordProof } from '../../functions/src/account/proofs';
import { leadUpdate } from '../../functions/src/core/workspaceData';
import { createClaimer } from '../../functions/src/sequences/claimSteps';
import { callAs, createWorkspace, services, takeTurnsOn } from '../support/server';
import {
  addSequence,
  alertsOf,
  emailStep,
  enrol,
  runSequences,
  subjectsTo,
  unprove,
  withEnrolledLead,
} from './automation';

takeTurnsOn('sendDueSteps');

async function withEnrolledLeads(count) {
  const workspace = await createWorkspace();
  const leads = await workspace.addLeads(
    Array.from({ length: count }, () => ({ email: uniqueEmail() })),
  );
  await enrol(workspace.admin, await addSequence(workspace, [emailStep('Only')]), ...leads);
  const mailCounts = () => Promise.all(leads.map(async lead => (await subjectsTo(lead)).length));
  return { ...workspace, leads, mailCounts };
}

describe('a due step', () => {
  test('is filled in from the lead, and replies go to its owner', async () => {
    const step = emailStep('Flats in {city}', 0, 'Hello {firstName}, from {owner}');
    const { lead, admin } = await withEnrolledLead({ city: 'Pune' }, [step]);
    await runSequences();

    const [mail] = await mailTo(lead.email);
    expect(mail.subject).toBe('Flats in Pune');
    expect(mail.text).toContain('Hello Kiran, from Asha Deshpande');
    expect(mail.headers['reply-to']).toContain(admin.email);
  });

  test('takes no header from the text of a lead', async () => {
    const name = 'Kiran\r\nX-Added: yes';
    const { lead } = await withEnrolledLead({ name }, [emailStep('For {name}')]);
    await runSequences();

    const [mail] = await mailTo(lead.email);
    expect(mail.headers).not.toHaveProperty('x-added');
  });

  test('goes on the timeline, and does not count as a contact', async () => {
    const { lead, activitiesOf, readLead } = await withEnrolledLead();
    await runSequences();

    expect(await activitiesOf(lead.id)).toContainEqual(
      expect.objectContaining({ event: 'stepSent', summary: 'Welcome: First\nHello Kiran' }),
    );
    expect((await readLead(lead.id)).lastContactAt).toBeNull();
  });

  test('raises its lead’s revision, so that phones fetch the new entry', async () => {
    const { lead, readLead } = await withEnrolledLead();
    const before = await readLead(lead.id);
    await runSequences();

    expect((await readLead(lead.id)).revision).toBe(before.revision + 1);
  });

  test('is followed by the next only after its delay, and the last ends the sequence', async () => {
    const { lead, enrolment } = await withEnrolledLead();
    await runSequences();
    await runSequences(2 * DAY - HOUR);
    expect(await subjectsTo(lead)).toEqual(['First']);

    await runSequences(2 * DAY + HOUR);
    expect(await subjectsTo(lead)).toEqual(['First', 'Second']);
    expect(await enrolment()).toMatchObject({ status: 'done', stepIndex: 2 });
  });

  test('is sent once by runs that overlap', async () => {
    const { mailCounts } = await withEnrolledLeads(30);
    await Promise.all([runSequences(), runSequences()]);

    expect(await mailCounts()).toEqual(Array(30).fill(1));
  });

  test('is not sent again after a crash, and the sequence goes on', async () => {
    const { data, lead, enrolment, events } = await withEnrolledLead();
    await createClaimer(services)(data, [(await enrolment()).id], Date.now());
    await runSequences(HOUR);
    await runSequences(3 * DAY);

    expect(await subjectsTo(lead)).toEqual(['Second']);
    expect(await events()).toContain('stepFailed');
  });

  test('does not restart a sequence that was stopped while it was being sent', async () => {
    const { admin, lead, sequence, enrolment } = await withEnrolledLead();
    const stop = () => callAs(admin, stopEnrolment, { leadId: lead.id, sequenceId: sequence.id });
    await runSequences(0, { mailer: { send: async ({ to }) => to === lead.email && stop() } });

    expect(await enrolment()).toMatchObject({ status: 'stopped', nextRunAt: null });
  });

  test.each([
    ['won', { wonAt: 1 }],
    ['lost', { lostAt: 1 }],
    ['lost', { status: 'lost' }],
    ['optedOut', { optedOutAt: 1 }],
    ['deleted', { deletedAt: 1 }],
  ])('is not sent to a lead that is found to be %s, by %j', async (stopReason, changes) => {
    const { data, lead, enrolment } = await withEnrolledLead();
    await data.leads.doc(lead.id).update(leadUpdate(changes));
    await runSequences();

    expect(await subjectsTo(lead)).toEqual([]);
    expect(await enrolment()).toMatchObject({ status: 'stopped', stopReason });
  });

  test('is skipped and logged if the lead has no address', async () => {
    const { enrolment, events } = await withEnrolledLead({ email: null });
    await runSequences();

    expect(await events()).toContain('stepSkippedNoAddress');
    expect(await enrolment()).toMatchObject({ status: 'active', stepIndex: 1 });
  });

  test('is skipped and logged if it needs WhatsApp, which is not connected', async () => {
    const step = { id: 'one', channel: 'whatsapp', delayDays: 0, body: 'Hello' };
    const { events } = await withEnrolledLead({ phone: '+919876543210' }, [step]);
    await runSequences();

    expect(await events()).toContain('stepSkippedNoWhatsApp');
  });
});

describe('mail that is refused', () => {
  test('for now is tried again only after a wait', async () => {
    const { enrolment } = await withEnrolledLead({ email: uniqueEmail('defer') });
    await runSequences();
    await runSequences(5 * MINUTE);

    expect(await enrolment()).toMatchObject({ status: 'active', stepIndex: 0, failures: 1 });
  });

  test('three times fails the enrolment and tells the owner', async () => {
    const workspace = await withEnrolledLead({ email: uniqueEmail('defer') });
    for (const wait of [0, HOUR, 4 * HOUR]) await runSequences(wait);

    expect(await workspace.enrolment()).toMatchObject({ status: 'failed', failures: 3 });
    expect(await alertsOf(workspace, workspace.admin)).toEqual(['sequenceFailed']);
  });

  test('for good fails the enrolment at once', async () => {
    const { enrolment, events } = await withEnrolledLead({ email: uniqueEmail('bounce') });
    await runSequences();

    expect(await enrolment()).toMatchObject({ status: 'failed', failures: 1 });
    expect(await events()).toEqual(['enrolled', 'sequenceFailed', 'stepFailed']);
  });

  test('as having no mailbox keeps later steps from going to that address', async () => {
    const { admin, sequence, lead, events } = await withEnrolledLead({
      email: uniqueEmail('bounce'),
    });
    await runSequences();
    await enrol(admin, sequence, lead);
    await runSequences();

    expect(await events()).toContain('stepSkippedNoAddress');
  });
});

describe('a refusal of the deployment’s own mail account', () => {
  const withHeldMail = async () => {
    const workspace = await withEnrolledLead({ email: uniqueEmail('overlimit') });
    for (const wait of [0, HOUR, 2 * HOUR, 3 * HOUR]) await runSequences(wait);
    return workspace;
  };

  test('holds the step, however often it comes, and tells the Admin', async () => {
    const workspace = await withHeldMail();

    expect(await workspace.enrolment()).toMatchObject({
      status: 'active',
      failures: 0,
      heldBy: 'mailRefused',
    });
    expect(await alertsOf(workspace, workspace.admin)).toContain('mailHeld');
    expect((await callAs(workspace.admin, checkSequences, {})).holds).toEqual(['mailRefused']);
  });

  test('spends none of the workspace’s cap, so the step goes once the server relents', async () => {
    const { lead } = await withHeldMail();
    const send = jest.fn();
    await runSequences(4 * HOUR, {
      mailer: { send },
      settings: { ...services.settings, dailyMailCap: 1 },
    });

    expect(send).toHaveBeenCalledWith(
      expect.objectContaining({ to: lead.email, subject: 'First' }),
    );
  });
});

describe('a step that would have a gap', () => {
  async function afterGap() {
    const workspace = await withEnrolledLead({}, [
      emailStep('First'),
      emailStep('Homes in {city}', 1),
    ]);
    await runSequences();
    await runSequences(DAY + HOUR);
    return workspace;
  }

  test('is not sent, and the owner is told what is missing', async () => {
    const workspace = await afterGap();
    const { lead, admin, activitiesOf } = workspace;

    expect(await subjectsTo(lead)).toEqual(['First']);
    expect(await alertsOf(workspace, admin)).toEqual(['sequenceFailed']);
    expect(
      (await activitiesOf(lead.id)).find(({ event }) => event === 'stepFailed').summary,
    ).toContain('Fill in City');
  });

  test('goes with its fallback', async () => {
    const { lead } = await withEnrolledLead({}, [emailStep('Homes in {city|your area}')]);
    await runSequences();

    expect(await subjectsTo(lead)).toEqual(['Homes in your area']);
  });

  test.each([
    ['from the lead', ({ admin, sequence, lead }) => enrol(admin, sequence, lead)],
    [
      'from the list',
      ({ admin, sequence }) => callAs(admin, resumeFailed, { sequenceId: sequence.id }),
    ],
  ])('resumes where it was, %s', async (_, resume) => {
    const workspace = await afterGap();
    await workspace.data.leads.doc(workspace.lead.id).update(leadUpdate({ city: 'Pune' }));
    await resume(workspace);
    await runSequences(DAY + HOUR);

    expect(await subjectsTo(workspace.lead)).toEqual(['First', 'Homes in Pune']);
  });

  test('for many leads at once makes one alert', async () => {
    const workspace = await createWorkspace();
    const leads = await workspace.addLeads([1, 2, 3].map(() => ({ email: uniqueEmail() })));
    await enrol(workspace.admin, await addSequence(workspace, [emailStep('In {city}')]), ...leads);
    await runSequences();

    expect(await alertsOf(workspace, workspace.admin)).toEqual(['sequenceFailed']);
  });
});

test('all workspaces’ sequences together leave half of the provider’s limit for sign-in codes', async () => {
  await services.db.doc('mailUsage/sequences').delete();
  await withEnrolledLeads(2);
  await withEnrolledLeads(2);
  const send = jest.fn();
  const limitOfSix = { mailer: { send }, settings: { ...services.settings, smtpDailyLimit: 6 } };
  await runSequences(0, limitOfSix);
  await runSequences(23 * HOUR, limitOfSix);

  expect(send).toHaveBeenCalledTimes(3);
});

describe('a workspace', () => {
  const capOfTwo = { settings: { ...services.settings, dailyMailCap: 2 } };

  test('sends up to its daily cap, and the rest on the next day', async () => {
    const { mailCounts } = await withEnrolledLeads(3);
    await runSequences(0, capOfTwo);
    expect((await mailCounts()).sort()).toEqual([0, 1, 1]);

    await runSequences(DAY, capOfTwo);
    expect(await mailCounts()).toEqual([1, 1, 1]);
  });

  test('at its cap is told why its mail waits', async () => {
    const noMail = { settings: { ...services.settings, dailyMailCap: 0 } };
    const { admin, enrolment } = await withEnrolledLead();
    await runSequences(0, noMail);

    expect(await enrolment()).toMatchObject({ status: 'active', heldBy: 'mailCapReached' });
    expect((await callAs(admin, checkSequences, {}, noMail)).holds).toEqual(['mailCapReached']);
  });

  test('sends nothing until an Admin has proved their address, and then on the next run', async () => {
    const { admin, lead, enrolment } = await withEnrolledLead();
    await unprove(admin);
    await runSequences();
    expect(await enrolment()).toMatchObject({ stepIndex: 0, heldBy: 'addressUnproved' });

    await recordProof(services, { id: admin.id, email: admin.email, minAuthTime: 0 });
    await runSequences();
    expect(await subjectsTo(lead)).toEqual(['First']);
  });

  test('with many steps due does not hold up one that came after it', async () => {
    const busy = await withEnrolledLeads(200);
    const { lead } = await withEnrolledLead();
    const order = [];
    await runSequences(0, { mailer: { send: async ({ to }) => order.push(to) } });

    const lastOfBusy = Math.max(...busy.leads.map(({ email }) => order.indexOf(email)));
    expect(order.slice(0, lastOfBusy)).toContain(lead.email);
  });
});
