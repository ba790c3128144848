import { fireEvent, screen } from '@testing-library/react-native';
import { sendPuneTo } from '../../dev/sample/demoIntake';
import { choose, openApp, openTab, pickDate, tap, type } from '../support/app';
import { createTeam, createWorkspace } from '../support/server';
import { expectOnServer, expectOpen, fillIn, openEditor, openNewLead } from './steps';

async function editLead(values) {
  const team = await createTeam();
  const lead = await team.addLead(values);
  await openEditor(team.admin, lead.name);
  return { ...team, lead };
}

test('every field is saved as it is meant, however it was typed', async () => {
  const workspace = await createWorkspace();
  await openNewLead(workspace.admin, {
    Name: ' Kiran  Rao ',
    Phone: '098765 43210',
    Email: 'Kiran@Example.com',
    City: 'Pune',
    Area: 'Baner',
    'Deal value': '4,50,000',
    'Deal name': '2 BHK',
  });
  await tap('Second phone, company, address');
  await tap('Score, close date, tags');
  await fillIn({
    'Second phone': '99887-76655',
    Company: 'Rao & Co',
    Address: '14, MG Road',
    Tags: 'NRI, Investor,',
  });
  await choose('Source', 'Referral');
  await choose('Stage', 'Demo');
  await choose('Status', 'Hot');
  fireEvent(screen.getByLabelText('Score'), 'valueChange', 72);
  await tap(/^Expected close date:/);
  await pickDate('2031-04-03T00:10');
  await tap(/^Next follow-up:/);
  await pickDate('2031-03-01T14:30');
  await tap('Save');

  await expectOnServer(workspace, {
    name: 'Kiran Rao',
    phone: '+919876543210',
    email: 'kiran@example.com',
    secondPhone: '+919988776655',
    company: 'Rao & Co',
    address: '14, MG Road',
    dealName: '2 BHK',
    source: 'Referral',
    city: 'Pune',
    area: 'Baner',
    stageId: 'demo',
    status: 'hot',
    score: 72,
    dealValue: 450_000,
    expectedCloseDate: '2031-04-03',
    nextFollowUpAt: new Date('2031-03-01T14:30').getTime(),
    tags: ['NRI', 'Investor'],
    ownerId: workspace.admin.id,
  });
});

test('each wrong value is marked at its own field', async () => {
  const wrong = { Phone: '12345', Email: 'kiran@', 'Deal value': '4,5', City: 'x'.repeat(81) };
  await openNewLead((await createWorkspace()).admin, wrong);
  await tap('Save');

  await screen.findByText('Fill this in.');
  const errorAt = label => screen.getByLabelText(label).props.accessibilityHint;
  expect(errorAt('Name')).toBe('Fill this in.');
  expect(errorAt('Phone')).toMatch('Enter a 10-digit number');
  expect(errorAt('Email')).toMatch('Enter an address');
  expect(errorAt('Deal value')).toMatch('Enter an amount');
  expect(errorAt('City')).toBe('Use at most 80 characters.');
});

test('a failed save keeps the input, and a retry saves it once', async () => {
  const workspace = await createWorkspace();
  const phone = await openNewLead(workspace.admin, { Name: 'Kiran Rao' });
  phone.storage.failsToWrite = true;
  await tap('Save');
  await screen.findByText(/Your phone could not store this/);

  phone.storage.failsToWrite = false;
  await tap('Retry');

  await expectOpen('Kiran Rao');
  await expectOnServer(workspace, { name: 'Kiran Rao' });
});

test('leaving with typed text asks first', async () => {
  await openNewLead((await createWorkspace()).admin, { Name: 'Kiran Rao' });
  await tap('Cancel');
  await tap('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Kiran Rao');
});

test('a lead added from a column of the board starts in that stage', async () => {
  const { admin, addLeads } = await createWorkspace();
  await addLeads(['contact', 'negotiation', 'won', 'lost'].map(stageId => ({ stageId })));
  await openApp(admin);
  await openTab('Pipeline');
  await tap('Add one');

  expect(await screen.findByLabelText('Stage: Demo')).toBeOnTheScreen();
});

test('an Agent chooses no owner, and the lead is theirs', async () => {
  const team = await createTeam();
  await openNewLead(team.agent, { Name: 'Kiran Rao' });
  expect(screen.queryByLabelText(/^Owner:/)).not.toBeOnTheScreen();
  await tap('Save');

  await expectOnServer(team, { ownerId: team.agent.id });
});

test('a Manager can give a new lead only to their own team', async () => {
  const team = await createTeam();
  await openNewLead(team.manager, { Name: 'Kiran Rao' });
  await tap(/^Owner:/);
  await screen.findByText('Priya Nair');
  expect(screen.queryByText('Rohan Shetty')).not.toBeOnTheScreen();
  await tap('Priya Nair', 'radio');
  await tap('Save');

  await expectOnServer(team, { ownerId: team.agent.id });
});

