import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colour, corner, shadow, space } from '@/theme/tokens';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.card, style]} />;
}

/** One row's share of a card, so that a long list looks like one card and still draws row by row. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const surface = { backgroundColor: colour.card, borderColor: colour.edge };

const styles = StyleSheet.create({
  card: {
    ...surface,
    borderWidth: 1,
    borderRadius: corner.card,
    boxShadow: shadow.card,
    padding: space.lg,
    gap: space.md,
  },
  slice: { ...surface, borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
    boxShadow: shadow.card,
  },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: space.lg, backgroundColor: colour.line },
});
