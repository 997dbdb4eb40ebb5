// Follows expo-notifications' EmitterModule.swift, TriggerRecords.swift, ExpoSchedulingDelegate.kt,
// NotificationPermissionsModule.kt and NotificationSerializer.java.
import {
  askFor,
  deviceState,
  expoModule,
  isAndroid,
  nativeError,
  permissionResponse,
  unasked,
} from './nativeModule';

const RESPONSE = 'onDidReceiveNotificationResponse';
const IOS_LIMIT = 64;

export const notificationCentre = deviceState(
  () => ({
    permission: unasked(),
    /** Android can hold the permission while the app's notifications are switched off. */
    isSwitchedOff: false,
    channels: new Set(),
    /** Requests by identifier. One whose time has passed stays here until `deliverNotifications`. */
    pending: new Map(),
    delivered: [],
    lastResponse: null,
  }),
  (state) => void (state.lastResponse = null),
);
const centre = notificationCentre;

/** The system shows whatever has come due. Android can take a while to do so. */
export function deliverNotifications() {
  for (const request of [...centre.pending.values()]) {
    if (request.trigger.timestamp > Date.now()) continue;
    centre.pending.delete(request.identifier);
    centre.delivered.push(request);
  }
  return centre.delivered;
}

function serialised({ identifier, trigger, content: { title, body, data } }) {
  const payload = isAndroid ? { dataString: JSON.stringify(data) } : { data };
  return { identifier, trigger, content: { title, body, subtitle: null, ...payload } };
}

export function tapNotification(request) {
  centre.lastResponse = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: Date.now(), request: serialised(request) },
  };
  emitter.emit(RESPONSE, centre.lastResponse);
}

function access() {
  const response = permissionResponse(centre.permission);
  // Android reports "denied" whenever notifications are off, even before it has asked.
  return isAndroid && (centre.isSwitchedOff || !response.granted)
    ? { ...response, status: 'denied' }
    : response;
}

const emitter = expoModule(
  'ExpoNotificationsEmitter',
  {
    getLastNotificationResponse: () => centre.lastResponse,
    clearLastNotificationResponse: () => void (centre.lastResponse = null),
  },
  [RESPONSE],
);

expoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => access(),
  async requestPermissionsAsync() {
    if (!isAndroid || centre.channels.size > 0) askFor(centre.permission);
    return access();
  },
});

expoModule('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: async () => [...centre.pending.values()].map(serialised),
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (trigger.timestamp <= Date.now()) {
      if (!isAndroid)
        throw nativeError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', 'time interval must be greater than 0');
      centre.pending.delete(identifier);
    } else if (isAndroid || centre.pending.has(identifier) || centre.pending.size < IOS_LIMIT) {
      centre.pending.set(identifier, { identifier, content, trigger });
    }
    return identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) => void centre.pending.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => centre.pending.clear(),
});

expoModule('ExpoNotificationPresenter', {
  dismissAllNotificationsAsync: async () => void (centre.delivered = []),
});
expoModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: async (id) => void centre.channels.add(id),
});
expoModule('ExpoNotificationsHandlerModule', {}, ['onHandleNotification', 'onHandleNotificationTimeout']);
expoModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });
// Imported by the library and never called by the app.
[
  'ExpoPushTokenManager',
  'ExpoBadgeModule',
  'ExpoTopicSubscriptionModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoBackgroundNotificationTasksModule',
].forEach((name) => expoModule(name, {}));
