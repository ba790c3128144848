import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY } from '../../domain/time';
import { sendAlert } from '../../functions/src/alerts/sendAlert';
import { catchUpInBackground } from '../../src/background/catchUp';
import { AppPhone, expectGone, openApp, tap } from '../support/app';
import { expectOpened } from '../support/leadScreens';
import { createWorkspace, services } from '../support/server';

const LATE_BANNER = /^Reminders may come late/;
const alertOf = id => ({ id, kind: 'leadsAssigned', params: { count: 2 }, leadId: null });
const runTask = phone =>
  act(() => catchUpInBackground(phone.services, new AbortController().signal));

test('an alert is shown at once, and only once, if it comes while the app is not in front', async () => {
  const { data, admin } = await createWorkspace();
  const phone = await openApp(admin);
  await sendAlert(services, data, admin, alertOf('inFront'));
  await screen.findByLabelText(/1 unread/);

  phone.isInFront = false;
  await sendAlert(services, data, admin, alertOf('inPocket'));
  await waitFor(() => expect(phone.reminders.shown).toHaveLength(1));
  await phone.push.send(admin.id, 'Leads', 'Two are yours', alertOf('inPocket'));
  await runTask(phone);

  expect(phone.reminders.shown).toMatchObject([{ id: 'inPocket' }]);
});

test('a reminder’s Call starts the app, dials, and asks how it went', async () => {
  const { admin, addLead } = await createWorkspace();
  await addLead({ phone: '+919876543210', nextFollowUpAt: Date.now() + DAY });
  const phone = await openApp(admin);
  await waitFor(() => expect(phone.reminders.scheduled.size).toBe(1));
  await phone.quit();

  await phone.reminders.showDue(Infinity);
  await phone.reminders.press(phone.reminders.shown[0], 'Call');
  await phone.start();
  await expectOpened(phone, 'tel:+919876543210');
  phone.comeBack();

  expect(await screen.findByText('Interested')).toBeOnTheScreen();
});

describe('without exact alarms', () => {
  async function openWithReminder() {
    const { admin, addLead } = await createWorkspace();
    await addLead({ nextFollowUpAt: Date.now() + DAY });
    const phone = new AppPhone();
    phone.reminders.access.hasExactAlarms = false;
    return phone.setUp(admin);
  }

  test('the app asks for them when there first is a reminder', async () => {
    const phone = await openWithReminder();

    await tap('Open settings');

    await expectGone('Get reminders on time');
    expect(phone.reminders.openedSettings).toEqual(['exactAlarms']);
  });

  test('Home says so until they are allowed', async () => {
    const phone = await openWithReminder();
    await tap('Not now');
    await tap(LATE_BANNER);

    phone.reminders.access.hasExactAlarms = true;
    phone.comeBack();

    await expectGone(LATE_BANNER);
  });
});

test('a file opened with the app leads to Import', async () => {
  const { admin } = await createWorkspace();
  const phone = await openApp(admin);

  phone.openWithApp('expo.csv', 'Name,Phone\nMeera Joshi,9876543210');

  expect(await screen.findByText(/expo\.csv/)).toBeOnTheScreen();
});
