import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { figure } from '@/domain/text';
import { colour, corner, space } from '@/theme/tokens';
import { RoundButton } from './Button';
import { Text } from './Text';

interface Props {
  label: string;
  count?: number;
  onAdd?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ label, count, onAdd, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} face="label" tone="textSoft" style={styles.label}>
          {label}
        </Text>
        {!!count && (
          <Text face="caption" tone="textSoft" style={styles.count}>
            {figure(count)}
          </Text>
        )}
        <View style={styles.rule} />
        {onAdd && <RoundButton {...onAdd} icon="add" kind="bare" />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 30, paddingLeft: 2 },
  label: { flexShrink: 1, minWidth: 0 },
  count: {
    paddingHorizontal: 7,
    borderRadius: corner.pill,
    backgroundColor: colour.card,
    overflow: 'hidden',
  },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colour.line },
});
