import { importLeads, undoImport } from '../../domain/importing/calls';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { personOf, UNDATED } from '../../domain/model/lead';
import { readAll } from '../../functions/src/core/records';
import { readWorkspace } from '../../functions/src/core/workspaceData';
import { receiveEnquiry } from '../../functions/src/intake/receiveEnquiries';
import { withImportLock } from '../../functions/src/importing/importLock';
import { importsIn, summariesIn } from '../../functions/src/importing/records';
import { callAs, createTeam, refusal, services } from '../support/server';
import { clientBook, importCsv, leadsIn, peopleCsv, requestFor } from './support';

let team;
beforeEach(async () => {
  team = await createTeam();
});

describe('a new lead', () => {
  test('takes its stage, created date and note from its row', async () => {
    await importCsv(
      team,
      team.admin,
      'Name,Phone,Stage,Created,Notes\nAsha,9876500101,won,3/4/2025 09:30,Paid',
    );

    const at = Date.parse('2025-04-03T09:30+05:30');
    const [lead] = await leadsIn(team);
    expect(lead).toMatchObject({ origin: 'import', stageId: 'won', createdAt: at, wonAt: at });
    expect(await team.activitiesOf(lead.id)).toMatchObject([
      { type: 'note', summary: 'Notes: Paid' },
    ]);
  });

  test('has its remarks as an imported note, which is nobody’s activity', async () => {
    await importCsv(team, team.admin, 'Name,Phone,Remarks\nAsha,9876500101,Paid');

    const [lead] = await leadsIn(team);
    expect(lead.lastRemark).toBe('Remarks: Paid');
    expect(await team.activitiesOf(lead.id)).toMatchObject([
      { event: 'imported', byMemberId: null },
    ]);
  });

  test('that is an existing client is won, in no month', async () => {
    await importCsv(team, team.admin, peopleCsv(1), { areClients: true });

    expect(await leadsIn(team)).toMatchObject([{ stageId: 'won', wonAt: UNDATED }]);
  });

  test('brings its source into Settings, in one spelling', async () => {
    await importCsv(
      team,
      team.agent,
      'Name,Phone,Source\nAsha,9876500101,Expo\nKiran,9876500102,EXPO',
    );

    expect((await readWorkspace(team.data)).sources.filter(name => /expo/i.test(name))).toEqual([
      'Expo',
    ]);
  });

  test('has no first stage change, so it fires no trigger', async () => {
    await importCsv(team, team.admin, peopleCsv(1));

    expect(await readAll(team.data.stageChanges)).toEqual([]);
  });
});

describe.each([3, 300])('in a file of %i rows', size => {
  test('a row that matches a lead is skipped', async () => {
    await team.addLead({ phone: '+919876500001' });

    const { counts } = await importCsv(team, team.admin, peopleCsv(size));

    expect(counts).toMatchObject({ created: size - 1, skipped: 1 });
  });

  test('a row that matches only a deleted lead is created', async () => {
    await team.addLead({ phone: '+919876500001', deletedAt: Date.now() });

    expect((await importCsv(team, team.admin, peopleCsv(size))).counts.created).toBe(size);
  });
});

describe('a policy register whose matches are kept', () => {
  const importRegister = () =>
    importCsv(team, team.admin, clientBook('policy-register.csv'), { onMatch: 'keep' });

  test('makes one person of a client’s two policies, and another of his wife', async () => {
    await importRegister();

    const [term, health, wife] = (await leadsIn(team)).map(personOf);
    expect([term === health, term === wife]).toEqual([true, false]);
  });

  test('adds nothing when it is imported again', async () => {
    await importRegister();

    expect((await importRegister()).counts).toMatchObject({ created: 0, skipped: 4 });
  });

  test('is undone whole', async () => {
    const { importId } = await importRegister();

    expect(await callAs(team.admin, undoImport, { importId })).toEqual({ removed: 3, kept: 0 });
  });
});

test('people who enquire during an import get one lead each', async () => {
  async function enquireOneByOne() {
    for (let at = 0; at < 12; at++) {
      const fields = { ...BLANK_FIELDS, name: `Lead ${at}`, phone: `+91${9876500000 + at}` };
      await receiveEnquiry(services, team.data, { id: `enquiry${at}`, origin: 'form', fields });
    }
  }

  await Promise.all([importCsv(team, team.admin, peopleCsv(300)), enquireOneByOne()]);

  expect(await leadsIn(team)).toHaveLength(300);
});

describe('no row is imported twice', () => {
  test('when the same import is sent twice at once', async () => {
    const request = await requestFor(team, team.admin, peopleCsv(20));

    const [first, second] = await Promise.all(
      [1, 2].map(() => callAs(team.admin, importLeads, request)),
    );

    expect(second).toEqual(first);
    expect(await leadsIn(team)).toHaveLength(20);
  });

  test('when two members import the same file at once', async () => {
    await Promise.all(
      [team.admin, team.agent].map(member => importCsv(team, member, peopleCsv(20))),
    );

    expect(await leadsIn(team)).toHaveLength(20);
  });

  test('when an import that was cut short is sent again', async () => {
    const { request, importId } = await importCsv(team, team.admin, peopleCsv(10));
    const unwritten = (await leadsIn(team)).slice(4);
    await Promise.all(unwritten.map(lead => team.data.leads.doc(lead.id).delete()));
    await summariesIn(team.data).doc(importId).delete();

    const { counts } = await callAs(team.admin, importLeads, request);

    expect(counts).toMatchObject({ created: 10, skipped: 0 });
    expect(await leadsIn(team)).toHaveLength(10);
  });
});

test('an import is told to wait while another goes on running', async () => {
  const whileHeld = withImportLock(services, team.data, () =>
    importCsv(team, team.admin, peopleCsv(1)),
  );

  await expect(whileHeld).rejects.toMatchObject(refusal('busy'));
});

test('a lock left by a server that died does not block imports for good', async () => {
  await team.data.workspace
    .collection('importLocks')
    .doc('current')
    .set({ expiresAt: new Date(Date.now() - 1) });

  expect((await importCsv(team, team.admin, peopleCsv(1))).counts.created).toBe(1);
});

test('a member cannot fetch a colleague’s summary by sending its id', async () => {
  const { importId } = await importCsv(team, team.admin, peopleCsv(1));

  await expect(importCsv(team, team.agent, peopleCsv(1), { importId })).rejects.toMatchObject(
    refusal('notAllowed'),
  );
});

test('a deactivated member cannot import', async () => {
  await team.data.members.doc(team.agent.id).update({ active: false });

  await expect(importCsv(team, team.agent, peopleCsv(1))).rejects.toMatchObject(
    refusal('notMember'),
  );
});

const rowsNumbered = numbers => ({
  table: { headings: [], rows: numbers.map(number => ({ number, cells: [] })) },
});

test.each([
  ['no column for a phone or an email', { mapping: { name: [0] } }],
  ['a field that files cannot set', { mapping: { name: [0], phone: [1], deletedAt: [2] } }],
  ['5,001 rows', rowsNumbered(Array.from({ length: 5001 }, (_, at) => at + 1))],
  ['two rows of one number', rowsNumbered([2, 2])],
])('a request with %s is refused, and nothing is saved', async (_, change) => {
  await expect(importCsv(team, team.admin, peopleCsv(1), change)).rejects.toMatchObject(
    refusal('badInput'),
  );
  expect(await readAll(importsIn(team.data))).toEqual([]);
});
