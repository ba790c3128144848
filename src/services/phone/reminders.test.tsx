import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import validateAndroid from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';
import { MemoryStorage } from '../../../dev/MemoryStorage';
import { reminderButtons } from '../../../domain/reminders/notices';
import { DAY, MINUTE } from '../../../domain/time';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

jest.replaceProperty(Platform, 'OS', 'android');
const { PhoneReminders } = require('./reminders');

const storage = new MemoryStorage();
let reminders;
beforeEach(() => {
  reminders = new PhoneReminders(storage);
  notifee.getInitialNotification.mockResolvedValue(null);
});

function press(notification, id = 'default') {
  const [onEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const type = id === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
  return onEvent({ type, detail: { notification, pressAction: { id } } });
}

/** The taps that the screens hear of when they come up. */
async function tapsHeard() {
  const taps = [];
  reminders.onTap(tap => taps.push(tap));
  await new Promise(resolve => setTimeout(resolve));
  return taps;
}

async function schedule(values = {}) {
  const text = { title: 'Follow up', body: 'It is due.' };
  const reminder = { id: 'one', kind: 'followUpDue', leadId: 'kiran', at: Date.now() + DAY };
  await reminders.schedule({
    ...reminder,
    ...text,
    buttons: reminderButtons(true, 'en'),
    ...values,
  });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return {
    notification: {
      ...validateNotification(notification),
      android: validateAndroid(notification.android),
    },
    trigger: validateTrigger(trigger),
  };
}

test.each([
  ['with', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['without', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('%s the exact-alarm permission, it sets the best alarm allowed', async (_, alarm, type) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });

  expect((await schedule()).trigger.alarmManager).toEqual({ type });
});

test('a lead’s name is not read as HTML', async () => {
  const { notification } = await schedule({ title: '<b>Rao & Sons' });

  expect(notification.title).toBe('&lt;b>Rao &amp; Sons');
});

test('the tap that starts the app is reported once, though it comes two ways', async () => {
  const { notification } = await schedule();
  notifee.getInitialNotification.mockResolvedValue({ notification });

  await press(notification);

  expect(await tapsHeard()).toMatchObject([{ subject: { leadId: 'kiran' }, isCall: false }]);
});

test('after a kill, the tap that first started the app does not displace a new one', async () => {
  const { notification: first } = await schedule();
  const { notification: second } = await schedule({ id: 'two', leadId: 'meera' });
  await press(first);

  reminders = new PhoneReminders(storage);
  notifee.getInitialNotification.mockResolvedValue({ notification: first });
  await press(second);

  expect(await tapsHeard()).toMatchObject([{ subject: { leadId: 'meera' } }]);
});

test('a reminder that release 1.0 scheduled still opens its lead', async () => {
  await press({ id: 'old', data: { subject: '{"kind":"followUpDue","leadId":"kiran"}' } });

  expect(await tapsHeard()).toMatchObject([{ subject: { leadId: 'kiran' } }]);
});

test('Call opens the app, as a call', async () => {
  const { notification } = await schedule();

  await press(notification, 'call');

  expect(notification.android.actions[0].pressAction).toMatchObject({ launchActivity: 'default' });
  expect(await tapsHeard()).toMatchObject([{ subject: { leadId: 'kiran' }, isCall: true }]);
});

test('Snooze takes the reminder away for 15 minutes, and opens nothing', async () => {
  const { notification } = await schedule();

  await press(notification, 'snooze');

  const [again, { timestamp }] = notifee.createTriggerNotification.mock.lastCall;
  expect(again.title).toBe('Follow up');
  expect(Math.round((timestamp - Date.now()) / MINUTE)).toBe(15);
  expect(notifee.cancelDisplayedNotification).toHaveBeenLastCalledWith('one');
  expect(await tapsHeard()).toEqual([]);
});
