import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';
import { DAY } from '../../../domain/time';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

jest.replaceProperty(Platform, 'OS', 'android');
const { reminders } = require('./reminders');

async function schedule(values = {}) {
  const text = { title: 'Follow up', body: 'It is due.' };
  const reminder = { id: 'one', kind: 'followUpDue', leadId: 'kiran', at: Date.now() + DAY };
  await reminders.schedule({ ...reminder, ...text, ...values });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification: validateNotification(notification), trigger: validateTrigger(trigger) };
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
  const [onEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const initial = Promise.resolve({ notification });
  notifee.getInitialNotification.mockReturnValueOnce(initial);
  const listener = jest.fn();

  await onEvent({ type: EventType.PRESS, detail: { notification } });
  reminders.onTap(listener);
  await initial;

  expect(listener.mock.calls).toEqual([[{ kind: 'followUpDue', leadId: 'kiran' }]]);
});
