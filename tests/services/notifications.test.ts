import * as System from 'expo-notifications';
import { notifications } from '@/services/notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'stale' }, { identifier: 'kept' }],
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('scheduling cancels what is no longer wanted, and uses dated triggers with stable ids', async () => {
  const at = '2027-02-01T09:00:00.000Z';
  await notifications.schedule([{ id: 'kept', at, title: 'Birthday', body: 'Ana', personId: 'ana' }]);
  expect(System.cancelScheduledNotificationAsync.mock.calls).toEqual([['stale']]);
  expect(System.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'kept',
    content: { title: 'Birthday', body: 'Ana', data: { personId: 'ana' } },
    trigger: { type: 'date', date: new Date(at), channelId: 'reminders' },
  });
});

test('the tap that launched the app is reported once', () => {
  const tap = (identifier, data) => ({ notification: { request: { identifier, content: { data } } } });
  System.getLastNotificationResponse.mockReturnValue(tap('birthday', { personId: 'ana' }));
  const opened = jest.fn();
  notifications.onOpen(opened);
  const [report] = System.addNotificationResponseReceivedListener.mock.lastCall;
  report(tap('birthday', { personId: 'ana' }));
  report(tap('due', {}));
  expect(opened.mock.calls).toEqual([['ana'], [null]]);
});
