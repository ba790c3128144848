import { writeRecords } from '../../dev/sample/writeRecords';
import { ENTRIES_KEPT } from '../../domain/history/calls';
import { ACTIVITY_LIMITS, newActivity } from '../../domain/model/timeline';
import { selectSearchScope } from '../../src/store/selectors/search';
import { leadsWithHistoryBehind } from '../../src/sync/keepHistories';
import { eventually } from '../support/eventually';
import { createTeam } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';
import { addTask } from '../tasks/addTask';

const sent = jest.spyOn(globalThis, 'fetch');
beforeEach(() => sent.mockClear());

/** The lead ids of each request for history that a phone has made. */
const requests = () =>
  sent.mock.calls
    .map(([, options]) => String(options?.body))
    .filter(body => body.includes('"readHistories"'))
    .map(body => JSON.parse(body).data.input.leadIds);

const hasAllHistory = phone =>
  eventually(() => expect(leadsWithHistoryBehind(phone.state())).toEqual([]));

async function agentWithLeads(count) {
  const team = await createTeam();
  const leads = await team.addLeads(Array(count).fill({ ownerId: team.agent.id }));
  const noteOn = ({ id: leadId }, summary) =>
    team.change(team.manager, 'logActivity', { leadId, type: 'note', summary });
  return { ...team, leads, noteOn };
}

test('the histories of 200 leads come in three requests', async () => {
  const { agent } = await agentWithLeads(200);

  await hasAllHistory(await syncedPhone(agent));

  expect(requests().map(leadIds => leadIds.length)).toEqual([90, 90, 20]);
});

test('on reopening, only the lead that changed is asked for', async () => {
  const { agent, leads, noteOn } = await agentWithLeads(5);
  const phone = await syncedPhone(agent);
  await hasAllHistory(phone);
  await phone.quit();
  sent.mockClear();

  await noteOn(leads[2], 'Wants a corner flat');
  await phone.start();
  await phone.synced();
  await hasAllHistory(phone);

  expect(requests()).toEqual([[leads[2].id]]);
});

test('histories too long for one reply all arrive', async () => {
  const { data, agent, leads } = await agentWithLeads(5);
  const summary = 'x'.repeat(ACTIVITY_LIMITS.summary);
  const notes = Array.from({ length: 5 * ENTRIES_KEPT }, (_, at) =>
    newActivity({ id: `note-${at}`, leadId: leads[at % 5].id, type: 'note', summary, at }),
  );
  await writeRecords(data.activities, notes);

  await hasAllHistory(await syncedPhone(agent));

  expect(requests()).toHaveLength(2);
});

test('a task that its giver deletes leaves the copy of a lead that is not open', async () => {
  const { data, agent, manager, change, leads } = await agentWithLeads(1);
  const leadId = leads[0].id;
  const task = await addTask(data, manager, { leadId });
  const phone = await syncedPhone(agent);
  await eventually(() => expect(phone.state().timelines[leadId].tasks).toHaveLength(1));

  await change(manager, 'deleteTask', { leadId, taskId: task.id });

  await eventually(() => expect(phone.state().timelines[leadId].tasks).toEqual([]));
});

test('a lead that was given away takes its history out of storage', async () => {
  const { agent, manager, change, leads, noteOn } = await agentWithLeads(1);
  await noteOn(leads[0], 'Budget is 90 lakh');
  const phone = await syncedPhone(agent);
  await hasAllHistory(phone);
  await phone.quit();

  const move = { leadId: leads[0].id, fromOwnerId: agent.id, toOwnerId: manager.id };
  await change(manager, 'reassignLead', move);
  await phone.start();
  await phone.synced();
  await phone.quit();

  expect([...phone.storage.values.values()].join()).not.toContain('"summary":"Budget is 90 lakh"');
});

test('search reads a colleague’s note and an unsent one, without the lead being opened', async () => {
  const { agent, leads, noteOn } = await agentWithLeads(1);
  const leadId = leads[0].id;
  await noteOn(leads[0], 'Asked about a child plan');
  const phone = await syncedPhone(agent);
  await hasAllHistory(phone);

  phone.goOffline();
  await phone.save('logActivity', { leadId, type: 'note', summary: 'Daughter is six' });

  expect(selectSearchScope(phone.state()).notes.get(leadId)).toEqual([
    'Asked about a child plan',
    'Daughter is six',
  ]);
});
