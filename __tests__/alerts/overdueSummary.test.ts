import { mailTo, pushesTo } from '../../dev/standIns/client';
import { createTeam, createWorkspace, takeTurnsOn } from '../support/server';
import { addTask } from '../tasks/addTask';
import { inIndia, runLate, runOnTime, runOnTimeInUtc } from './jobs';

const JOB = 'sendOverdueSummaries';
const LONG_AGO = inIndia('10:00', '01');
const NOON = inIndia('12:00');
takeTurnsOn(JOB);

/** An Admin in India with one overdue follow-up, who has chosen this time for her summary. */
async function withSummaryAt(summaryTime, profile = {}) {
  const workspace = await createWorkspace();
  const changeProfile = changes => workspace.data.members.doc(workspace.admin.id).update(changes);
  await changeProfile({ 'notify.summaryTime': summaryTime, ...profile });
  const lead = await workspace.addLead({ nextFollowUpAt: LONG_AGO });
  return { ...workspace, lead, changeProfile };
}

const summariesTo = async member => (await pushesTo(member.id)).map(push => push.data.id);

test.each(['00:10', '23:50'])(
  'on a server in UTC, a summary for %s India time goes then, and counts for India’s day',
  async time => {
    const { admin } = await withSummaryAt(time);

    const serverZone = await runOnTimeInUtc(JOB, inIndia(time, 10));

    expect(serverZone).toBe('UTC');
    expect(await summariesTo(admin)).toEqual(['summary-2020-03-10']);
  },
);

test('a server in UTC sends no summary when only its own clock says the time', async () => {
  const { admin } = await withSummaryAt('23:50');

  await runOnTimeInUtc(JOB, Date.parse('2020-03-10T23:50Z'));

  expect(await summariesTo(admin)).toEqual([]);
});

test('with no time chosen, the summary goes at 09:00 in the member’s own zone', async () => {
  const { admin, addMember, addLeads } = await createWorkspace();
  const inDubai = await addMember('Sana Qureshi', { timeZone: 'Asia/Dubai' });
  await addLeads([admin, inDubai].map(({ id }) => ({ ownerId: id, nextFollowUpAt: LONG_AGO })));

  await runOnTime(JOB, Date.parse('2020-03-10T09:00+04:00'));

  expect(await summariesTo(inDubai)).toHaveLength(1);
  expect(await summariesTo(admin)).toEqual([]);
});

test('a zone that the server does not know counts as India’s', async () => {
  const { admin } = await withSummaryAt('12:00', { timeZone: 'Nowhere/Known' });

  await runOnTime(JOB, NOON);

  expect(await summariesTo(admin)).toHaveLength(1);
});

test('there is one summary a day, even if its time is moved later', async () => {
  const { admin, changeProfile } = await withSummaryAt('00:10');
  await runOnTime(JOB, inIndia('00:10', 10));

  await changeProfile({ 'notify.summaryTime': '23:50' });
  await runOnTime(JOB, inIndia('23:50', 10));
  await runOnTime(JOB, inIndia('23:50', 11));

  expect(await summariesTo(admin)).toEqual(['summary-2020-03-10', 'summary-2020-03-11']);
});

test('runs missed across midnight lose no summary on either side of it', async () => {
  const [late, early] = await Promise.all([withSummaryAt('23:50'), withSummaryAt('00:00')]);
  await runOnTime(JOB, inIndia('23:40', 10));

  await runLate(JOB, inIndia('00:20', 11));

  expect(await summariesTo(late.admin)).toEqual(['summary-2020-03-10']);
  expect(await summariesTo(early.admin)).toEqual(['summary-2020-03-11']);
});

test('it counts only the work that is still overdue', async () => {
  const { data, admin, lead, addLeads } = await withSummaryAt('12:00');
  const [deleted] = await addLeads([
    { nextFollowUpAt: LONG_AGO, deletedAt: Date.now() },
    { nextFollowUpAt: LONG_AGO, lastContactAt: LONG_AGO + 1 },
    { nextFollowUpAt: inIndia('12:01') },
  ]);
  await addTask(data, admin, { dueAt: LONG_AGO });
  await addTask(data, admin, { dueAt: LONG_AGO, leadId: lead.id });
  await addTask(data, admin, { dueAt: LONG_AGO, leadId: deleted.id });
  await addTask(data, admin, { dueAt: LONG_AGO, done: true, doneAt: LONG_AGO });

  await runOnTime(JOB, NOON);

  expect(await pushesTo(admin.id)).toMatchObject([{ body: 'Overdue: 1 follow-up and 2 tasks.' }]);
});

test('it counts every follow-up, however many', async () => {
  const { admin, addLeads } = await withSummaryAt('12:00');
  await addLeads(Array(150).fill({ nextFollowUpAt: LONG_AGO }));

  await runOnTime(JOB, NOON);

  expect(await pushesTo(admin.id)).toMatchObject([
    { body: 'Overdue: 151 follow-ups and 0 tasks.' },
  ]);
});

test('with nothing overdue there is no summary', async () => {
  const { admin, lead, change } = await withSummaryAt('12:00');
  await change(admin, 'logActivity', { leadId: lead.id, type: 'call' });

  await runOnTime(JOB, NOON);

  expect(await summariesTo(admin)).toEqual([]);
});

test('it also goes by email, which says how to turn that off', async () => {
  const { admin } = await withSummaryAt('12:00');

  await runOnTime(JOB, NOON);

  expect(await mailTo(admin.email)).toMatchObject([
    { subject: 'Your overdue work', text: expect.stringContaining('switch off “Also by email”') },
  ]);
});

test('a member who turned email off gets it only on the phone', async () => {
  const { admin } = await withSummaryAt('12:00', { 'notify.byEmail': false });

  await runOnTime(JOB, NOON);

  expect(await summariesTo(admin)).toHaveLength(1);
  expect(await mailTo(admin.email)).toEqual([]);
});

test('a Manager’s summary covers their team, and an Admin’s everyone', async () => {
  const { data, admin, manager, agent, otherAgent, addLeads } = await createTeam();
  for (const { id } of [admin, manager])
    await data.members.doc(id).update({ 'notify.summaryTime': '12:00' });
  await addLeads([
    { ownerId: admin.id, nextFollowUpAt: LONG_AGO },
    { ownerId: agent.id, nextFollowUpAt: LONG_AGO },
    { ownerId: agent.id, enquiredAt: LONG_AGO },
    { ownerId: otherAgent.id, nextFollowUpAt: LONG_AGO, enquiredAt: LONG_AGO },
  ]);

  await runOnTime(JOB, NOON);

  expect(await pushesTo(manager.id)).toMatchObject([
    { body: 'Your team has 1 follow-up overdue and 1 enquiry waiting.' },
  ]);
  expect(await pushesTo(admin.id)).toMatchObject([
    {
      body: 'Overdue: 1 follow-up and 0 tasks. Your team has 2 follow-ups overdue and 2 enquiries waiting.',
    },
  ]);
});
