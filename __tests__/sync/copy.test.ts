import { MOST_LEADS_CARRIED } from '../../domain/leads/carrying';
import { departureOf } from '../../domain/leads/lifecycle';
import { DAY, MINUTE } from '../../domain/time';
import { accountReceived } from '../../src/store/account';
import { limitExceeded, ownersChosen } from '../../src/store/feeds';
import { leadsReceived } from '../../src/store/leads';
import { selectDownload } from '../../src/store/selectors/leads';
import { selectSyncStatus } from '../../src/store/selectors/syncStatus';
import { eventually } from '../support/eventually';
import { createTeam } from '../support/server';
import { syncedPhone, SyncPhone } from '../support/SyncPhone';

let team;
let lead;

beforeEach(async () => {
  team = await createTeam();
  [lead] = await team.addLeads([
    { name: 'Of Priya', ownerId: team.agent.id, nextFollowUpAt: Date.now() },
    { name: 'Of Manoj', ownerId: team.manager.id },
    { name: 'Of Rohan', ownerId: team.otherAgent.id },
  ]);
});

const reassign = (from, to) =>
  team.change(team.admin, 'reassignLead', {
    leadId: lead.id,
    fromOwnerId: from.id,
    toOwnerId: to.id,
  });
const storedText = phone => [...phone.storage.values.values()].join();

/** A listener is denied for a moment when access changes, and the app logs that. */
const expectDenials = () => jest.spyOn(console, 'warn').mockImplementation();

test.each([
  ['agent', ['Of Priya']],
  ['manager', ['Of Manoj', 'Of Priya']],
  ['admin', ['Of Manoj', 'Of Priya', 'Of Rohan']],
])('the %s’s phone holds %j', async (role, names) => {
  const phone = await syncedPhone(team[role]);

  expect(phone.leadNames()).toEqual(names);
});

test('the copy opens after a restart with no network', async () => {
  const phone = await syncedPhone(team.agent);
  phone.goOffline();

  await phone.restart();

  expect(phone.leadNames()).toEqual(['Of Priya']);
});

test('a colleague’s change arrives by itself', async () => {
  const phone = await syncedPhone(team.agent);

  await team.change(team.manager, 'moveLead', {
    leadId: lead.id,
    fromStageId: 'contact',
    toStageId: 'demo',
  });

  await eventually(() => expect(phone.lead(lead.id).stageId).toBe('demo'));
});

test('the timeline of a lead that is due is fetched ahead', async () => {
  await team.change(team.agent, 'logActivity', {
    leadId: lead.id,
    type: 'note',
    summary: 'Prefers evenings',
  });

  const phone = await syncedPhone(team.agent);

  await eventually(() =>
    expect(phone.state().timelines[lead.id].activities).toMatchObject([
      { summary: 'Prefers evenings' },
    ]),
  );
});

test('a lead reassigned while the phone was off leaves it, with its timeline', async () => {
  const phone = await syncedPhone(team.agent);
  await eventually(() => expect(phone.state().timelines).toHaveProperty(lead.id));
  await phone.quit();
  await reassign(team.agent, team.otherAgent);

  await phone.start();
  await phone.synced();
  await phone.quit();

  expect([...phone.storage.values].join()).not.toContain(lead.id);
});

test('a lead that left and came back while the phone was off stays', async () => {
  const phone = await syncedPhone(team.agent);
  await phone.quit();
  await reassign(team.agent, team.otherAgent);
  await reassign(team.otherAgent, team.agent);

  await phone.start();
  await phone.synced();

  expect(phone.leadNames()).toEqual(['Of Priya']);
});

test('a lead reassigned within a Manager’s team stays on their phone', async () => {
  const phone = await syncedPhone(team.manager);

  await reassign(team.agent, team.manager);

  await eventually(() => expect(phone.lead(lead.id).ownerId).toBe(team.manager.id));
});

test('a deleted lead leaves the phone', async () => {
  const phone = await syncedPhone(team.agent);

  await team.change(team.admin, 'deleteLead', { leadId: lead.id });

  await eventually(() => expect(phone.leads()).toEqual([]));
});

test('a change of team swaps the Agents’ leads on a Manager’s phone', async () => {
  expectDenials();
  const phone = await syncedPhone(team.manager);

  await team.data.members.doc(team.manager.id).update({ teamIds: [team.otherAgent.id] });

  await eventually(() => expect(phone.leadNames()).toEqual(['Of Manoj', 'Of Rohan']));
});

test('an Admin made an Agent keeps only their own leads', async () => {
  expectDenials();
  await team.addLead({ name: 'Of Asha' });
  const phone = await syncedPhone(team.admin);

  await team.data.members.doc(team.admin.id).update({ role: 'agent' });

  await eventually(() => expect(phone.leadNames()).toEqual(['Of Asha']));
});

test('deactivation wipes the copy from storage', async () => {
  expectDenials();
  const phone = await syncedPhone(team.agent);
  await eventually(() => expect(storedText(phone)).toContain('Of Priya'));

  await team.data.members.doc(team.agent.id).update({ active: false });

  await eventually(() => expect(storedText(phone)).not.toMatch(/Of Priya|Sahyadri|Manoj/));
});

test('an Admin can carry some members’ leads, and switch', async () => {
  const phone = await syncedPhone(team.admin);

  phone.session.store.dispatch(ownersChosen([team.agent.id]));
  expect(phone.leadNames()).toEqual(['Of Priya']);

  phone.session.store.dispatch(ownersChosen([team.otherAgent.id]));
  await eventually(() => expect(phone.leadNames()).toEqual(['Of Rohan']));
});

