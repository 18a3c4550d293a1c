import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertTarget, Notifier } from './types';

const channelId = 'low-stock';

Notifications.setNotificationHandler({
  // Android shows no banner for a silent notification.
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

export const notifier: Notifier = {
  async askPermission(name) {
    if (Platform.OS === 'android')
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  },
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  // A trigger with only a channel fires at once, on iOS too.
  show: ({ title, body, target }) =>
    Notifications.scheduleNotificationAsync({
      content: { title, body, data: target, sound: true },
      trigger: { channelId },
    }),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  // Unlike a listener, this also holds the tap that started the app.
  useTap: () =>
    Notifications.useLastNotificationResponse()?.notification.request.content.data as AlertTarget | undefined,
  clearTap: () => Notifications.clearLastNotificationResponse(),
};
