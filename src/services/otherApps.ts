import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { AppState } from 'react-native';
import { Refusal } from '@/domain/refusal';

/** Leaving later than this is not for the call: iOS asked "Call?" and the answer was Cancel. */
const LEAVES_WITHIN_MS = 60_000;

/** Calls back on the return from another app, until the returned function is called. */
function awaitReturn(onReturn: () => void): () => void {
  const askedAt = Date.now();
  let hasLeft = false;
  // "inactive" is only a system question lying over the app.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background' && !hasLeft) {
      hasLeft = true;
      if (Date.now() - askedAt > LEAVES_WITHIN_MS) subscription.remove();
    } else if (state === 'active' && hasLeft) {
      subscription.remove();
      onReturn();
    }
  });
  return () => subscription.remove();
}

export async function openNumber(
  scheme: 'tel' | 'sms',
  number: string,
  onReturn?: () => void,
): Promise<void> {
  const url = `${scheme}:${number.replace(/[^\d+]/g, '')}`;
  // Android can leave before openURL answers.
  const stopWaiting = awaitReturn(() => onReturn?.());
  try {
    if (await canOpenURL(url)) return void (await openURL(url));
  } catch {
    // The same refusal covers a device that claims it can and then cannot.
  }
  stopWaiting();
  throw new Refusal(`This device can’t ${scheme === 'tel' ? 'place calls' : 'send texts'} to that number.`);
}

export async function openSystemSettings(): Promise<void> {
  await openSettings().catch(() => {
    throw new Refusal('Open the Settings app and find Friendship Notebook there.');
  });
}
