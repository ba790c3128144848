import { isAwaitingContact } from '../../domain/leads/followUp';
import { newActivity } from '../../domain/model/timeline';
import { MINUTE } from '../../domain/time';
import { derivedId } from '../../functions/src/core/ids';
import { upgradeLead } from '../../functions/src/upgrade/upgradeLead';
import { creditStoredWins } from '../../functions/src/upgrade/upgradeStoredLeads';
import { createFormatOneTeam } from '../support/formatOne';

async function upgraded(leadId) {
  const team = await createFormatOneTeam();
  const before = await team.readLead(leadId);
  await upgradeLead(team.data, leadId);
  return { ...team, before, lead: await team.readLead(leadId) };
}

test('stored wins can be counted by their winner', async () => {
  const { data, agent } = await createFormatOneTeam();

  await creditStoredWins(data);

  expect((await data.leads.where('wonById', '==', agent.id).get()).size).toBe(3);
});

test('a stored win that was reassigned goes to who won it', async () => {
  const { lead, agent, otherAgent } = await upgraded('wonThenReassigned');

  expect(lead).toMatchObject({ ownerId: otherAgent.id, wonById: agent.id });
});

test('a stored follow-up that was due before the close ends', async () => {
  expect((await upgraded('won')).lead.nextFollowUpAt).toBeNull();
});

test('a stored follow-up that was overdue when the status was set to Lost ends', async () => {
  const { data, readLead } = await createFormatOneTeam();
  await data.leads.doc('open').update({ status: 'lost', nextFollowUpAt: new Date('2026-11-10') });

  await upgradeLead(data, 'open');

  expect((await readLead('open')).nextFollowUpAt).toBeNull();
});

test('a stored follow-up for after the close stands', async () => {
  expect((await upgraded('wonWithLaterCall')).lead.nextFollowUpAt).not.toBeNull();
});

test('a stored enquiry that nobody answered still waits', async () => {
  expect(isAwaitingContact((await upgraded('enquiry')).lead)).toBe(true);
});

test('a stored lead gains its last remark, and keeps its place in the list', async () => {
  const { lead, before } = await upgraded('open');

  expect(lead).toMatchObject({
    lastRemark: 'Do not call before 6 pm',
    updatedAt: before.updatedAt,
  });
});

test('a remark that 1.0 imported becomes nobody’s activity', async () => {
  const { data, admin } = await createFormatOneTeam();
  const note = data.activities.doc(derivedId('importNote', 'won', 'Remarks: Paid'));
  const written = { leadId: 'won', type: 'note', summary: 'Remarks: Paid', byMemberId: admin.id };
  await note.set(newActivity({ ...written, at: Date.now() }));

  await upgradeLead(data, 'won');

  expect((await note.get()).data()).toMatchObject({ event: 'imported', byMemberId: null });
});

test('a deleted lead keeps the day on which it was deleted', async () => {
  const { lead, before } = await upgraded('deleted');

  expect(lead.deletedAt).toBe(before.deletedAt);
});

test.each(['clockAhead', 'clockBehind'])(
  'a call stored with the %s takes the time at which it reached the server',
  async leadId => {
    const { lead, activitiesOf } = await upgraded(leadId);
    const [call] = await activitiesOf(leadId);

    expect(Math.abs(call.at - Date.now())).toBeLessThan(2 * MINUTE);
    expect(lead).toMatchObject({ firstContactAt: call.at, lastContactAt: call.at });
  },
);

test('upgrading a lead twice changes nothing more', async () => {
  const { lead, data, readLead } = await upgraded('clockAhead');

  await upgradeLead(data, lead.id);

  expect(await readLead(lead.id)).toEqual(lead);
});
