import * as Notifications from 'expo-notifications';
import { toast } from '@/components/ui/toast';
import type { AlertTarget, Notifier } from './types';

Notifications.setNotificationHandler({
  // Android shows no banner for a silent notification.
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

const isGranted = (answer: Promise<Notifications.NotificationPermissionsStatus>) =>
  answer.then(({ granted }) => granted).catch(() => false);

export const notifier: Notifier = {
  askPermission: () =>
    isGranted(Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
  hasPermission: () => isGranted(Notifications.getPermissionsAsync()),
  // On Android this takes the library's default channel, which shows banners. Expo Go cannot create another.
  show: ({ title, body, target }) =>
    Notifications.scheduleNotificationAsync({
      content: { title, body, data: target, sound: true },
      trigger: null,
    }).catch(() => toast({ tone: 'amber', title, detail: body })),
  dismissAll: () => Notifications.dismissAllNotificationsAsync().catch(() => undefined),
  // Unlike a listener, this also holds the tap that started the app.
  useTap: () =>
    Notifications.useLastNotificationResponse()?.notification.request.content.data as AlertTarget | undefined,
  clearTap: () => Notifications.clearLastNotificationResponse(),
};
