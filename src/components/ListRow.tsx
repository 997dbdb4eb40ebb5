import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { CardSlice } from './Card';
import { Section } from './Section';

export interface RowDrawing<Item> {
  renderRow(item: Item): ReactElement;
  /** Neighbours with the same heading share one card below it. */
  headingOf?: ((item: Item) => string | null) | undefined;
}

interface Props<Item> extends RowDrawing<Item> {
  item: Item;
  above: Item | undefined;
  below: Item | undefined;
}

function Slice<Item>({ item, above, below, renderRow, headingOf }: Props<Item>): ReactNode {
  const heading = headingOf?.(item);
  const [isFirst, isLast] = [above, below].map((other) => !other || headingOf?.(other) !== heading);
  return (
    <>
      {isFirst && (!!heading || !!above) && (
        <View style={above && styles.afterCard}>{!!heading && <Section label={heading} />}</View>
      )}
      <CardSlice isFirst={!!isFirst} isLast={!!isLast}>
        {renderRow(item)}
      </CardSlice>
    </>
  );
}

/** One row of a long list, under its heading if it opens a group. It needs only its two neighbours. */
export const ListRow = memo(Slice) as typeof Slice;

const styles = StyleSheet.create({ afterCard: { paddingTop: space.sm } });
