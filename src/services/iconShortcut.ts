import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

// After an ordinary launch `initial` is null, although its type says undefined.
let isWaiting = Boolean(initial);
let listener: (() => void) | undefined;

function report(): void {
  isWaiting = !listener;
  listener?.();
}

// From the start, since the shortcut can be used while the notebook is still opening.
addListener(report);

/** Reports each use of the app icon's "Add person" shortcut once, the one that launched the app too. */
export function onIconShortcut(onUse: () => void): () => void {
  // iOS has it from installation, through the config plugin.
  if (Platform.OS === 'android') setItems([{ id: 'capture', title: 'Add person' }]).catch(() => undefined);
  listener = onUse;
  if (isWaiting) report();
  return () => (listener = undefined);
}
