import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from './notifications.types';

const CHANNEL = 'reminders';

// Without a handler, a reminder that comes while the app is open is dropped.
System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await System.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: System.AndroidImportance.DEFAULT,
    lockscreenVisibility: System.AndroidNotificationVisibility.PRIVATE,
  });
}

export const notifications: Notifications = {
  async access() {
    const { status, granted, canAskAgain } = await System.getPermissionsAsync();
    // Android can hold the permission with notifications switched off, and only `status` tells.
    if (granted) return status === System.PermissionStatus.GRANTED ? 'granted' : 'denied';
    return canAskAgain ? 'askable' : 'denied';
  },
  async ask() {
    await createChannel();
    await System.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  async schedule(reminders, underWay) {
    const wanted = new Set([...reminders.map(({ id }) => id), ...underWay]);
    for (const { identifier } of await System.getAllScheduledNotificationsAsync()) {
      if (!wanted.has(identifier)) await System.cancelScheduledNotificationAsync(identifier);
    }
    if (reminders.length > 0) await createChannel();
    for (const { id, at, title, body, personId } of reminders) {
      // The hour can strike during planning. iOS would then throw, and Android drop the pending one.
      if (Date.parse(at) <= Date.now()) continue;
      await System.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: personId === null ? {} : { personId } },
        trigger: { type: System.SchedulableTriggerInputTypes.DATE, date: new Date(at), channelId: CHANNEL },
      });
    }
  },
  async clear() {
    await System.cancelAllScheduledNotificationsAsync();
    await System.dismissAllNotificationsAsync();
  },
  onOpen(listener) {
    let lastOpened: string | undefined;
    function open(response: System.NotificationResponse | null): void {
      const request = response?.notification.request;
      if (!request || request.identifier === lastOpened) return;
      lastOpened = request.identifier;
      System.clearLastNotificationResponse();
      const personId = request.content.data?.personId;
      listener(typeof personId === 'string' ? personId : null);
    }
    open(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