test('a download that was cut off goes on from where it stopped', async () => {
  await team.addLeads(Array.from({ length: 700 }, () => ({ updatedAt: Date.now() - DAY })));
  const phone = await new SyncPhone(team.admin).setUp(team.admin);
  await new Promise(resolve => {
    const stop = phone.session.store.subscribe(() => {
      if (!selectDownload(phone.state())?.received) return;
      stop();
      phone.goOffline();
      resolve();
    });
  });
  await phone.restart();
  expect(selectDownload(phone.state())).toEqual({ received: 500, total: 703 });

  phone.goOnline();
  await phone.synced();

  expect(phone.leads()).toHaveLength(703);
});

test('a download that is moving again no longer says that the server is not answering', async () => {
  await team.addLeads(Array.from({ length: 500 }, () => ({ updatedAt: Date.now() - DAY })));
  const phone = await syncedPhone(team.admin);
  const { store } = phone.session;
  phone.line.cut();
  store.dispatch(ownersChosen([team.agent.id]));
  store.dispatch(ownersChosen(null));
  await eventually(() => expect(selectSyncStatus(phone.state()).isStalled).toBe(true));
  const statuses = [];
  store.subscribe(() => statuses.push(selectSyncStatus(store.getState())));

  phone.line.mend();
  await phone.synced();

  expect(statuses.find(status => status.download?.received >= 500).isStalled).toBe(false);
});

/** A phone that is off, and holds `count` leads that changed just before its last sync. */
async function phoneLastSyncedAt(lastSync, member, count) {
  await team.addLeads(
    Array.from({ length: count }, () => ({ ownerId: member.id, updatedAt: lastSync - MINUTE })),
  );
  const phone = await syncedPhone(member);
  await phone.quit();
  const feedsKey = `user/${member.id}/feeds`;
  phone.storage.values.set(
    feedsKey,
    phone.storage.values.get(feedsKey).replace(/"syncedAt":\d+/, `"syncedAt":${lastSync}`),
  );
  return phone;
}

test.each([5, 50])('a write that landed late, behind %i newer ones, is not missed', async count => {
  const lastSync = Date.now() - DAY;
  const phone = await phoneLastSyncedAt(lastSync, team.admin, count);
  const late = await team.addLead({ updatedAt: lastSync - 2 * MINUTE });

  await phone.start();
  await phone.synced();

  expect(phone.lead(late.id)).toBeDefined();
});

test.each(['agent', 'admin'])(
  'a deletion behind many changes that the %s’s phone holds is not missed',
  async role => {
    const lastSync = Date.now() - DAY;
    const old = await team.addLead({ ownerId: team[role].id, updatedAt: lastSync - DAY });
    const phone = await phoneLastSyncedAt(lastSync, team[role], 50);
    const at = new Date(lastSync - 2 * MINUTE);
    await team.data.leads.doc(old.id).update({ deletedAt: at, updatedAt: at, revision: 2 });

    await phone.start();
    await phone.synced();

    expect(phone.lead(old.id)).toBeUndefined();
  },
);

test('a lead erased while the phone was off leaves it, though its member was promoted', async () => {
  const lastSync = Date.now() - DAY;
  const phone = await phoneLastSyncedAt(lastSync, team.agent, 0);
  await team.data.leads.doc(lead.id).delete();
  const departure = departureOf(lead, lastSync);
  await team.data.departures.doc(departure.id).set({ ...departure, updatedAt: new Date(lastSync) });
  await team.data.members.doc(team.agent.id).update({ role: 'admin' });
  phone.goOffline();
  await phone.start();
  phone.session.store.dispatch(accountReceived({ me: { ...team.agent, role: 'admin' } }));

  phone.goOnline();
  await phone.synced();

  expect(phone.leadNames()).toEqual(['Of Manoj', 'Of Rohan']);
});

test('leads that would take a phone past its limit are not downloaded', async () => {
  const phone = await syncedPhone(team.admin);
  const { dispatch } = phone.session.store;
  dispatch(ownersChosen([team.agent.id]));
  dispatch(
    leadsReceived(
      Array.from({ length: MOST_LEADS_CARRIED - 1 }, (_, n) => ({ ...lead, id: `lead-${n}` })),
    ),
  );

  dispatch(ownersChosen([team.agent.id, team.otherAgent.id]));

  await eventually(() => expect(phone.state().feeds.isOverLimit).toBe(true));
  expect(phone.leads().length).toBe(MOST_LEADS_CARRIED);
});

test('an Admin with too many leads who is made an Agent has nothing to choose', async () => {
  const phone = await syncedPhone(team.admin);
  phone.session.store.dispatch(limitExceeded());

  await team.data.members.doc(team.admin.id).update({ role: 'agent' });
  await eventually(() => expect(phone.state().account.me.role).toBe('agent'));

  expect(phone.state().feeds.isOverLimit).toBe(false);
});

test('storage that cannot be read is not written over', async () => {
  const phone = await syncedPhone(team.agent);
  await phone.quit();
  const before = new Map(phone.storage.values);
  phone.storage.failsToRead = true;

  await expect(phone.start()).rejects.toThrow('cannot be read');

  expect(phone.storage.values).toEqual(before);
});
