import { findDeletedLeadsOfTasks, MOST_TASKS_PER_CHECK } from '../../domain/tasks/calls';
import { callAs, createTeam, createWorkspace, refusal } from '../support/server';
import { addTask } from './addTask';

test('a member learns which of their tasks’ leads are deleted or erased', async () => {
  const { data, agent, addLeads } = await createTeam();
  const [live, deleted] = await addLeads([{}, { deletedAt: Date.now() }]);
  const tasks = await Promise.all(
    [live.id, deleted.id, 'erased'].map(leadId => addTask(data, agent, { leadId })),
  );

  const found = await callAs(agent, findDeletedLeadsOfTasks, {
    taskIds: tasks.map(task => task.id),
  });

  expect(found).toEqual([deleted.id, 'erased']);
});

test('nothing is said about someone else’s task', async () => {
  const { data, admin, agent, addLead } = await createTeam();
  const lead = await addLead({ deletedAt: Date.now() });
  const task = await addTask(data, admin, { leadId: lead.id });

  expect(await callAs(agent, findDeletedLeadsOfTasks, { taskIds: [task.id] })).toEqual([]);
});

test('a deactivated member is refused', async () => {
  const { addMember } = await createWorkspace();
  const former = await addMember('Rohan Shetty', { active: false });

  await expect(callAs(former, findDeletedLeadsOfTasks, { taskIds: [] })).rejects.toMatchObject(
    refusal('notMember'),
  );
});

test('too many tasks at once are refused', async () => {
  const { admin } = await createWorkspace();
  const taskIds = Array(MOST_TASKS_PER_CHECK + 1).fill('task');

  await expect(callAs(admin, findDeletedLeadsOfTasks, { taskIds })).rejects.toMatchObject(
    refusal('badInput'),
  );
});
