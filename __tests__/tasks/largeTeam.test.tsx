import { screen, waitFor } from '@testing-library/react-native';
import { pushesTo } from '../../dev/standIns/client';
import { openApp, openTab, tap, type } from '../support/app';
import { createWorkspace } from '../support/server';

let manager;
const agents = [];

beforeAll(async () => {
  const { admin, addMember, addLeads } = await createWorkspace();
  manager = await addMember('Manoj Verma', { role: 'manager' });
  for (let number = 1; number <= 40; number++)
    agents.push(await addMember(`Agent ${number}`, { managerId: manager.id }));
  await addLeads([admin, ...agents].map(owner => ({ ownerId: owner.id })));
});

test('a Manager with 40 Agents has the leads of all of them, and nobody else’s', async () => {
  await openApp(manager);

  expect(await screen.findByLabelText('Total leads: 40')).toBeOnTheScreen();
});

test('a Manager gives a task to the last of 40 Agents, who is alerted', async () => {
  await openApp(manager);
  await openTab('Tasks');

  await tap('Add task');
  await type('Task', 'Book a site visit');
  await tap(/^Assign to:/);
  await type('Search', 'Agent 40');
  await tap('Agent 40', 'radio');
  await tap('Save');

  await waitFor(async () =>
    expect(await pushesTo(agents[39].id)).toMatchObject([
      { body: expect.stringContaining('Book a site visit') },
    ]),
  );
});
