import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '@/theme/textRoom';
import { corner, space } from '@/theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  label?: string | null | undefined;
  isLabelHeading?: boolean;
  /** The one large line. */
  title: string;
  /** The quiet line below it. */
  caption?: string | null | undefined;
  /** A picture: beside the words, or above them when text is large. */
  leading?: ReactNode;
  /** A small control or mark at the far side. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Longer than this, a line in the large face would fill the screen. */
const LONGEST_LARGE_LINE = 70;

/** The card that a page leads with. */
export function Hero({
  label,
  isLabelHeading,
  title,
  caption,
  leading,
  trailing,
  children,
}: Props): ReactNode {
  const isStacked = useTextRoom().isCramped && !!leading;
  return (
    <Card style={styles.card}>
      <View style={isStacked ? styles.above : styles.beside}>
        {leading}
        <View style={[styles.words, isStacked ? styles.wide : styles.fill]}>
          {!!label && (
            <Text {...(isLabelHeading && { role: 'heading', 'aria-level': 2 })} face="label" tone="textSoft">
              {label}
            </Text>
          )}
          <Text face={title.length > LONGEST_LARGE_LINE ? 'cardTitle' : 'heading'}>{title}</Text>
          {!!caption && <Text tone="textSoft">{caption}</Text>}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.panel, paddingHorizontal: space.margin },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  above: { alignItems: 'flex-start', gap: space.md },
  words: { gap: space.xs },
  fill: { flex: 1 },
  wide: { alignSelf: 'stretch' },
});
