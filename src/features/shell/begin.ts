import { GolosText_400Regular } from '@expo-google-fonts/golos-text/400Regular';
import { GolosText_500Medium } from '@expo-google-fonts/golos-text/500Medium';
import { GolosText_600SemiBold } from '@expo-google-fonts/golos-text/600SemiBold';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { openOnce } from '@/state/notebookFile';
import { createSignal } from '@/state/signal';
import { ICON_FAMILY } from '@/theme/tokens';
import icons from '../../../assets/icons.ttf';

/** A browser draws text again when its font arrives. A phone would keep the wrong one, so it waits. */
export const canDrawText = createSignal(Platform.OS === 'web');

/** Starts what the first screen waits for. Safe to repeat. */
export function begin(): void {
  openOnce();
  const draw = (): void => canDrawText.set(true);
  loadAsync({ GolosText_400Regular, GolosText_500Medium, GolosText_600SemiBold, [ICON_FAMILY]: icons }).then(
    draw,
    draw,
  );
}
