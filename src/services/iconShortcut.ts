import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

let launchedByShortcut = initial !== undefined;

/** Reports each use of the app icon's "Add person" shortcut once, the one that launched the app too. */
export function onIconShortcut(listener: () => void): () => void {
  // iOS has it from installation, through the config plugin.
  if (Platform.OS === 'android') setItems([{ id: 'capture', title: 'Add person' }]).catch(() => undefined);
  if (launchedByShortcut) listener();
  launchedByShortcut = false;
  const subscription = addListener(listener);
  return () => subscription.remove();
}
