import { Firestore } from 'firebase-admin/firestore';
import { DAY } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { createTeam, createWorkspace, services, takeTurnsOn } from '../support/server';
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

describe('when a thousand follow-ups fall due together', () => {
  const crowdAt = time => Array(1001).fill({ nextFollowUpAt: inIndia(time, 12) });

  test('their owner gets one alert, and another workspace’s does not wait for it', async () => {
    const [crowded, quiet] = await Promise.all([createWorkspace(), createWorkspace()]);
    await crowded.addLeads(crowdAt('10:59:30'));
    await quiet.addLead({ nextFollowUpAt: inIndia('11:00', 12) });
    const titles = [];
    const push = { send: async (_, title) => titles.push(title) };

    await runOnTime(JOB, inIndia('11:00', 12), { push });

    expect(titles).toEqual([ALERT, '1001 follow-ups are due now']);
  });

  test('a run that was cut off after a page is carried on, and not begun again', async () => {
    const { admin, addLeads } = await createWorkspace();
    await addLeads(crowdAt('15:00'));
    const cutOff = jest.spyOn(services.db, 'batch');
    const batch = Firestore.prototype.batch.bind(services.db);
    cutOff.mockImplementationOnce(batch).mockImplementationOnce(() => {
      throw new Error('A cut-off that this test causes');
    });
    await expect(runOnTime(JOB, inIndia('15:00', 12))).rejects.toThrow('cut-off');
    cutOff.mockRestore();
    expect((await services.db.doc(`jobs/${JOB}`).get()).data()).toHaveProperty('lastPath');

    await runLate(JOB, inIndia('15:01', 12));

    expect(await titlesPushedTo(admin)).toEqual(['1001 follow-ups are due now']);
  });
});
