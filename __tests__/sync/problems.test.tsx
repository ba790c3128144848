import { screen } from '@testing-library/react-native';
import { expectGone, tap, type } from '../support/app';
import { eventually } from '../support/eventually';
import { openLead } from '../support/leadScreens';
import { stage } from '../support/samples';
import { createWorkspace } from '../support/server';

let workspace, leadId, phone;

beforeEach(async () => {
  workspace = await createWorkspace();
  leadId = (await workspace.addLead({ city: 'Pune' })).id;
  phone = await openLead(workspace.admin);
});

async function moveToDemo() {
  await tap('Stage: Contact. Move');
  await tap('Demo', 'radio');
}

const expectInDemo = () =>
  eventually(async () => expect((await workspace.readLead(leadId)).stageId).toBe('demo'));

test('a field changed on both sides shows “Changed elsewhere” with both values', async () => {
  phone.goOffline();
  await tap('Edit');
  await type('City', 'Nashik');
  await tap('Save');
  await screen.findByText('Offline · 1 change waiting');

  const edit = { leadId, before: { city: 'Pune' }, after: { city: 'Mumbai' } };
  await workspace.change(workspace.admin, 'editLead', edit);
  phone.goOnline();

  expect(await screen.findByText('Changed elsewhere')).toBeOnTheScreen();
  expect(screen.getByText('Kept: Mumbai')).toBeOnTheScreen();
  expect(screen.getByText('Yours: Nashik')).toBeOnTheScreen();
});

test('the pending count rises with each change', async () => {
  phone.goOffline();

  await moveToDemo();
  await screen.findByText('Offline · 1 change waiting');
  await tap('Log call');
  await tap('Done');

  expect(await screen.findByText('Offline · 2 changes waiting')).toBeOnTheScreen();
});

test('Sync now sends what waited while the server gave no reply', async () => {
  phone.line.cut();
  await moveToDemo();
  await tap('No reply from the server · 1 change waiting');

  phone.line.mend();
  await tap('Sync now');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  await expectInDemo();
});

describe('a move to a stage that was deleted meanwhile', () => {
  beforeEach(async () => {
    phone.goOffline();
    await moveToDemo();
    await workspace.data.stages.doc('demo').delete();
    phone.goOnline();
    await screen.findByText('That stage was deleted.');
  });

  test('says whom it was about, and when it was made', () => {
    expect(screen.getByText(/^Kiran Rao · \d+ \w+ \d{4}, \d+:\d\d [ap]m$/)).toBeOnTheScreen();
  });

  test('keeps Sync from saying “Up to date”', async () => {
    await tap('1 change was not saved');

    expect(await screen.findByText('Not everything is saved')).toBeOnTheScreen();
  });

  test('goes through with Retry once the stage is back', async () => {
    await workspace.data.stages.doc('demo').set(stage('demo'));

    await tap('Retry');

    await expectInDemo();
    await expectGone('Stage move not saved');
  });

  test('is dropped with Discard, which leaves the lead where it was', async () => {
    await tap('Discard');
    await screen.findByText('Discard this change?');
    await tap('Discard');

    expect(await screen.findByLabelText('Stage: Contact. Move')).toBeOnTheScreen();
    await expectGone('Stage move not saved');
  });
});
