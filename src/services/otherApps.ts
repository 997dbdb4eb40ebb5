import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { dialable } from '@/domain/phones';
import { Refusal } from '@/domain/refusal';

export async function openNumber(scheme: 'tel' | 'sms', phone: string): Promise<void> {
  const number = dialable(phone);
  const url = `${scheme}:${number}`;
  try {
    if (number !== '' && (await canOpenURL(url))) return void (await openURL(url));
  } catch {
    // The same refusal covers a device that claims it can and then cannot.
  }
  throw new Refusal(`This device can’t ${scheme === 'tel' ? 'place calls' : 'send texts'} to that number.`);
}

export async function openSystemSettings(): Promise<void> {
  await openSettings().catch(() => {
    throw new Refusal('Open the Settings app and find Friendship Notebook there.');
  });
}
