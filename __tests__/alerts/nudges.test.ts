import { pushesTo } from '../../dev/standIns/client';
import { createTeam, createWorkspace, takeTurnsOn } from '../support/server';
import { inIndia, runLate, runOnTime, titlesPushedTo } from './jobs';

const JOB = 'sendNudges';
takeTurnsOn(JOB);

const enquiryAt = (time, owner) => ({
  origin: 'form',
  createdAt: inIndia(time),
  ownerId: owner.id,
});

async function runThrough(from, until) {
  await runOnTime(JOB, inIndia(from));
  await runLate(JOB, inIndia(until));
}

test('the owner is nudged after 15 minutes and the manager after 60, once each', async () => {
  const { manager, agent, addLead } = await createTeam();
  await addLead(enquiryAt('11:00', agent));
  const nudges = () => Promise.all([agent, manager].map(titlesPushedTo));

  await runThrough('11:00', '11:14');
  expect(await nudges()).toEqual([[], []]);
  await runThrough('11:00', '11:59');
  expect(await nudges()).toEqual([['Kiran Rao is waiting'], []]);
  await runThrough('11:00', '12:00');
  expect(await nudges()).toEqual([['Kiran Rao is waiting'], ['Kiran Rao is still waiting']]);
});

test.each([
  ['has been contacted', { lastContactAt: inIndia('11:05') }],
  ['was imported', { origin: 'import' }],
  ['is lost', { status: 'lost' }],
  ['is deleted', { deletedAt: Date.now() }],
])('a lead that %s nudges nobody', async (_, values) => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ ...enquiryAt('11:00', admin), ...values });

  await runThrough('11:00', '13:00');

  expect(await titlesPushedTo(admin)).toEqual([]);
});

test('the Admin hears of an Agent who has no manager', async () => {
  const { admin, otherAgent, addLead } = await createTeam();
  await addLead(enquiryAt('11:00', otherAgent));

  await runThrough('11:00', '12:00');

  expect(await titlesPushedTo(admin)).toEqual(['Kiran Rao is still waiting']);
});

test('a nudge at night is held until the member’s hours begin', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead(enquiryAt('22:00', admin));

  await runThrough('22:00', '23:30');
  await runLate(JOB, inIndia('07:59', 11));
  expect(await pushesTo(admin.id)).toEqual([]);

  await runLate(JOB, inIndia('08:00', 11));
  expect(await pushesTo(admin.id)).toMatchObject([
    { body: 'No contact yet, 10 hours after their enquiry.' },
  ]);
});

test('a held nudge is dropped if contact is made meanwhile', async () => {
  const { data, admin, addLead, change } = await createWorkspace();
  const lead = await addLead(enquiryAt('22:00', admin));
  await runThrough('22:00', '23:30');

  await change(admin, 'logActivity', { leadId: lead.id, type: 'call' });
  await runLate(JOB, inIndia('08:00', 11));

  expect(await titlesPushedTo(admin)).toEqual([]);
  expect((await data.workspace.collection('heldNudges').get()).size).toBe(0);
});

test('an old lead who enquires again is nudged about from that time', async () => {
  const { admin, addLead } = await createWorkspace();
  const lastWeek = inIndia('11:00', '03');
  await addLead({ createdAt: lastWeek, lastContactAt: lastWeek, enquiredAt: inIndia('11:00') });

  await runThrough('11:00', '11:15');

  expect(await pushesTo(admin.id)).toMatchObject([
    { body: 'No contact yet, 15 minutes after their enquiry.' },
  ]);
});

test('the first nudge for an owner who is away goes to her Manager', async () => {
  const { data, manager, agent, addLead } = await createTeam();
  await data.members.doc(agent.id).update({ backAt: new Date(inIndia('00:00', 12)) });
  await addLead(enquiryAt('11:00', agent));

  await runThrough('11:00', '11:15');

  expect(await titlesPushedTo(agent)).toEqual([]);
  expect(await pushesTo(manager.id)).toMatchObject([
    { body: 'Priya Nair is away, and has not made contact after 15 minutes.' },
  ]);
});

test('the enquiries of a night come as one alert for the owner, and one for her Manager', async () => {
  const { manager, agent, addLeads } = await createTeam();
  await addLeads(['21:00', '21:20', '21:40', '22:00', '22:20'].map(time => enquiryAt(time, agent)));
  await runThrough('21:00', '22:00');
  await runLate(JOB, inIndia('23:30'));

  await runLate(JOB, inIndia('08:00', 11));

  expect(await titlesPushedTo(agent)).toEqual(['5 enquiries are waiting']);
  expect(await titlesPushedTo(manager)).toEqual(['5 of your team’s enquiries are still waiting']);
});

test('a nudge that 1.0 held is still sent', async () => {
  const { data, admin, addLead } = await createWorkspace();
  const lead = await addLead(enquiryAt('22:00', admin));
  const held = { leadId: lead.id, whom: 'owner', dueAt: new Date(inIndia('08:00', 11)) };
  await data.workspace.collection('heldNudges').add(held);

  await runOnTime(JOB, inIndia('08:00', 11));

  expect(await titlesPushedTo(admin)).toEqual(['Kiran Rao is waiting']);
});
