import { restoreLead } from '../../domain/setup/calls';
import { DAY } from '../../domain/time';
import { readAll } from '../../functions/src/core/records';
import { recordOptOut } from '../../functions/src/sequences/optOuts';
import { eraseDeletedLeads } from '../../functions/src/setup/eraseDeletedLeads';
import { readDeletedLeads } from '../../src/api/deletedLeads';
import { eventually } from '../support/eventually';
import { callAs, createTeam, refusal, services, takeTurnsOn } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';

takeTurnsOn('eraseDeletedLeads');

let team;
beforeEach(async () => {
  team = await createTeam();
});

const deletedDaysAgo = days =>
  team.addLead({ ownerId: team.agent.id, deletedAt: Date.now() - days * DAY });
const restore = lead => callAs(team.admin, restoreLead, { leadId: lead.id });
const erase = () => eraseDeletedLeads(services, Date.now());

test('the list pages through leads that were all deleted in one commit', async () => {
  const deletedAt = Date.now();
  await team.addLeads([{}, ...Array.from({ length: 60 }, () => ({ deletedAt }))]);
  const { firebase } = await syncedPhone(team.admin);
  const first = await readDeletedLeads({ ...firebase, workspaceId: team.data.id }, deletedAt - DAY);
  const second = await first.readNext();
  expect(new Set([...first.leads, ...second.leads].map(lead => lead.id)).size).toBe(60);
  expect(second.readNext).toBeNull();
});

describe('restoring', () => {
  test('brings a lead back to the phone of the owner who deleted it', async () => {
    const lead = await team.addLead({ ownerId: team.agent.id });
    const phone = await syncedPhone(team.agent);
    await phone.save('deleteLead', { leadId: lead.id });
    await phone.synced();
    await restore(lead);
    await eventually(() => expect(phone.leadNames()).toEqual(['Kiran Rao']));
  });

  test('twice makes one entry on the timeline', async () => {
    const lead = await deletedDaysAgo(29);
    await restore(lead);
    await restore(lead);
    expect(await team.activitiesOf(lead.id)).toMatchObject([
      { event: 'restored', byMemberId: team.admin.id },
    ]);
  });

  test('hands the lead of an inactive owner over to the Admin', async () => {
    const lead = await deletedDaysAgo(1);
    await team.data.members.doc(team.agent.id).update({ active: false });
    await restore(lead);
    expect(await team.readLead(lead.id)).toMatchObject({ ownerId: team.admin.id, deletedAt: null });
    expect(await readAll(team.data.departures)).toMatchObject([{ ownerId: team.agent.id }]);
  });

  test('shows an opt-out that came while the lead was deleted', async () => {
    const lead = await team.addLead({ email: 'kiran@example.com', deletedAt: Date.now() });
    await recordOptOut(services, team.data, lead);
    await restore(lead);
    expect(await team.readLead(lead.id)).toMatchObject({ optedOutAt: expect.any(Number) });
  });

  test('is refused after 30 days', async () => {
    await expect(restore(await deletedDaysAgo(30))).rejects.toMatchObject(
      refusal('tooLateToRestore'),
    );
  });
});

describe('the erasing job', () => {
  test('erases only the leads deleted more than 30 days ago', async () => {
    const [, recent, live] = [
      await deletedDaysAgo(31),
      await deletedDaysAgo(29),
      await team.addLead(),
    ];
    await erase();
    expect(new Set(await readAll(team.data.leads))).toEqual(new Set([recent, live]));
  });

  test.each(['activities', 'stageChanges', 'tasks', 'enrolments', 'whatsAppSenders'])(
    'erases a lead’s %s, and no other lead’s',
    async name => {
      const lead = await deletedDaysAgo(31);
      const history = team.data.workspace.collection(name);
      const entry = { fromStageId: null, toStageId: 'contact' };
      await Promise.all([lead.id, 'another'].map(leadId => history.add({ ...entry, leadId })));
      await erase();
      expect(await readAll(history)).toMatchObject([{ leadId: 'another' }]);
    },
  );

  test('takes the lead off a phone that was away all that time', async () => {
    const lead = await team.addLead({ ownerId: team.agent.id });
    const phone = await syncedPhone(team.agent);
    await phone.quit();
    await team.addLead({ ...lead, revision: 2, deletedAt: Date.now() - 31 * DAY });
    await erase();
    await phone.start();
    await phone.synced();
    expect(phone.leads()).toEqual([]);
  });
});

describe('a lead whose phone a live lead has', () => {
  const phone = '+919876543210';
  const addPair = live => team.addLeads([{ id: 'first', phone, deletedAt: Date.now() }, live]);

  test('is not restored until the Admin has been told', async () => {
    const [deleted] = await addPair({ name: 'Meera Shah', secondPhone: phone });

    await expect(restore(deleted)).rejects.toMatchObject({
      reason: { code: 'hasTwin', params: { name: 'Meera Shah' } },
    });
  });

  test('is restored once the Admin accepts it', async () => {
    const [{ id: leadId }] = await addPair({ phone });

    await callAs(team.admin, restoreLead, { leadId, acceptsDuplicate: true });

    expect((await team.readLead(leadId)).deletedAt).toBeNull();
  });

  test('is restored at once if that is another deal of the same person', async () => {
    const [deleted] = await addPair({ phone, personId: 'first' });

    await restore(deleted);

    expect((await team.readLead(deleted.id)).deletedAt).toBeNull();
  });
});
