import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Notice, Subject } from '../../../domain/reminders/reminder';
import { reportError } from '../../utils/reportError';
import type { ChannelNames, Reminders, SystemSetting } from '../Reminders';
import { Relay } from '../Relay';

const isAndroid = Platform.OS === 'android';

const SETTINGS: Record<SystemSetting, () => Promise<void>> = {
  notifications: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

const taps = new Relay<Subject>();
/** The tap that starts the app can come both as an event and as the initial notification. */
const tappedIds = new Set<string | undefined>();

function reportTap({ id, data }: Notification) {
  if (typeof data?.subject !== 'string' || tappedIds.has(id)) return;
  tappedIds.add(id);
  taps.report(JSON.parse(data.subject));
}

async function onEvent({ type, detail }: Event) {
  if (type === EventType.PRESS && detail.notification) reportTap(detail.notification);
}

// Notifee wants these registered as the bundle loads, before any screen exists.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);

/** Scheduling takes two calls, and a `cancelAll` between them would leave its reminder behind. */
let lastScheduling: Promise<void> = Promise.resolve();

export const reminders: Reminders = {
  nameChannels: names =>
    notifee.createChannels(
      Object.entries(names).map(([id, name]) => ({
        id,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    ),

  async readAccess() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isBlocked = await notifee.isChannelBlocked('reminders');
    return {
      isAllowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED && !isBlocked,
      hasExactAlarms: isAndroid ? await hasExactAlarms() : null,
      isBatteryLimited: isAndroid ? await notifee.isBatteryOptimizationEnabled() : null,
    };
  },

  async askPermission() {
    await notifee.requestPermission();
  },

  openSettings: setting => SETTINGS[setting](),

  pendingIds: () => notifee.getTriggerNotificationIds(),

  schedule(reminder) {
    lastScheduling = createTrigger(reminder, reminder.at);
    return lastScheduling;
  },

  async show(notice) {
    await notifee.displayNotification(asNotification(notice, 'alerts'));
  },

  cancel: id => notifee.cancelTriggerNotification(id),

  async cancelAll() {
    await Promise.allSettled([lastScheduling]);
    await notifee.cancelAllNotifications();
  },

  onTap(listener) {
    notifee
      .getInitialNotification()
      .then(initial => initial && reportTap(initial.notification), reportError);
    return taps.listen(listener);
  },
};

async function hasExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function createTrigger(notice: Notice, timestamp: number) {
  // Without the permission, Android drops an exact alarm and says nothing.
  const type = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(asNotification(notice, 'reminders'), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type },
  });
}

function asNotification(
  { id, title, body, kind, leadId }: Notice,
  channelId: keyof ChannelNames,
): Notification {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { subject: JSON.stringify({ kind, leadId }) },
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

/** On Android, notifee reads a title and a body as HTML. */
function asPlainText(text: string): string {
  return isAndroid ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
