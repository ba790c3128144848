import notifee, { TriggerType } from '@notifee/react-native';
import type { Reminders } from '../Reminders';

export const reminders: Reminders = {
  async schedule({ id, title, body, at, leadId }) {
    const channelId = await notifee.createChannel({ id: 'reminders', name: 'Reminders' });
    await notifee.createTriggerNotification(
      { id, title, body, data: leadId ? { leadId } : {}, android: { channelId } },
      { type: TriggerType.TIMESTAMP, timestamp: at },
    );
  },
  cancelAll: () => notifee.cancelAllNotifications(),
};
