import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour } from '@/theme/tokens';
import { Text } from './Text';

export type Dot = 'amberDot' | 'violetDot' | 'greenDot';

export function Status({ dot, label }: { dot: Dot; label: string }): ReactNode {
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colour[dot] }]} />
      <Text face="chip" tone="textSoft" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1, minWidth: 0 },
});
