import { listWhatsAppTemplates } from '../../domain/integrations/calls';
import { DAY, HOUR } from '../../domain/time';
import { enrolmentsIn } from '../../functions/src/sequences/collections';
import { alertsOf, emailStep, runSequences } from '../automation/automation';
import { callAs, takeTurnsOn } from '../support/server';
import { templateStep } from './support';
import { withSentStep } from './whatsAppSteps';

takeTurnsOn('sendDueSteps');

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
