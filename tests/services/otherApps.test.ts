import { canOpenURL, openURL } from 'expo-linking';
import { openNumber } from '@/services/otherApps';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(async () => true), openURL: jest.fn() }));

test('only dialable characters reach the URL', async () => {
  await openNumber('sms', '+33 6 39 98 00 01?body=Hi');
  expect(openURL).toHaveBeenLastCalledWith('sms:+33639980001');
});

test('a device that cannot call says so, whether it admits it first or fails later', async () => {
  canOpenURL.mockResolvedValueOnce(false);
  await expect(openNumber('tel', '0123')).rejects.toThrow('This device can’t place calls');
  openURL.mockRejectedValueOnce(new Error('No activity'));
  await expect(openNumber('tel', '0123')).rejects.toThrow('This device can’t place calls');
});
