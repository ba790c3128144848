import { createSheet, discardSheet, writeSheetRows } from '../../domain/integrations/calls';
import { MINUTE } from '../../domain/time';
import { discardAbandonedSheets } from '../../functions/src/integrations/sheets/unfinished';
import { alertsOf } from '../automation/automation';
import { callAs, createTeam, refusal, services } from '../support/server';
import { connect } from './support';

let team;
let drive;
beforeEach(async () => {
  team = await createTeam();
  drive = await connect(team.agent, 'sheets');
});

async function createAs(member, leadCount = 2, overrides = {}) {
  const sheet = { title: 'Leads', headings: ['Name', 'Phone'], leadCount };
  const { spreadsheetId } = await callAs(member, createSheet, sheet, overrides);
  return (leadsBefore, rows) =>
    callAs(member, writeSheetRows, { spreadsheetId, leadsBefore, rows }, overrides);
}

const rowsWritten = async () => (await drive.read()).spreadsheets[0].rows;

test('rows go under the headings, and none becomes a formula', async () => {
  const write = await createAs(team.agent);
  await write(0, [['=SUM(A1)', '+919876543210']]);

  expect(await rowsWritten()).toEqual([
    ['Name', 'Phone'],
    ['=SUM(A1)', '+919876543210'],
  ]);
});

test('a later part lands in its place, beyond a new sheet’s usual 1,000 rows', async () => {
  const write = await createAs(team.agent, 2001);
  await write(2000, [['Last', null]]);

  expect((await rowsWritten())[2001]).toEqual(['Last', null]);
});

test('a part that is sent twice is written once', async () => {
  const write = await createAs(team.agent);
  await write(0, [['Kiran', null]]);
  await write(0, [['Kiran', null]]);

  expect(await rowsWritten()).toHaveLength(2);
});

describe('a spreadsheet', () => {
  const ROW = ['Kiran', null];
  const titles = async () => (await drive.read()).spreadsheets.map(({ title }) => title);
  const earlier = { clock: () => Date.now() - 20 * MINUTE };

  test('is titled as unfinished until its last row is in', async () => {
    const write = await createAs(team.agent);
    await write(0, [ROW]);
    expect(await titles()).toEqual(['Unfinished: Leads']);

    await write(1, [ROW]);
    expect(await titles()).toEqual(['Leads']);
  });

  test('is deleted when its export is cancelled, however often', async () => {
    await createAs(team.agent);
    const [{ id: spreadsheetId }] = (await drive.read()).spreadsheets;
    await callAs(team.agent, discardSheet, { spreadsheetId });
    await callAs(team.agent, discardSheet, { spreadsheetId });

    expect(await titles()).toEqual([]);
  });

  test('is deleted once its phone has gone quiet, unless it is whole', async () => {
    await (
      await createAs(team.agent, 1, earlier)
    )(0, [ROW]);
    await (
      await createAs(team.agent, 2, earlier)
    )(0, [ROW]);
    await discardAbandonedSheets(services, Date.now());

    expect(await titles()).toEqual(['Leads']);
  });

  test('is left alone while it is being filled', async () => {
    await createAs(team.agent);
    await discardAbandonedSheets(services, Date.now());

    expect(await titles()).toHaveLength(1);
  });

  test('that is whole goes in the Admins’ log', async () => {
    await (
      await createAs(team.agent, 1)
    )(0, [ROW]);

    const { docs } = await team.data.workspace.collection('auditLog').get();
    expect(docs.map(entry => entry.data())).toMatchObject([{ format: 'sheets', count: 1 }]);
  });
});

test('an Agent who may not export gets no spreadsheet', async () => {
  await team.data.workspace.update({ agentsMayExport: false });
  await expect(createAs(team.agent)).rejects.toMatchObject(refusal('notAllowed'));
});

test('a 429 that outlasts the retries is reported, and the connection stays', async () => {
  const write = await createAs(team.agent);
  await drive.happen('trouble', { fault: 'rateLimited' });

  await expect(write(0, [['Kiran', null]])).rejects.toMatchObject(refusal('rateLimited'));
  expect(await drive.status()).toMatchObject({ status: 'connected' });
});

test('a revoked token sets the status to error and tells its member', async () => {
  await drive.happen('revoke');

  await expect(createAs(team.agent)).rejects.toMatchObject(refusal('revoked'));
  expect(await drive.status()).toMatchObject({ status: 'error' });
  expect(await alertsOf(team, team.agent)).toEqual(['integrationError']);
});

test('nobody exports to a colleague’s Drive', async () => {
  await expect(createAs(team.admin)).rejects.toMatchObject(refusal('notConnected'));
});

test('an export of no leads is refused', async () => {
  await expect(createAs(team.agent, 0)).rejects.toMatchObject(refusal('badInput'));
});
