import { importLeads, undoImport } from '../../domain/importing/calls';
import { deleteStage } from '../../domain/setup/calls';
import { DAY } from '../../domain/time';
import { callAs, createTeam, refusal } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';
import { importCsv, leadsIn, peopleCsv } from './support';

let team, imported, leadId;
beforeEach(async () => {
  team = await createTeam();
  await team.addLead({ phone: '+919876500000', ownerId: team.agent.id });
  imported = await importCsv(team, team.agent, peopleCsv(4), { onMatch: 'update' });
  leadId = (await leadsIn(team))[1].id;
});

const undo = (member = team.agent, daysLater = 0) =>
  callAs(
    member,
    undoImport,
    { importId: imported.importId },
    { clock: () => Date.now() + daysLater * DAY },
  );
const names = async () => (await leadsIn(team)).map(lead => lead.name);

test('undo removes the leads that an import created, and not one that it updated', async () => {
  expect(await undo()).toEqual({ removed: 3, kept: 0 });
  expect(await names()).toEqual(['Lead 0']);
});

test('a lead that was called since is kept', async () => {
  await team.change(team.agent, 'logActivity', { leadId, type: 'call' });

  expect(await undo()).toEqual({ removed: 2, kept: 1 });
  expect(await names()).toEqual(['Lead 0', 'Lead 1']);
});

test('a lead that was given a task since is kept', async () => {
  await team.change(team.agent, 'createTask', {
    taskId: 'visit',
    leadId,
    title: 'Visit',
    dueAt: Date.now(),
    assigneeId: team.agent.id,
  });

  expect(await undo()).toEqual({ removed: 2, kept: 1 });
});

describe('after an Admin has deleted the stage that the leads were in', () => {
  beforeEach(() => callAs(team.admin, deleteStage, { id: 'contact', toStageId: 'demo' }));

  test('they are still removed', async () => {
    expect(await undo()).toEqual({ removed: 3, kept: 0 });
  });

  test('one that its owner then called is kept', async () => {
    const phone = await syncedPhone(team.agent);
    await phone.save('logActivity', { leadId, type: 'call' });
    await phone.synced();

    expect(await undo()).toEqual({ removed: 2, kept: 1 });
  });
});

test('a Manager’s undo keeps the leads of an Agent who has left their team', async () => {
  imported = await importCsv(team, team.manager, peopleCsv(2, 10), { ownerId: team.agent.id });
  await team.data.members.doc(team.manager.id).update({ teamIds: [] });

  expect(await undo(team.manager)).toEqual({ removed: 0, kept: 2 });
});

test('an undo that is sent again gives the same answer', async () => {
  expect(await undo()).toEqual(await undo());
});

test('a late retry of the import does not bring its leads back', async () => {
  await undo();

  await expect(callAs(team.agent, importLeads, imported.request)).rejects.toMatchObject(
    refusal('undone'),
  );
});

test('an Admin can undo anyone’s import', async () => {
  expect(await undo(team.admin)).toMatchObject({ removed: 3 });
});

test('another member cannot', async () => {
  await expect(undo(team.manager)).rejects.toMatchObject(refusal('notAllowed'));
});

test('undo lasts for 30 days', async () => {
  await expect(undo(team.agent, 30)).rejects.toMatchObject(refusal('tooOldToUndo'));
  expect(await undo(team.agent, 29)).toMatchObject({ removed: 3 });
});
