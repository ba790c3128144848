import { selectOpenTasks } from '../../src/store/selectors/timeline';
import { createFormatOneTeam } from '../support/formatOne';
import { SyncPhone } from '../support/SyncPhone';

async function updatedPhone({ agent, agentsStorage }, { isOnline }) {
  const phone = new SyncPhone(agent);
  phone.storage.values = agentsStorage;
  phone.isOnline = isOnline;
  return phone.setUp(agent);
}

test('a phone of 1.0 opens with its leads and its unsent work, offline', async () => {
  const phone = await updatedPhone(await createFormatOneTeam(), { isOnline: false });

  expect(phone.lead('open')).toMatchObject({ city: 'Nashik', stageId: 'demo', company: null });
  expect(phone.lead('unsent')).toMatchObject({ secondPhone: null, lastRemark: 'Met at the expo' });
  expect(selectOpenTasks(phone.state()).map(task => task.kind)).toEqual(['todo', 'todo']);
});

test('it opens the same way a second time', async () => {
  const phone = await updatedPhone(await createFormatOneTeam(), { isOnline: false });
  const leads = phone.leads();

  await phone.restart();

  expect(phone.leads()).toEqual(leads);
});

test('the ops that 1.0 left unsent all arrive', async () => {
  const team = await createFormatOneTeam();
  const phone = await updatedPhone(team, { isOnline: true });

  await phone.synced();

  expect(phone.refused()).toEqual([]);
  expect(await team.readLead('open')).toMatchObject({ city: 'Nashik', stageId: 'demo' });
  expect(await team.activitiesOf('unsent')).toMatchObject([{ summary: 'Met at the expo' }]);
});

test('a lead that 1.0 stored takes the new fields', async () => {
  const team = await createFormatOneTeam();
  const phone = await updatedPhone(team, { isOnline: true });

  const edit = { before: { company: null }, after: { company: 'Joshi Traders' } };
  await phone.save('editLead', { leadId: 'won', ...edit });
  await phone.synced();

  expect(await team.readLead('won')).toMatchObject({ ...edit.after, wonById: team.agent.id });
});

test('the server takes a new lead from a phone that still runs 1.0', async () => {
  const team = await createFormatOneTeam();
  const queue = JSON.parse(team.agentsStorage.get(`user/${team.agent.id}/queue/0`));
  const { op, payload } = Object.values(queue).find(each => each.op === 'createLead');

  await team.change(team.agent, op, payload);

  expect(await team.readLead('unsent')).toMatchObject({ name: 'Anil Desai', dealName: null });
});
