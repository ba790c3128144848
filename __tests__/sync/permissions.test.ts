import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { submitOp } from '../../domain/ops/calls';
import { callAs, createTeam, createWorkspace, refusal } from '../support/server';

let team;
let lead;

beforeEach(async () => {
  team = await createTeam();
  lead = await team.addLead({ ownerId: team.agent.id });
});

const edit = member =>
  team.change(member, 'editLead', {
    leadId: lead.id,
    before: { city: null },
    after: { city: 'Pune' },
  });
const remove = member => team.change(member, 'deleteLead', { leadId: lead.id });
const reassign = (member, to) =>
  team.change(member, 'reassignLead', {
    leadId: lead.id,
    fromOwnerId: team.agent.id,
    toOwnerId: to.id,
  });
const createOwnerless = member =>
  team.change(member, 'createLead', {
    leadId: 'new',
    fields: { ...BLANK_FIELDS, name: 'Meera' },
    stageId: 'contact',
    ownerId: null,
  });

test.each(['manager', 'admin'])('the %s edits an Agent’s lead', async role => {
  await edit(team[role]);

  expect(await team.readLead(lead.id)).toMatchObject({ city: 'Pune' });
});

test.each(['agent', 'manager'])('another %s cannot edit it', async role => {
  await expect(edit(await team.addMember('Sana', { role }))).rejects.toMatchObject(
    refusal('notAllowed'),
  );
});

test('a deactivated Admin cannot edit it', async () => {
  await expect(
    edit(await team.addMember('Sana', { role: 'admin', active: false })),
  ).rejects.toMatchObject(refusal('notMember'));
});

test('another workspace’s Admin cannot edit it', async () => {
  await expect(edit((await createWorkspace()).admin)).rejects.toMatchObject(refusal('notMember'));
});

test('a stranger is told to sign in', async () => {
  await expect(edit(null)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an edit cannot smuggle in a new owner', async () => {
  await team.change(team.agent, 'editLead', {
    leadId: lead.id,
    before: { ownerId: team.agent.id },
    after: { ownerId: team.otherAgent.id },
  });

  expect(await team.readLead(lead.id)).toMatchObject({ ownerId: team.agent.id });
});

test('a malformed edit is refused, naming the field', async () => {
  const malformed = team.change(team.admin, 'editLead', {
    leadId: lead.id,
    before: {},
    after: { score: 500 },
  });

  await expect(malformed).rejects.toMatchObject({
    reason: { code: 'badInput', params: { field: 'payload.after.score' } },
  });
});

test('a Manager reassigns within the team', async () => {
  await reassign(team.manager, team.manager);

  expect(await team.readLead(lead.id)).toMatchObject({ ownerId: team.manager.id });
});

test('a Manager cannot reassign outside the team', async () => {
  await expect(reassign(team.manager, team.otherAgent)).rejects.toMatchObject(
    refusal('notAllowed'),
  );
});

test('an Agent cannot give their lead away', async () => {
  await expect(reassign(team.agent, team.otherAgent)).rejects.toMatchObject(refusal('notAllowed'));
});

test('a lead cannot go to a deactivated member', async () => {
  await expect(
    reassign(team.admin, await team.addMember('Sana', { active: false })),
  ).rejects.toMatchObject(refusal('memberGone'));
});

test('a Manager cannot delete an Agent’s lead', async () => {
  await expect(remove(team.manager)).rejects.toMatchObject(refusal('notAllowed'));
});

test('an ownerless lead goes to the Admin', async () => {
  await createOwnerless(team.manager);

  expect(await team.readLead('new')).toMatchObject({ ownerId: team.admin.id });
});

test('an Agent’s ownerless lead is their own', async () => {
  await createOwnerless(team.agent);

  expect(await team.readLead('new')).toMatchObject({ ownerId: team.agent.id });
});

test('sending an applied op’s id again with a colleague’s lead reveals nothing', async () => {
  const hidden = await team.addLead({ ownerId: team.otherAgent.id });
  const logOn = leadId =>
    callAs(team.agent, submitOp, {
      id: 'op',
      workspaceId: team.data.id,
      createdAt: 1,
      op: 'logActivity',
      payload: { leadId, type: 'call' },
    });
  await logOn(lead.id);

  expect(await logOn(hidden.id)).toEqual({ conflicts: [] });
});

test.each([
  ['logActivity', { type: 'note' }, { type: 'call' }],
  [
    'moveLead',
    { fromStageId: 'contact', toStageId: 'demo' },
    { fromStageId: 'demo', toStageId: 'won' },
  ],
])('%s cannot write over a colleague’s entry by taking its id', async (op, first, second) => {
  const send = (member, payload) =>
    callAs(member, submitOp, {
      id: 'taken',
      workspaceId: team.data.id,
      createdAt: Date.now(),
      op,
      payload: { leadId: lead.id, ...payload },
    });
  await send(team.manager, first);

  await expect(send(team.agent, second)).rejects.toMatchObject(refusal('badInput'));
});
