import { signOut } from 'firebase/auth';
import { reportExport, setExportSwitch } from '../../domain/team/calls';
import { DAY } from '../../domain/time';
import { readAll, recordsIn } from '../../functions/src/core/records';
import { readWorkspace } from '../../functions/src/core/workspaceData';
import { keepExportReport, sendExportReports } from '../../src/sync/exportReports';
import { Phone } from '../support/Phone';
import { callAs, createTeam, createWorkspace, refusal } from '../support/server';

let team, report;
beforeEach(async () => {
  team = await createTeam();
  report = {
    id: 'one',
    workspaceId: team.data.id,
    count: 91,
    format: 'xlsx',
    at: Date.now() - DAY,
  };
});

const readLog = () => readAll(recordsIn(team.data.workspace, 'auditLog'));

test('an export made offline is logged with who, when and how many, even after signing out', async () => {
  const phone = await new Phone().setUp(team.agent);
  phone.goOffline();
  await keepExportReport(phone, team.agent.id, report);
  await sendExportReports(phone);
  await signOut(phone.firebase.auth);

  phone.goOnline();
  await phone.signIn(team.agent);
  await sendExportReports(phone);

  expect(await readLog()).toMatchObject([
    { kind: 'export', byName: 'Priya Nair', at: report.at, count: 91 },
  ]);
});

test('an export is never logged under the name of the phone’s next user', async () => {
  const phone = await new Phone().setUp(team.otherAgent);
  await keepExportReport(phone, team.agent.id, report);
  await sendExportReports(phone);
  expect(await readLog()).toEqual([]);
});

test('a report that is sent again cannot change its line', async () => {
  await callAs(team.agent, reportExport, report);
  await callAs(team.agent, reportExport, { ...report, count: 1 });
  expect(await readLog()).toMatchObject([{ count: 91 }]);
});

test('an export is logged although its member has been removed since', async () => {
  await team.data.members.doc(team.agent.id).update({ active: false });
  await callAs(team.agent, reportExport, report);
  expect(await readLog()).toHaveLength(1);
});

test('nobody writes in the log of another workspace', async () => {
  const { admin: stranger } = await createWorkspace();
  await expect(callAs(stranger, reportExport, report)).rejects.toMatchObject(refusal('notMember'));
});

test('an Admin switches export off for Agents, which is logged once', async () => {
  await callAs(team.admin, setExportSwitch, { agentsMayExport: false });
  await callAs(team.admin, setExportSwitch, { agentsMayExport: false });
  expect((await readWorkspace(team.data)).agentsMayExport).toBe(false);
  expect(await readLog()).toMatchObject([{ kind: 'exportSwitch', byName: 'Asha Deshpande' }]);
});

test.each(['manager', 'agent'])('the %s is refused the switch', async role => {
  await expect(
    callAs(team[role], setExportSwitch, { agentsMayExport: true }),
  ).rejects.toMatchObject(refusal('notAllowed'));
});
