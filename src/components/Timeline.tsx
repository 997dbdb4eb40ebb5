import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '@/theme/textRoom';
import { colour, corner, space } from '@/theme/tokens';
import { RowGroup } from './Row';
import { Text } from './Text';

interface Props<Item> {
  /** Newest first. */
  items: Item[];
  periodOf(item: Item): string;
  renderRow(item: Item): ReactElement;
}

/** Rows along a rail, with a dot and a card for each period. */
export function Timeline<Item>({ items, periodOf, renderRow }: Props<Item>): ReactNode {
  const { isCramped } = useTextRoom();
  const periods = [...new Set(items.map(periodOf))];
  return (
    <View>
      {periods.map((period, index) => (
        <View key={period} style={styles.period}>
          {!isCramped && (
            <View style={styles.rail}>
              <View style={[styles.dot, index === 0 && styles.newest]} />
              <View style={styles.line} />
            </View>
          )}
          <View style={styles.entries}>
            <Text role="heading" aria-level={3} face="chip" tone="textSoft">
              {period}
            </Text>
            <RowGroup>{items.filter((item) => periodOf(item) === period).map(renderRow)}</RowGroup>
          </View>
        </View>
      ))}
    </View>
  );
}

const DOT = 12;

const styles = StyleSheet.create({
  period: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center', gap: 3, paddingTop: 3, paddingLeft: 2 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: colour.paper,
    backgroundColor: colour.violetDot,
  },
  newest: { backgroundColor: colour.graphite },
  line: { flex: 1, width: 1, backgroundColor: colour.line },
  entries: { flex: 1, gap: space.sm, paddingBottom: space.md },
});
