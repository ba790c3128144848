import { screen, waitFor } from '@testing-library/react-native';
import { readOne } from '../../functions/src/core/records';
import { openApp, openTab, pickDate, tap } from '../support/app';
import { createWorkspace } from '../support/server';

async function openSettings(profile = {}) {
  const { data, addMember } = await createWorkspace();
  const member = await addMember('Priya Nair', profile);
  const phone = await openApp(member);
  await openTab('Settings');
  await tap('Reminders and alerts');

  const expectSaved = values =>
    waitFor(async () => expect(await readOne(data.members.doc(member.id))).toMatchObject(values));
  return { phone, expectSaved };
}

test('the summary time, the hours for nudges and the email switch are saved', async () => {
  const { expectSaved } = await openSettings();

  await tap('Summary time: 9:00 am');
  await pickDate('2027-04-03T07:30');
  await tap('Until: 9:00 pm');
  await pickDate('2027-04-03T19:00');
  await tap(/Also by email/, 'switch');
  await tap('Save');

  await expectSaved({
    notify: { summaryTime: '07:30', dayStart: '08:00', dayEnd: '19:00', byEmail: false },
  });
});

test('offline, a change is kept on screen until it can be saved', async () => {
  const { phone, expectSaved } = await openSettings();
  phone.goOffline();

  await tap(/Also by email/, 'switch');
  expect(await screen.findByText(/save these changes once/)).toBeOnTheScreen();
  phone.goOnline();
  await tap('Save');

  await expectSaved({ notify: { byEmail: false } });
});

test('it shows the zone that the times are in', async () => {
  await openSettings({ timeZone: 'Asia/Dubai' });

  expect(await screen.findByText('Asia/Dubai')).toBeOnTheScreen();
});

test('a test reminder goes by alarm, like a real one', async () => {
  const { phone } = await openSettings();

  await tap('Send a test reminder');

  await waitFor(() =>
    expect([...phone.reminders.scheduled.values()]).toMatchObject([{ title: 'Test reminder' }]),
  );
});

test('it leads to the phone’s notification, exact-alarm and battery settings', async () => {
  const { phone } = await openSettings();

  for (const row of [/Show notifications/, /Exact alarms/, /Battery use/]) await tap(row);

  expect(phone.reminders.openedSettings).toEqual(['notifications', 'exactAlarms', 'battery']);
});
