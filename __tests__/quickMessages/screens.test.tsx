import { screen } from '@testing-library/react-native';
import { saveQuickMessage } from '../../domain/quickMessages/calls';
import { readWorkspace } from '../../functions/src/core/workspaceData';
import { openApp, openTab, tap, type } from '../support/app';
import { eventually } from '../support/eventually';
import { expectOpened, openLead } from '../support/leadScreens';
import { callAs, createWorkspace } from '../support/server';

const GREETING = {
  id: 'greeting',
  name: 'Greeting',
  channel: 'whatsapp',
  subject: null,
  body: 'Hi {firstName} & family',
};

let workspace;

beforeEach(async () => {
  workspace = await createWorkspace();
  await callAs(workspace.admin, saveQuickMessage, GREETING);
});

describe('sending', () => {
  let lead;

  beforeEach(async () => {
    lead = await workspace.addLead({ phone: '+919876543210', email: 'kiran@example.com' });
  });

  test('a message opens WhatsApp filled in, and is logged with its text', async () => {
    const phone = await openLead(workspace.admin);

    await tap('WhatsApp');
    await tap(/^Greeting/);
    await expectOpened(phone, 'https://wa.me/919876543210?text=Hi%20Kiran%20%26%20family');
    phone.comeBack();
    await tap('Log it');

    await eventually(async () =>
      expect(await workspace.activitiesOf(lead.id)).toMatchObject([
        { type: 'whatsapp', summary: 'Hi Kiran & family' },
      ]),
    );
  });

  test('an email opens the mail app with its subject and body', async () => {
    const email = { channel: 'email', subject: 'From {company}', body: 'Dear {name}' };
    await callAs(workspace.admin, saveQuickMessage, { ...GREETING, ...email });
    const phone = await openLead(workspace.admin);

    await tap('Email');
    await tap(/^Greeting/);

    await expectOpened(
      phone,
      'mailto:kiran@example.com?subject=From%20Sahyadri%20Realty&body=Dear%20Kiran%20Rao',
    );
  });

  test('a value that the lead lacks is shown, and asked for, before WhatsApp opens', async () => {
    await callAs(workspace.admin, saveQuickMessage, { ...GREETING, body: 'Homes in {city}.' });
    const phone = await openLead(workspace.admin);

    await tap('WhatsApp');
    await tap(/Missing: City/);
    await type('City', 'Pune');
    await tap('Open WhatsApp');

    await expectOpened(phone, 'https://wa.me/919876543210?text=Homes%20in%20Pune.');
  });

  test('a member can still write their own', async () => {
    const phone = await openLead(workspace.admin);

    await tap('WhatsApp');
    await tap('Write my own');

    await expectOpened(phone, 'https://wa.me/919876543210');
  });
});

describe('the editor', () => {
  let phone;

  beforeEach(async () => {
    phone = await openApp(workspace.admin);
    await openTab('Settings');
    await tap('Quick messages');
  });

  test('an Admin adds an email', async () => {
    await tap('Add message');
    await openTab('Email');
    await type('Message name', 'Brochure');
    await type('Subject', 'Homes in {city}');
    await type('Message', 'Dear {name}');
    await tap('Save');

    expect(await screen.findByText('Brochure')).toBeOnTheScreen();
    expect((await readWorkspace(workspace.data)).quickMessages).toMatchObject([
      GREETING,
      { channel: 'email', subject: 'Homes in {city}', body: 'Dear {name}' },
    ]);
  });

  test('a save that fails keeps the text for a retry', async () => {
    await tap(/^Greeting/);
    await type('Message', 'Namaste {name}');

    phone.goOffline();
    await tap('Save');
    await screen.findByText(/^The server could not be reached/);
    phone.goOnline();
    await tap('Retry');

    expect(await screen.findByText('Namaste {name}')).toBeOnTheScreen();
  });

  test('an Admin deletes a message', async () => {
    await tap(/^Greeting/);
    await tap('Delete message');
    await tap('Delete');

    expect(await screen.findByText('No quick messages yet')).toBeOnTheScreen();
  });
});
