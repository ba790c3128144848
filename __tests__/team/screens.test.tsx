import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { reportExport } from '../../domain/team/calls';
import { readAll, readOne } from '../../functions/src/core/records';
import { choose, expectGone, openApp, openTab, pickDate, tap, type } from '../support/app';
import { eventually } from '../support/eventually';
import { callAs, createTeam, createWorkspace } from '../support/server';
import { addTask } from '../tasks/addTask';
import { saveAnyway } from './saveAnyway';

let team;
beforeEach(async () => {
  team = await createTeam();
});

const expectLabel = async label => expect(await screen.findByLabelText(label)).toBeOnTheScreen();
const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

async function priyaCalls() {
  const lead = await team.addLead({ ownerId: team.agent.id });
  const call = { type: 'call', outcome: 'interested', summary: 'Wants a 2 BHK' };
  await team.change(team.agent, 'logActivity', { leadId: lead.id, ...call });
}

async function openFromSettings(member, link) {
  await openApp(member);
  await openTab('Settings');
  await tap(link);
}

describe('Team today on Home', () => {
  test('a count of calls opens those calls', async () => {
    await priyaCalls();
    await openApp(team.manager);
    await tap('Calls, Priya Nair: 1');

    await expectText('Wants a 2 BHK');
  });

  test('a count of waiting enquiries opens just that member’s', async () => {
    await team.addLeads([
      { name: 'Anil', origin: 'form', ownerId: team.agent.id },
      { name: 'Bhavna', origin: 'form', ownerId: team.otherAgent.id },
    ]);
    await openApp(team.admin);
    await tap('Enquiries waiting, Priya Nair: 1');

    await expectGone('Bhavna');
    await expectText('Anil');
  });

  test('coming back within minutes asks for nothing, until the Manager counts again', async () => {
    const phone = await openApp(team.manager);
    await expectLabel('Calls, Priya Nair: 0');
    await priyaCalls();
    await openTab('Settings');
    await openTab('Home');
    phone.comeBack();
    expect(screen.queryByText(/Counting…/)).not.toBeOnTheScreen();

    await tap('Count again');

    expect(screen.getByText(/Counting…/)).toBeOnTheScreen();
    await expectLabel('Calls, Priya Nair: 1');
  });

  test('offline after a restart, it shows the last figures with their time', async () => {
    await priyaCalls();
    const phone = await openApp(team.manager);
    await expectLabel('Calls, Priya Nair: 1');
    act(() => phone.goOffline());
    await phone.restart();

    await expectLabel('Calls, Priya Nair: 1');
    await expectText(/^Last counted: .+ [ap]m\. New figures come when you are online\.$/);
  });

  test('an Agent’s Home has her target and no team', async () => {
    await team.data.members.doc(team.agent.id).update({ target: { measure: 'deals', amount: 4 } });
    await team.addLead({ ownerId: team.agent.id, stageId: 'won' });
    await openApp(team.agent);

    await expectText('1 deal won of 4 deals');
    expect(screen.queryByText('Team today')).not.toBeOnTheScreen();
  });
});

test('a solo user sets a target, and Home shows it with what is won and expected', async () => {
  const { admin, addLeads } = await createWorkspace();
  await addLeads([
    { stageId: 'won', dealValue: 200_000 },
    { dealValue: 150_000, expectedCloseDate: dayjs().format('YYYY-MM-DD') },
  ]);
  await openFromSettings(admin, 'My target and leave');
  await tap('Set a target');
  await type('Value to win each month', '5 L');
  await tap('Save');
  await screen.findByText('Change the target');
  await tap('Back');
  await openTab('Home');

  await expectLabel('Your month: ₹2L won of ₹5L, ₹1.5L more expected to close');
});

test('a Manager sets an Agent’s leave from Home, to the end of the chosen day', async () => {
  const lastDay = dayjs().add(3, 'day');
  await openApp(team.manager);
  await tap(/^Priya Nair/);
  await tap(/^Away until:/);
  await pickDate(lastDay.valueOf());
  await screen.findByRole('button', { name: 'End the leave now', disabled: false });

  const { backAt } = await readOne(team.data.members.doc(team.agent.id));
  expect(backAt).toBe(lastDay.add(1, 'day').startOf('day').valueOf());
});

test('a Manager ticks off an Agent’s own task in the team’s view', async () => {
  const task = await addTask(team.data, team.agent);
  await openApp(team.manager);
  await openTab('Tasks');
  await openTab('Team');
  await tap(task.title, 'checkbox');

  await expectText('No open tasks in your team');
  await eventually(async () =>
    expect((await readOne(team.data.tasks.doc(task.id))).done).toBe(true),
  );
});

test('an Admin settles a clash by giving both leads to one Agent', async () => {
  const { second } = await saveAnyway(team, { owner: team.agent, saver: team.otherAgent });
  await openFromSettings(team.admin, 'Clashes');
  await tap('Reassign');
  await tap('Give both to Priya Nair');

  await expectText('No clashes');
  await eventually(async () =>
    expect((await team.readLead(second.id)).ownerId).toBe(team.agent.id),
  );
});

test('an Admin reads who took the list, and switches export off', async () => {
  const report = {
    id: 'one',
    workspaceId: team.data.id,
    count: 91,
    format: 'xlsx',
    at: Date.now(),
  };
  await callAs(team.agent, reportExport, report);
  await openFromSettings(team.admin, 'Exports and log');
  await expectText('Priya Nair exported 91 leads to Excel');

  await tap(/^Agents can export/, 'switch');

  await expectText('Asha Deshpande switched export off for Agents');
});

test('an Admin adds a rule with two conditions, and tries a sample lead on it', async () => {
  await openFromSettings(team.admin, 'Assignment rules');
  await tap('Add rule');
  await type('City', 'Pune');
  await tap('Add another name or spelling');
  await type('City 2', 'PCMC');
  await tap('Add a condition');
  await choose('And also by', 'Deal value');
  await type('At least', '50 L');
  await tap(/^Give them to/);
  await tap(/Priya Nair/, 'checkbox');
  await tap('Done');
  await tap('Save');
  await expectText('City is Pune or PCMC, and Deal value is ₹50,00,000 or more');

  await type('City', 'Pune, MH');
  await expectText('Asha Deshpande would get this lead');
  await type('Deal value', '1 Cr');
  await expectText('Priya Nair would get this lead');
});

test('a rule with a blank condition is not saved, and says what is missing', async () => {
  await openFromSettings(team.admin, 'Assignment rules');
  await tap('Add rule');
  await tap('Save');

  expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);
  expect(await readAll(team.data.rules)).toEqual([]);
});

test('an Admin shares out everything else, with no other rule', async () => {
  await openFromSettings(team.admin, 'Assignment rules');
  await tap(/^Everything else/);
  await tap(/^Give them to/);
  await tap(/Priya Nair/, 'checkbox');
  await tap(/Rohan Shetty/, 'checkbox');
  await tap('Done');
  await tap('Save');

  await expectText('In turn to Priya Nair, Rohan Shetty');
});
