import { act, screen, waitFor } from '@testing-library/react-native';
import { uniqueEmail } from '../../dev/sample/people';
import { SHEET_ROWS_PER_CALL } from '../../domain/integrations/calls';
import { readAll } from '../../functions/src/core/records';
import { sequencesIn } from '../../functions/src/sequences/collections';
import { addSequence } from '../automation/automation';
import { openFromLeads } from '../importing/steps';
import { choose, openApp, openTab, tap, type } from '../support/app';
import { createTeam, createWorkspace } from '../support/server';
import { connect, connectNumber, consentAt, templateStep, whatsAppCredentials } from './support';

async function openSetting(member, name = 'Integrations') {
  const phone = await openApp(member);
  await openTab('Settings');
  await tap(name);
  return phone;
}

async function openedLink(phone) {
  await waitFor(() => expect(phone.openedLinks).toHaveLength(1));
  return phone.openedLinks[0];
}

test('an Agent sees only their own accounts, and why no mailbox can be connected', async () => {
  await openSetting((await createTeam()).agent);

  expect(await screen.findAllByText(/An Admin must switch on mailbox sync/)).toHaveLength(2);
  expect(screen.queryByText('WhatsApp Business')).not.toBeOnTheScreen();
});

test('a member who comes back from consenting sees the connection', async () => {
  const phone = await openSetting((await createTeam()).agent);
  await tap('Connect Google Sheets');
  await (await consentAt(await openedLink(phone), uniqueEmail())).confirm();
  phone.comeBack();

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('a revoked token is explained, and offers to reconnect', async () => {
  const { admin } = await createWorkspace();
  const page = await connect(admin, 'leadAds');
  await page.happen('revoke');
  await page.happen('adLead');
  await openSetting(admin);

  expect(await screen.findByText(/Access was withdrawn/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reconnect: Sahyadri Homes' })).toBeOnTheScreen();
});

test('disconnecting asks first, and then offers to connect again', async () => {
  const { admin } = await createWorkspace();
  await connect(admin, 'sheets');
  await openSetting(admin);
  await tap('Disconnect: Google Drive');
  await tap('Yes, disconnect');

  expect(await screen.findByText('Connect Google Sheets')).toBeOnTheScreen();
});

test('WhatsApp credentials that Meta refuses stay in the form, with the reason', async () => {
  const { phoneNumberId, businessAccountId, accessToken } = await whatsAppCredentials();
  await openSetting((await createWorkspace()).admin);
  await tap('Connect WhatsApp Business');
  await type('Phone number ID', phoneNumberId);
  await type('Business account ID', businessAccountId);
  await type('Access token', accessToken);
  await type('App secret', 'wrong');
  await tap('Connect');

  expect(await screen.findByText(/Meta did not accept these/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Access token')).toHaveDisplayValue(accessToken);
});

test('once WhatsApp is connected, the list says which drafted step needs a template', async () => {
  const workspace = await createWorkspace();
  await addSequence(workspace, [{ id: 'draft', channel: 'whatsapp', delayDays: 0, body: 'Hello' }]);
  await connectNumber(workspace.admin);
  await openSetting(workspace.admin, 'Sequences');

  expect(await screen.findByText('Step 1 needs a template')).toBeOnTheScreen();
});

describe('a WhatsApp step', () => {
  let workspace;
  beforeEach(async () => {
    workspace = await createWorkspace();
    await connectNumber(workspace.admin);
    await addSequence(workspace, [templateStep()]);
    await openSetting(workspace.admin, 'Sequences');
    await tap(/^Welcome/);
    await choose('Template', /^site_visit/);
  });

  test('is saved with the chosen template and its variables', async () => {
    await type('Header variable {{company}}', '{company}');
    await type('Variable {{name}}', '{firstName}');
    await tap('Save');
    await screen.findByText('Add sequence');

    const [{ steps }] = await readAll(sequencesIn(workspace.data));
    expect(steps[0].template).toMatchObject({
      name: 'site_visit',
      variables: [{ value: '{company}' }, { value: '{firstName}' }],
    });
  });

  test('asks for each variable that is blank', async () => {
    await tap('Save');
    expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);
  });
});

describe('exporting to Google Sheets', () => {
  async function chooseSheets(admin) {
    const phone = await openApp(admin);
    await openFromLeads('Export');
    await tap(/^Google Sheets/, 'radio');
    return phone;
  }

  test('writes every lead, though they take two calls, and opens the spreadsheet', async () => {
    const { admin, addLeads } = await createWorkspace();
    const names = Array.from({ length: SHEET_ROWS_PER_CALL + 1 }, (_, index) => `Lead ${index}`);
    await addLeads(names.map(name => ({ name })));
    const drive = await connect(admin, 'sheets');
    const phone = await chooseSheets(admin);
    await tap('Export 2,001 leads');

    const link = await openedLink(phone);
    const [{ id, rows }] = (await drive.read()).spreadsheets;
    expect(link).toContain(id);
    expect(rows.map(([name]) => name).sort()).toEqual([...names, 'Name'].sort());
  });

  test('that fails midway and is tried again leaves one whole spreadsheet', async () => {
    const { admin, addLead } = await createWorkspace();
    await addLead();
    const drive = await connect(admin, 'sheets');
    await drive.happen('trouble', { fault: 'down', after: 2 });
    const phone = await chooseSheets(admin);
    await tap('Export 1 lead');
    await screen.findByText(/The service did not answer/);
    await drive.happen('trouble', { fault: 'none' });
    await tap(/^(Retry|Export 1 lead)$/);
    await openedLink(phone);

    expect((await drive.read()).spreadsheets.map(({ rows }) => rows.length)).toEqual([2]);
  });

  test('offers to connect it first, or says that it needs a connection', async () => {
    const { admin, addLead } = await createWorkspace();
    await addLead();
    const phone = await chooseSheets(admin);
    expect(await screen.findByText('Connect Google Sheets')).toBeOnTheScreen();

    act(() => phone.goOffline());
    expect(await screen.findByText(/Google Sheets needs a connection/)).toBeOnTheScreen();
  });
});