test('"Assign automatically" leaves the owner to the rules', async () => {
  const team = await createTeam();
  await sendPuneTo(team.data, [team.otherAgent]);
  await openNewLead(team.admin, { Name: 'Kiran Rao', City: 'Pune' });
  await choose('Owner', 'Assign automatically');
  await tap('Save');

  await expectOnServer(team, { ownerId: team.otherAgent.id });
});

test('an edit leaves alone what a colleague changed while the form was open', async () => {
  const team = await editLead({ city: 'Pune' });
  const cities = { before: { city: 'Pune' }, after: { city: 'Thane' } };
  await team.change(team.admin, 'editLead', { leadId: team.lead.id, ...cities });
  await type('Area', 'Majiwada');
  await tap('Save');

  await expectOnServer(team, { city: 'Thane', area: 'Majiwada' });
});

test('a stored phone that the form would refuse does not block an edit', async () => {
  const team = await editLead({ phone: '+9991234567' });
  await type('City', 'Pune');
  await tap('Save');

  await expectOnServer(team, { phone: '+9991234567', city: 'Pune' });
});

test('one save can edit, move and reassign a lead', async () => {
  const team = await editLead({ city: 'Pune' });
  await type('City', '');
  await choose('Stage', 'Won');
  await choose('Owner', 'Priya Nair');
  await tap('Save');

  await expectOnServer(team, { city: null, wonAt: expect.any(Number), ownerId: team.agent.id });
});

test('the status Lost offers the move to the lost stage, which asks for a reason', async () => {
  const team = await editLead();
  await choose('Status', 'Lost');
  await tap('Move to Lost');
  await type('Another reason', 'Moved abroad');
  await tap('Save reason');
  await tap('Save');

  await expectOnServer(team, { status: 'lost', stageId: 'lost', lostReason: 'Moved abroad' });
});

test('declining that move keeps the stage', async () => {
  const team = await editLead();
  await choose('Status', 'Lost');
  await tap('Keep its stage');
  await tap('Save');

  await expectOnServer(team, { status: 'lost', stageId: 'contact' });
});

test('a solo user chooses no owner', async () => {
  await openNewLead((await createWorkspace()).admin, { Name: 'Kiran Rao' });
  expect(screen.queryByLabelText(/^Owner:/)).not.toBeOnTheScreen();
});

test('rare fields are folded away unless they have a value', async () => {
  await editLead({ company: 'Rao & Co' });
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Rao & Co');
  expect(screen.queryByLabelText('Tags')).not.toBeOnTheScreen();
});

test('a pasted message gives the phones and the email, and becomes the first note', async () => {
  const workspace = await createWorkspace();
  const message = 'My cousin wants a 2 BHK. 98765 43210 or 99887 76655, kiran@example.com';
  const phone = await openNewLead(workspace.admin, { Name: 'Kiran Rao' });
  phone.clipboard.text = message;
  await tap('Paste a message');
  await screen.findByDisplayValue(message);
  await tap('Save');

  await expectOnServer(workspace, {
    phone: '+919876543210',
    secondPhone: '+919988776655',
    email: 'kiran@example.com',
    lastRemark: message,
  });
});

test('taking a deal out of Won asks first', async () => {
  await editLead({ stageId: 'won' });
  await choose('Stage', 'Demo');
  await tap('Keep as won');

  expect(await screen.findByLabelText('Stage: Won')).toBeOnTheScreen();
});

describe('a follow-up', () => {
  const nextFollowUpAt = new Date('2031-03-01T14:30').getTime();

  test('ends when the form closes the deal', async () => {
    const team = await editLead({ nextFollowUpAt });
    await choose('Stage', 'Won');
    await tap('Save');

    await expectOnServer(team, { stageId: 'won', nextFollowUpAt: null });
  });

  test('that is set with the close stands', async () => {
    const team = await editLead({ nextFollowUpAt });
    await choose('Stage', 'Won');
    await tap(/^Next follow-up:/);
    await pickDate('2031-06-01T10:00');
    await tap('Save');

    await expectOnServer(team, {
      stageId: 'won',
      nextFollowUpAt: new Date('2031-06-01T10:00').getTime(),
    });
  });

  test('comes back if the member thinks again about closing', async () => {
    const team = await editLead({ nextFollowUpAt });
    await choose('Stage', 'Won');
    await choose('Stage', 'Demo');
    await tap('Save');

    await expectOnServer(team, { stageId: 'demo', nextFollowUpAt });
  });
});
