import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../i18n/t';
import type { Reminder, Reminders } from '../services/device';
import { readPermission } from './permission';

const CHANNEL = 'trip-reminders';
// iOS keeps no more than this for one app, and drops the rest without a word.
const MOST_PENDING = 64;

// Without a handler, a reminder that falls due while the app is open is never shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows its permission prompt only once a channel exists. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('device.reminderChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const permission = () => Notifications.getPermissionsAsync().then(readPermission);

async function schedule(wanted: Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if ((await permission()) !== 'granted') return;
  await openChannel();
  const soonest = wanted
    .filter(({ at }) => at.getTime() > Date.now())
    .sort((one, other) => one.at.getTime() - other.at.getTime())
    .slice(0, MOST_PENDING);
  await Promise.all(
    soonest.map(({ id, at, title, body, path }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { path } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      }),
    ),
  );
}

let lastChange: Promise<unknown> = Promise.resolve();

export const reminders: Reminders = {
  permission,
  async ask() {
    await openChannel();
    const ios = { allowAlert: true, allowSound: true };
    return readPermission(await Notifications.requestPermissionsAsync({ ios }));
  },
  // One at a time, or an earlier list could bring back the reminder of a canceled trip.
  replaceAll(wanted) {
    const change = lastChange.then(() => schedule(wanted));
    lastChange = Promise.allSettled([change]);
    return change;
  },
  onOpened(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
