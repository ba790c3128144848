import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Language } from '../../../domain/model/member';
import { reminderButtons } from '../../../domain/reminders/notices';
import { snoozed, type Notice, type Reminder, type Tap } from '../../../domain/reminders/reminder';
import { REMINDER_WORDING } from '../../../domain/reminders/wording';
import { reportError } from '../../utils/reportError';
import { Relay } from '../Relay';
import type { ReminderAccess, Reminders, SystemSetting } from '../Reminders';
import type { Storage } from '../Services';
import { TapLog } from '../TapLog';
import { asNotification, categoryOf, noticeIn } from './notification';

const isAndroid = Platform.OS === 'android';

const SETTINGS: Record<SystemSetting, () => Promise<void>> = {
  notifications: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

export class PhoneReminders implements Reminders {
  private readonly taps = new Relay<Tap>();
  private readonly tapLog: TapLog;
  /** Scheduling takes two calls, and a `cancelAll` between them would leave its reminder behind. */
  private lastScheduling: Promise<void> = Promise.resolve();

  /** Notifee wants its listeners as the bundle loads, before any screen exists. */
  constructor(storage: Storage) {
    this.tapLog = new TapLog(storage);
    const onEvent = (event: Event) => this.answer(event).catch(reportError);
    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent(onEvent);
  }

  async setUp(language: Language): Promise<void> {
    await notifee.createChannels(
      Object.entries(REMINDER_WORDING[language].channels).map(([id, name]) => ({
        id,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    );
    await notifee.setNotificationCategories(
      [true, false].map(canCall => categoryOf(reminderButtons(canCall, language))),
    );
  }

  async readAccess(): Promise<ReminderAccess> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isBlocked = await notifee.isChannelBlocked('reminders');
    return {
      isAllowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED && !isBlocked,
      hasExactAlarms: isAndroid ? await hasExactAlarms() : null,
      isBatteryLimited: isAndroid ? await notifee.isBatteryOptimizationEnabled() : null,
    };
  }

  async askPermission(): Promise<void> {
    await notifee.requestPermission();
  }

  openSettings(setting: SystemSetting): Promise<void> {
    return SETTINGS[setting]();
  }

  pendingIds(): Promise<string[]> {
    return notifee.getTriggerNotificationIds();
  }

  schedule(reminder: Reminder): Promise<void> {
    this.lastScheduling = createTrigger(reminder);
    return this.lastScheduling;
  }

  async show(notice: Notice): Promise<void> {
    await notifee.displayNotification(asNotification(notice, 'alerts'));
  }

  cancel(id: string): Promise<void> {
    return notifee.cancelTriggerNotification(id);
  }

  async cancelAll(): Promise<void> {
    await Promise.allSettled([this.lastScheduling]);
    await notifee.cancelAllNotifications();
  }

  onTap(listener: (tap: Tap) => void): () => void {
    notifee
      .getInitialNotification()
      .then(initial => initial && this.answerPress(initial))
      .catch(reportError);
    return this.taps.listen(listener);
  }

  private async answer({ type, detail }: Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await this.answerPress(detail);
  }

  private async answerPress({ notification, pressAction }: EventDetail) {
    const notice = notification && noticeIn(notification);
    if (!notice || !(await this.tapLog.isNew(String(notification.data?.mark ?? notice.id)))) return;
    if (pressAction?.id === 'snooze') await this.schedule(snoozed(notice, Date.now()));
    else this.taps.report({ subject: notice, isCall: pressAction?.id === 'call' });
    // Android leaves a notification in the tray when one of its buttons is pressed.
    await notifee.cancelDisplayedNotification(notice.id);
  }
}

async function hasExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function createTrigger(reminder: Reminder) {
  // Without the permission, Android drops an exact alarm and says nothing.
  const type = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(asNotification(reminder, 'reminders'), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.at,
    alarmManager: { type },
  });
}
