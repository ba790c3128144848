import { screen, waitFor } from '@testing-library/react-native';
import { DAY, HOUR } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { leadUpdate } from '../../functions/src/core/workspaceData';
import { choose, expectGone, openApp, openTab, pickDate, tap, type } from '../support/app';
import { createTeam, createWorkspace } from '../support/server';
import { addTask } from './addTask';

const expectOnServer = (data, tasks) =>
  waitFor(async () => expect(await readAll(data.tasks)).toMatchObject(tasks));

async function openTasks(member) {
  const phone = await openApp(member);
  await openTab('Tasks');
  return phone;
}

test('tasks stand under their headings, the most overdue first', async () => {
  const { data, admin } = await createWorkspace();
  await addTask(data, admin, { title: 'Task C' });
  await addTask(data, admin, { title: 'Task B', dueAt: Date.now() - HOUR });
  await addTask(data, admin, { title: 'Task A', dueAt: Date.now() - DAY });

  await openTasks(admin);

  const lines = await screen.findAllByText(/^Task \w$| · \d$/);
  expect(lines.map(line => line.props.children)).toEqual([
    'Overdue · 2',
    'Task A',
    'Task B',
    'Upcoming · 1',
    'Task C',
  ]);
});

test('the checkbox completes a task', async () => {
  const { data, admin } = await createWorkspace();
  const { title } = await addTask(data, admin);
  await openTasks(admin);

  await tap(title, 'checkbox');

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
  await expectOnServer(data, [{ done: true, doneAt: expect.any(Number) }]);
});

test('a tick that reached the server can be undone after the signal drops', async () => {
  const { data, admin } = await createWorkspace();
  const { title } = await addTask(data, admin);
  const phone = await openTasks(admin);
  await tap(title, 'checkbox');
  await expectOnServer(data, [{ done: true }]);
  await addTask(data, admin, { id: 'z', title: 'A later arrival' });
  await screen.findByText('A later arrival');

  phone.goOffline();
  await tap('Undo');

  expect(await screen.findByRole('checkbox', { name: title, checked: false })).toBeOnTheScreen();
  phone.goOnline();
  await expectOnServer(data, [{ title, done: false, doneAt: null }, {}]);
});

test('a task done last week is listed, and can be reopened', async () => {
  const { data, admin } = await createWorkspace();
  const { title } = await addTask(data, admin, { done: true, doneAt: Date.now() - 7 * DAY });
  await openTasks(admin);

  await openTab('Done');
  await tap(title, 'checkbox');

  expect(await screen.findByText('Nothing done yet')).toBeOnTheScreen();
  await expectOnServer(data, [{ done: false, doneAt: null }]);
});

test('an Agent is not offered Delete on a task from her Manager', async () => {
  const { data, manager, agent } = await createTeam();
  const { title } = await addTask(data, agent, { createdById: manager.id });
  await openTasks(agent);

  await tap(`Edit task: ${title}`);
  await screen.findByRole('heading', { name: 'Edit task' });

  expect(screen.queryByLabelText('Delete task')).not.toBeOnTheScreen();
});

test('passing on a task that was ticked meanwhile says so, and leaves it done', async () => {
  const { data, manager, agent } = await createTeam();
  const task = await addTask(data, agent, { createdById: manager.id });
  await openTasks(manager);
  await openTab('Given to others');
  await tap(`Edit task: ${task.title}`);
  await choose('Assign to', 'Manoj Verma');

  await addTask(data, agent, { ...task, done: true, doneAt: Date.now() });
  await screen.findByRole('checkbox', { checked: true });
  await tap('Save');

  expect(await screen.findByText(/^Changed elsewhere/)).toBeOnTheScreen();
  await expectOnServer(data, [{ assigneeId: agent.id, done: true }]);
});

test('a task added offline outlasts a restart and reaches the server', async () => {
  const { data, admin, addLead } = await createWorkspace();
  const lead = await addLead();
  const dueAt = new Date('2099-04-03T14:30').getTime();
  const phone = await openTasks(admin);
  phone.goOffline();

  await tap('Add task');
  await type('Task', 'Collect KYC papers');
  await tap(/^Due:/);
  await pickDate(dueAt);
  await choose('Lead', 'Kiran Rao');
  await tap('Save');
  await screen.findByRole('checkbox', { name: 'Collect KYC papers' });
  await phone.restart();
  phone.goOnline();

  await expectOnServer(data, [{ title: 'Collect KYC papers', dueAt, leadId: lead.id }]);
});

test('a task’s lead is found by its phone, however that is typed', async () => {
  const { admin, addLeads } = await createWorkspace();
  await addLeads([{ phone: '+919876500101' }, { name: 'Meera Shah', phone: '+919876500102' }]);
  await openTasks(admin);
  await tap('Add task');
  await tap(/^Lead:/);

  await type('Search leads', '098765 00102');

  expect(screen.getByRole('radio')).toHaveTextContent(/Meera Shah/);
});

test('a task with no title is not saved', async () => {
  const { admin } = await createWorkspace();
  await openTasks(admin);

  await tap('Add task');
  await type('Task', '   ');
  await tap('Save');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('editing the title keeps a due time that was changed elsewhere meanwhile', async () => {
  const { data, admin } = await createWorkspace();
  const task = await addTask(data, admin);
  await openTasks(admin);
  await tap(`Edit task: ${task.title}`);
  await type('Task', 'Send the floor plan');

  await addTask(data, admin, { ...task, dueAt: task.dueAt + DAY });
  await tap('Save');

  await expectOnServer(data, [{ title: 'Send the floor plan', dueAt: task.dueAt + DAY }]);
});

test('deleting a task leaves its form without asking about typed text', async () => {
  const { data, admin } = await createWorkspace();
  const { title } = await addTask(data, admin);
  await openTasks(admin);
  await tap(`Edit task: ${title}`);
  await type('Task', 'Never mind');

  await tap('Delete task');
  await tap('Delete');

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
  await expectOnServer(data, []);
});

test('a Manager hands a task of his own to his Agent', async () => {
  const { data, manager, agent } = await createTeam();
  const { title } = await addTask(data, manager);
  await openTasks(manager);

  await tap(`Edit task: ${title}`);
  await choose('Assign to', 'Priya Nair');
  await tap('Save');
  await openTab('Given to others');

  expect(await screen.findByText('For Priya Nair')).toBeOnTheScreen();
  await expectOnServer(data, [{ title, assigneeId: agent.id }]);
});

test('a task on a lead that its assignee cannot see shows, and says nothing of the lead', async () => {
  const { data, admin, agent, addLead } = await createTeam();
  const lead = await addLead({ name: 'Secret Buyer' });
  const { title } = await addTask(data, agent, { leadId: lead.id, createdById: admin.id });
  await openTasks(agent);

  await tap(new RegExp(`^${title}`));

  expect(await screen.findByRole('heading', { name: 'Edit task' })).toBeOnTheScreen();
  expect(screen.queryByText(/Secret Buyer/, { includeHiddenElements: true })).toBeNull();
});

test('a task goes when its lead is deleted, and comes back when it is restored', async () => {
  const { data, admin, agent, addLead, change } = await createTeam();
  const lead = await addLead({ ownerId: agent.id });
  const { title } = await addTask(data, agent, { leadId: lead.id });
  await openTasks(agent);
  await screen.findByText(title);

  await change(admin, 'deleteLead', { leadId: lead.id });
  await expectGone(title);

  await data.leads.doc(lead.id).update(leadUpdate({ deletedAt: null }));
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
