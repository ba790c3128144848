import { signOut } from 'firebase/auth';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { readAll } from '../../functions/src/core/records';
import { eventually } from '../support/eventually';
import { createTeam } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';

let team;
let lead;
let phone;

beforeEach(async () => {
  team = await createTeam();
  lead = await team.addLead({ ownerId: team.agent.id, city: 'Pune', phone: '+919876543210' });
  phone = await syncedPhone(team.agent);
});

const logCall = () => phone.save('logActivity', { leadId: lead.id, type: 'call' });
const move = (fromStageId, toStageId) =>
  phone.save('moveLead', { leadId: lead.id, fromStageId, toStageId });
const editCity = city => ({ leadId: lead.id, before: { city: 'Pune' }, after: { city } });
const reassign = () =>
  team.change(team.admin, 'reassignLead', {
    leadId: lead.id,
    fromOwnerId: team.agent.id,
    toOwnerId: team.otherAgent.id,
  });
const create = (values = {}) =>
  phone.save('createLead', {
    leadId: 'new-lead',
    fields: { ...BLANK_FIELDS, name: 'Meera Iyer' },
    stageId: 'demo',
    ownerId: team.agent.id,
    ...values,
  });

async function reconnect() {
  phone.goOnline();
  await phone.synced();
}

test('a change made offline shows at once', async () => {
  phone.goOffline();

  await move('contact', 'demo');

  expect(phone.lead(lead.id).stageId).toBe('demo');
});

test('a member’s own changes reach the server without the functions', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  phone.firebase.functionsUrl += '/missing';

  await create();
  const activityId = await logCall();
  await phone.save('editActivity', { leadId: lead.id, activityId, outcome: 'busy' });
  await phone.save('editLead', editCity('Thane'));
  await move('contact', 'lost');
  await phone.save('createTask', {
    taskId: 'task',
    leadId: lead.id,
    title: 'Ring back',
    dueAt: 1,
    assigneeId: team.agent.id,
  });
  await phone.save('editTask', {
    taskId: 'task',
    leadId: lead.id,
    before: { done: false },
    after: { done: true },
  });
  await phone.save('deleteLead', { leadId: lead.id });
  await phone.synced();

  expect(phone.refused()).toEqual([]);
  expect(await team.readLead(lead.id)).toMatchObject({
    city: 'Thane',
    status: 'lost',
    deletedAt: expect.any(Number),
  });
});

test('changes are sent in the order they were made', async () => {
  phone.goOffline();
  await move('contact', 'demo');
  await move('demo', 'negotiation');
  await move('negotiation', 'won');

  await reconnect();

  expect(await team.readLead(lead.id)).toMatchObject({ stageId: 'won', revision: 4 });
});

test('200 changes made offline go in a few calls, in order and once each', async () => {
  phone.goOffline();
  const edits = Array.from({ length: 200 }, (_, index) => ({
    op: 'editLead',
    payload: {
      leadId: lead.id,
      before: { dealValue: index || null },
      after: { dealValue: index + 1 },
    },
  }));
  await phone.session.save(...edits);
  const requests = jest.spyOn(global, 'fetch');

  phone.goOnline();
  await phone.synced(100_000);

  const calls = requests.mock.calls.filter(([, { body }]) => /submitOp/.test(body));
  requests.mockRestore();
  expect(calls.length).toBeGreaterThan(0);
  expect(calls.length).toBeLessThanOrEqual(10);
  expect(await team.readLead(lead.id)).toMatchObject({ dealValue: 200, revision: 201 });
});

test('queued work survives a restart', async () => {
  phone.goOffline();
  await logCall();

  await phone.restart();
  await reconnect();

  expect(await team.activitiesOf(lead.id)).toMatchObject([{ type: 'call' }]);
});

test('queued work waits out an expired session', async () => {
  phone.goOffline();
  await logCall();
  await signOut(phone.firebase.auth);
  phone.goOnline();
  await phone.restart();
  expect(phone.waiting()).toHaveLength(1);

  await phone.signIn(team.agent);
  await phone.synced();

  expect(await team.activitiesOf(lead.id)).toHaveLength(1);
});

test('an activity keeps the time it happened, not the time it was sent', async () => {
  phone.goOffline();
  await logCall();
  const [{ createdAt }] = phone.waiting();

  await reconnect();

  expect(await team.activitiesOf(lead.id)).toMatchObject([{ at: createdAt }]);
});

test('with a signal but no server, an op keeps its place and counts its tries', async () => {
  phone.line.cut();
  await logCall();
  await eventually(() => expect(phone.waiting()[0].tries).toBeGreaterThan(1));

  phone.line.mend();
  await phone.synced();

  expect(await team.activitiesOf(lead.id)).toHaveLength(1);
});

