import { createSheet, writeSheetRows } from '../../domain/integrations/calls';
import { alertsOf } from '../automation/automation';
import { callAs, createTeam, refusal } from '../support/server';
import { connect } from './support';

let team;
let drive;
beforeEach(async () => {
  team = await createTeam();
  drive = await connect(team.agent, 'sheets');
});

async function createAs(member, leadCount = 2) {
  const sheet = { title: 'Leads', headings: ['Name', 'Phone'], leadCount };
  const { spreadsheetId } = await callAs(member, createSheet, sheet);
  return (leadsBefore, rows) =>
    callAs(member, writeSheetRows, { spreadsheetId, leadsBefore, rows });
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
