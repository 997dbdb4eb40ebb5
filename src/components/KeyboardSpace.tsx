import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/tokens';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/**
 * Fills the screen down to the keyboard, also one that was up already.
 * Edge-to-edge Android does not resize the window for it either.
 */
export function KeyboardSpace({ children }: { children: ReactNode }): ReactNode {
  // The keyboard covers the home bar, so the room left for that is given back.
  const homeBar = Math.max(0, useSafeAreaInsets().bottom - space.md);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={styles.space}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ space: { flex: 1, pointerEvents: 'box-none' } });
