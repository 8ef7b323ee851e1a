import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/constants/limits';
import { notificationText } from '@/constants/text/notifications';
import type { NotificationContent, Notifier } from '@/types/device';

/** Scheduling a request replaces the pending request that has the same identifier. */
const REMINDER_IDENTIFIER = 'daymark.reminder';

/** Idempotent: an existing channel keeps the settings that the user chose for it. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(notificationText.channelNames).map(([channelId, name]) =>
      Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      }),
    ),
  );
}

async function scheduleNotification(
  { title, body }: NotificationContent,
  request: Omit<Notifications.NotificationRequestInput, 'content'>,
): Promise<void> {
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    ...request,
    content: { title, body, sound: true },
  });
}

/** Without a handler, a notification that arrives in the foreground is not shown. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const notifier: Notifier = {
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await createChannels();
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted;
  },

  showNotification: (content) =>
    scheduleNotification(content, { trigger: { channelId: content.channel } }),

  scheduleReminder: (content, delayMs) =>
    scheduleNotification(content, {
      identifier: REMINDER_IDENTIFIER,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delayMs / SECOND_MS,
        channelId: content.channel,
      },
    }),
};