test('a transaction that is never answered does not hold up the queue', async () => {
  const { sockets, ports } = phone.line;
  for (const socket of sockets) if (socket.localPort === ports.firestore) socket.unpipe();

  await logCall();
  await phone.synced();

  expect(await team.activitiesOf(lead.id)).toHaveLength(1);
});

test.each(['agent', 'manager'])(
  'an op of the %s whose reply was lost is not applied again',
  async role => {
    phone = await syncedPhone(team[role]);
    phone.goOffline();
    await logCall();
    const beforeSending = new Map(phone.storage.values);
    await reconnect();

    await phone.quit();
    phone.storage.values = beforeSending;
    await phone.start();
    expect(phone.waiting()).toHaveLength(1);
    await phone.synced();

    expect(await team.readLead(lead.id)).toMatchObject({ revision: 2 });
    expect(phone.refused()).toEqual([]);
  },
);

test('a change that storage refuses is reported, and neither shown nor queued', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  phone.storage.failsToWrite = true;

  await expect(move('contact', 'demo')).rejects.toThrow('could not store');

  expect(phone.lead(lead.id).stageId).toBe('contact');
  expect(phone.waiting()).toEqual([]);
  phone.storage.failsToWrite = false;
});

describe('when the lead was changed elsewhere first', () => {
  beforeEach(async () => {
    phone.goOffline();
    await phone.save('editLead', {
      leadId: lead.id,
      before: { city: 'Pune', score: 0 },
      after: { city: 'Thane', score: 80 },
    });
    await team.change(team.admin, 'editLead', editCity('Nashik'));
    await reconnect();
  });

  test('the server keeps its value and takes the other fields', () => {
    expect(phone.lead(lead.id)).toMatchObject({ city: 'Nashik', score: 80 });
  });

  test('a note holds both values', () => {
    expect(phone.state().conflictNotes).toMatchObject([
      { conflicts: [{ field: 'city', mine: 'Thane', theirs: 'Nashik' }] },
    ]);
  });
});

describe('when the lead was reassigned first', () => {
  beforeEach(async () => {
    phone.goOffline();
    await phone.save('editLead', editCity('Thane'));
    await logCall();
    await reassign();
    await reconnect();
  });

  test('the former owner’s call is accepted', async () => {
    expect(await team.activitiesOf(lead.id)).toContainEqual(
      expect.objectContaining({ type: 'call', byMemberId: team.agent.id }),
    );
  });

  test('the former owner’s edit is set aside with its reason', () => {
    expect(phone.refused()).toMatchObject([
      { op: 'editLead', refusal: { code: 'leadReassigned' } },
    ]);
  });
});

test('a refused create takes that lead’s later ops with it, and the rest go on', async () => {
  phone.goOffline();
  await create();
  await phone.save('logActivity', { leadId: 'new-lead', type: 'call' });
  await logCall();
  await team.addLead({ id: 'new-lead', ownerId: team.otherAgent.id });

  await reconnect();

  expect(phone.refused().map(op => op.refusal.code)).toEqual(['notAllowed', 'notAllowed']);
  expect(await team.activitiesOf(lead.id)).toHaveLength(1);
});

test('an op that crashes the server three times is set aside, and can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  phone = await syncedPhone(team.manager);
  const brokenRule = team.data.rules.doc('broken');
  await brokenRule.set({ order: 0 });
  const opId = await create({ ownerId: null });
  await phone.synced();
  expect(phone.refused()).toMatchObject([{ crashes: 3, refusal: { code: 'serverFault' } }]);

  await brokenRule.delete();
  phone.session.retry(opId);
  await phone.synced();

  expect(await team.readLead('new-lead')).toMatchObject({ ownerId: team.admin.id });
});

test('a lead made offline is kept though its stage was deleted meanwhile', async () => {
  phone.goOffline();
  await create({ stageId: 'demo' });
  await team.data.stages.doc('demo').delete();

  await reconnect();

  expect(await team.readLead('new-lead')).toMatchObject({ stageId: 'contact' });
});

test('a duplicate that only the server can see raises a notification', async () => {
  await team.addLead({ ownerId: team.otherAgent.id, phone: '+919000000001' });

  await create({
    fields: { ...BLANK_FIELDS, name: 'Meera Iyer', phone: '+919000000001' },
    recheck: { seenLeadIds: [] },
  });
  await phone.synced();

  expect(await readAll(team.data.notificationsOf(team.agent.id))).toMatchObject([
    { kind: 'duplicateFound', params: { leadName: 'Meera Iyer', ownerName: 'Rohan Shetty' } },
  ]);
});

test('a deactivated member’s unsent work stays on the phone with its reason', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  phone.goOffline();
  await logCall();
  await team.data.members.doc(team.agent.id).update({ active: false });

  phone.goOnline();

  await eventually(() =>
    expect(phone.refused()).toMatchObject([{ refusal: { code: 'notMember' } }]),
  );
});
