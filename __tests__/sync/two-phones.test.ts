import { createTeam } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';

test('of a member’s two phones, an older move that arrives second loses, with a note', async () => {
  const team = await createTeam();
  const lead = await team.addLead({ ownerId: team.agent.id });
  const [offlinePhone, onlinePhone] = await Promise.all([team.agent, team.agent].map(syncedPhone));
  const moveTo = toStageId => ({ leadId: lead.id, fromStageId: 'contact', toStageId });
  offlinePhone.goOffline();
  await offlinePhone.save('moveLead', moveTo('won'));
  await onlinePhone.save('moveLead', moveTo('demo'));
  await onlinePhone.synced();

  offlinePhone.goOnline();
  await offlinePhone.synced();

  expect((await team.readLead(lead.id)).stageId).toBe('demo');
  expect(offlinePhone.state().conflictNotes).toMatchObject([
    { conflicts: [{ field: 'stageId', mine: 'won', theirs: 'demo' }] },
  ]);
});
