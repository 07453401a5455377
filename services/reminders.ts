import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminders } from './remindersContract';

/** Names both the Android channel and the one notification, so that a new time replaces the old. */
const DAILY_REMINDER = 'daily-reminder';

export const reminders: Reminders = {
  async schedule(time) {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(DAILY_REMINDER, {
        name: 'Daily reminder',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    // Not `granted`, which stays true on Android when notifications are switched off for the app.
    const { status } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    if (status !== 'granted') {
      throw new Error(
        'Notifications are off for this app. Allow them in your phone’s settings, then try again.',
      );
    }
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    await Notifications.scheduleNotificationAsync({
      identifier: DAILY_REMINDER,
      content: { title: 'Time to study', body: 'A few questions will keep your protocols fresh.' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: DAILY_REMINDER,
        hour,
        minute,
      },
    });
  },
  cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),
};
