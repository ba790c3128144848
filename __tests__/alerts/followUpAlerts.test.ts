import { DAY } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { createTeam, createWorkspace, takeTurnsOn } from '../support/server';
import { inIndia, runLate, runOnTime, titlesPushedTo } from './jobs';

const JOB = 'alertDueFollowUps';
const ALERT = 'Follow up with Kiran Rao';
takeTurnsOn(JOB);

test('the owner alone is alerted, when the follow-up is due and not before', async () => {
  const { manager, agent, addLead } = await createTeam();
  await addLead({ ownerId: agent.id, nextFollowUpAt: inIndia('11:00') });

  await runOnTime(JOB, inIndia('10:59'));
  expect(await titlesPushedTo(agent)).toEqual([]);

  await runOnTime(JOB, inIndia('11:00'));
  expect(await titlesPushedTo(agent)).toEqual([ALERT]);
  expect(await titlesPushedTo(manager)).toEqual([]);
});

test('two runs at once alert once', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ nextFollowUpAt: inIndia('11:00') });

  await Promise.all([runOnTime(JOB, inIndia('11:00')), runOnTime(JOB, inIndia('11:00'))]);

  expect(await titlesPushedTo(admin)).toEqual([ALERT]);
});

test('a follow-up that fell due during missed runs is alerted by the next', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ nextFollowUpAt: inIndia('11:00') });
  await runOnTime(JOB, inIndia('10:00'));

  await runLate(JOB, inIndia('14:00'));

  expect(await titlesPushedTo(admin)).toEqual([ALERT]);
});

test('an alert that failed is tried again by the next run', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ nextFollowUpAt: inIndia('16:00') });
  const clock = () => {
    throw new Error('A fault that this test causes');
  };
  await runOnTime(JOB, inIndia('16:00'), { clock });
  expect(await titlesPushedTo(admin)).toEqual([]);

  await runLate(JOB, inIndia('16:01'));

  expect(await titlesPushedTo(admin)).toEqual([ALERT]);
});

test.each([
  ['was met by a contact', { lastContactAt: inIndia('11:00') }],
  ['is of a deleted lead', { deletedAt: Date.now() }],
])('a follow-up that %s alerts nobody', async (_, values) => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ nextFollowUpAt: inIndia('11:00'), ...values });

  await runOnTime(JOB, inIndia('11:00'));

  expect(await titlesPushedTo(admin)).toEqual([]);
});

test('an alert expires from the inbox after 30 days', async () => {
  const { data, admin, addLead } = await createWorkspace();
  await addLead({ nextFollowUpAt: inIndia('11:00') });

  await runOnTime(JOB, inIndia('11:00'));

  const [{ createdAt, expiresAt }] = await readAll(data.notificationsOf(admin.id));
  expect(expiresAt - createdAt).toBe(30 * DAY);
});
