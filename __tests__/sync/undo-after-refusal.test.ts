import { refuse } from '../../domain/refusal';
import { opRefused } from '../../src/store/queue';
import { createTeam } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';
import { arriveInOrder, make } from './twoPhones';

let team, leadId, phone;

beforeEach(async () => {
  team = await createTeam();
  leadId = (await team.addLead({ ownerId: team.agent.id, city: 'Pune' })).id;
  phone = await syncedPhone(team.agent);
  phone.goOffline();
});

const cityEdit = (from, to) => ({ leadId, before: { city: from }, after: { city: to } });
const editCity = (from, to) => make(phone, { op: 'editLead', payload: cityEdit(from, to) });

function refuseFirstOp() {
  const [{ id }] = phone.waiting();
  phone.session.store.dispatch(opRefused({ id, refusal: refuse('serverFault').reason }));
}

test('undoing a refused edit leaves the same value from a colleague', async () => {
  const undo = await editCity('Pune', 'Thane');
  await undo();
  refuseFirstOp();
  await team.change(team.manager, 'editLead', cityEdit('Pune', 'Thane'));

  await arriveInOrder(phone);

  expect((await team.readLead(leadId)).city).toBe('Thane');
});

test('undoing an edit that took over a refused one gives the refused one’s value', async () => {
  await editCity('Pune', 'Thane');
  const undo = await editCity('Thane', 'Nashik');
  await undo();
  refuseFirstOp();

  await arriveInOrder(phone);

  expect((await team.readLead(leadId)).city).toBe('Thane');
});
