import { screen } from '@testing-library/react-native';
import { openApp, openTab, tap, type } from '../support/app';
import { createTeam, createWorkspace } from '../support/server';
import { addTask } from './addTask';

async function openLeadsTasks() {
  await openTab('Leads');
  await tap(/Kiran Rao/);
  await screen.findByRole('tab', { name: 'Timeline' });
  await openTab('Tasks');
}

test('offline, a task is added to a lead and ticked off there', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead();
  const phone = await openApp(admin);
  phone.goOffline();
  await openLeadsTasks();

  await tap('Add task');
  await type('Task', 'Book a site visit');
  await tap('Save');
  await tap('Book a site visit', 'checkbox');

  expect(
    await screen.findByRole('checkbox', { name: 'Book a site visit', checked: true }),
  ).toBeOnTheScreen();
});

test('an Agent sees her Manager’s task on her lead, and cannot tick it', async () => {
  const { data, manager, agent, addLead } = await createTeam();
  const lead = await addLead({ ownerId: agent.id });
  await addTask(data, manager, { leadId: lead.id });
  await openApp(agent);

  await openLeadsTasks();

  expect(await screen.findByText('For Manoj Verma')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
