import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';

/** One line of choices that scrolls sideways, edge to edge, where height is short. */
export function Strip({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.margin },
  content: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: space.margin },
});
