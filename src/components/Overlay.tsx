import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { colour } from '@/theme/tokens';

interface Props {
  label: string;
  /** Escape, or Android's Back. */
  onDismiss(): void;
  children: ReactNode;
}

export function Overlay({ label, onDismiss, children }: Props): ReactNode {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

/** Comes after the panel that it lies under, so that the focus starts in the panel. */
export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.scrim} />;
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colour.scrim, cursor: 'auto' },
});
