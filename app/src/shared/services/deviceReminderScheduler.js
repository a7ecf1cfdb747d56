import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'daily-reminder';

function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(name) {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

/** Local notifications. No push token is ever requested. */
export const deviceReminderScheduler = {
  /** Resolves to `granted`, `undetermined`, or `denied` when only the system settings can grant it. */
  async getPermission() {
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission(channelName) {
    // Android 13 shows its prompt only once the app has a channel.
    await createChannel(channelName);
    const ios = { allowAlert: true, allowSound: true };
    return toPermission(await Notifications.requestPermissionsAsync({ ios }));
  },

  cancelReminders: () => Notifications.cancelAllScheduledNotificationsAsync(),

  async scheduleReminders({ dates, title, body, channelName }) {
    await createChannel(channelName);
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    for (const date of dates) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: { type, date, channelId: CHANNEL_ID },
      });
    }
  },
};
