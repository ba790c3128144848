import { createTeam } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';

let team, lead, offlinePhone, onlinePhone;

const move = (phone, fromStageId, toStageId) =>
  phone.save('moveLead', { leadId: lead.id, fromStageId, toStageId });
const stageOnServer = async () => (await team.readLead(lead.id)).stageId;

beforeEach(async () => {
  team = await createTeam();
  lead = await team.addLead({ ownerId: team.agent.id });
  [offlinePhone, onlinePhone] = await Promise.all([team.agent, team.agent].map(syncedPhone));
  offlinePhone.goOffline();
  await move(offlinePhone, 'contact', 'won');
  await move(onlinePhone, 'contact', 'demo');
});

async function reconnect() {
  await onlinePhone.synced();
  offlinePhone.goOnline();
  await offlinePhone.synced();
}

test('of a member’s two phones, the first to reach the server wins, and the other shows a note', async () => {
  await reconnect();

  expect(await stageOnServer()).toBe('demo');
  expect(offlinePhone.state().conflictNotes).toMatchObject([
    { conflicts: [{ field: 'stageId', mine: 'won', theirs: 'demo' }] },
  ]);
});

test('a move out and back on one phone does not cost the other phone’s move', async () => {
  await move(onlinePhone, 'demo', 'contact');

  await reconnect();

  expect(await stageOnServer()).toBe('won');
});
