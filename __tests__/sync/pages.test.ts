import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { EVERYONE } from '../../domain/leads/carrying';
import { readLeads } from '../../domain/ops/calls';
import { SECOND } from '../../domain/time';
import { selectLeads } from '../../src/store/selectors/leads';
import { eventually } from '../support/eventually';
import { callAs, createTeam, createWorkspace, refusal } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';

let team;

beforeEach(async () => {
  team = await createTeam();
});

const request = owner => ({ workspaceId: team.data.id, owner, after: null, size: 100 });
const importFor = (member, count, updatedAt = Date.now()) =>
  team.addLeads(Array.from({ length: count }, () => ({ ownerId: member.id, updatedAt })));

test.each(['agent', 'manager', 'admin'])(
  'a page gives the %s exactly what the rules would',
  async role => {
    const members = [team.admin, team.manager, team.agent, team.otherAgent];
    await team.addLeads(members.map(({ id }) => ({ ownerId: id })));
    const leads = collection((await syncedPhone(team[role])).firebase.db, team.data.leads.path);
    const idsOf = records => records.map(({ id }) => id).sort();

    for (const owner of [EVERYONE, ...members.map(({ id }) => id)]) {
      const byRules = await getDocsFromServer(
        owner === EVERYONE ? leads : query(leads, where('ownerId', '==', owner)),
      ).then(
        ({ docs }) => idsOf(docs),
        ({ code }) => code === 'permission-denied' && 'notAllowed',
      );
      const byPage = await callAs(team[role], readLeads, request(owner)).then(
        ({ json }) => idsOf(JSON.parse(json)),
        ({ reason }) => reason.code,
      );
      expect(byPage).toEqual(byRules);
    }
  },
);

test.each([
  ['another workspace’s Admin', async () => (await createWorkspace()).admin],
  ['a deactivated Admin', () => team.addMember('Sana', { role: 'admin', active: false })],
])('%s gets no page', async (_, stranger) => {
  await expect(callAs(await stranger(), readLeads, request(EVERYONE))).rejects.toMatchObject(
    refusal('notMember'),
  );
});

test('a sign-in from before a password change gets no page', async () => {
  await team.data.members.doc(team.admin.id).update({ minAuthTime: Date.now() });

  await expect(callAs(team.admin, readLeads, request(EVERYONE))).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a page travels compressed', async () => {
  await importFor(team.agent, 20);
  const { auth, functionsUrl } = (await syncedPhone(team.admin)).firebase;

  const reply = await fetch(`${functionsUrl}/${readLeads.group}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await auth.currentUser.getIdToken()}`,
      'content-type': 'application/json',
      'accept-encoding': 'gzip',
    },
    body: JSON.stringify({ data: { name: readLeads.name, input: request(EVERYONE) } }),
  });

  expect(reply.headers.get('content-encoding')).toBe('gzip');
});

test.each(['agent', 'manager', 'admin'])(
  'an import reaches the %s’s open phone whole',
  async role => {
    const phone = await syncedPhone(team[role]);

    await importFor(team.agent, 40);
    await importFor(team.agent, 40);

    await eventually(() => expect(phone.leads()).toHaveLength(80));
  },
);

test('an import made while the phone was off is there once it has synced', async () => {
  const phone = await syncedPhone(team.agent);
  await phone.quit();
  await importFor(team.agent, 40);

  await phone.start();
  await phone.synced();

  expect(phone.leads()).toHaveLength(40);
});

describe('behind an import that an open phone has heard of', () => {
  let phone, old;

  beforeEach(async () => {
    [old] = await importFor(team.agent, 1, 1);
    phone = await syncedPhone(team.agent);
    await importFor(team.agent, 10);
    await eventually(() => expect(phone.leads()).toHaveLength(11));
  });

  test('a write that lands late is not missed', async () => {
    await importFor(team.agent, 1, Date.now() - 10 * SECOND);

    await eventually(() => expect(phone.leads()).toHaveLength(12));
  });

  test('nor is a deletion', async () => {
    const at = new Date(Date.now() - 10 * SECOND);
    await team.data.leads.doc(old.id).update({ deletedAt: at, updatedAt: at, revision: 2 });

    await eventually(() => expect(phone.lead(old.id)).toBeUndefined());
  });
});

test.each(['agent', 'manager'])(
  'the %s’s call changes the list of leads once, though it is queued, answered and echoed',
  async role => {
    const [lead] = await importFor(team.agent, 1);
    const phone = await syncedPhone(team[role]);
    const lists = new Set();
    const { store } = phone.session;
    store.subscribe(() => lists.add(selectLeads(store.getState())));

    await phone.save('logActivity', { leadId: lead.id, type: 'call' });
    await phone.synced();
    // The echo has come once a later change has.
    await importFor(team.agent, 1);
    await eventually(() => expect(phone.leads()).toHaveLength(2));

    expect([...lists].filter(list => list.length === 1 && list[0].lastContactAt)).toHaveLength(1);
  },
);
