import { Children, isValidElement, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '@/theme/textRoom';
import { colour, space } from '@/theme/tokens';
import { CardSlice } from './Card';
import { Icon, type IconName } from './Icon';
import { IsSwiped } from './SwipeRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  /** The title is the user's own writing, shown whole and in a lighter face. */
  isProse?: boolean;
  subtitle?: string | null | undefined;

  icon?: IconName;
  leading?: ReactNode;
  /** A third line. */
  children?: ReactNode;
  /** A control of its own, beside the row's. */
  accessory?: ReactNode;
  isSelected?: boolean | undefined;
  onPress?: (() => void) | undefined;
}

/** With less room for text than this, a row's picture stands above its words. */
const PICTURE_ABOVE_BELOW = 180;

export function IconTile({ name }: { name: IconName }): ReactNode {
  return (
    <View style={styles.tile}>
      <Icon name={name} tone="textSoft" />
    </View>
  );
}

export function Row(props: RowProps): ReactNode {
  const { title, isProse, subtitle, icon, leading, children, accessory, isSelected, onPress } = props;
  const isSwiped = use(IsSwiped);
  const { isCramped, width, scale } = useTextRoom();
  const body = [
    styles.body,
    !!leading && styles.pictured,
    !!leading && width / scale < PICTURE_ABOVE_BELOW && styles.stacked,
  ];
  const content = (
    <>
      {icon ? !isCramped && <IconTile name={icon} /> : leading}
      <View style={styles.words}>
        <Text face={isProse ? 'body' : 'cardTitle'} numberOfLines={isProse ? 0 : 3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text
            face={isProse ? 'caption' : 'body'}
            tone="textSoft"
            numberOfLines={leading ? (isCramped ? 3 : 2) : 0}
          >
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {onPress && !accessory && !isCramped && <Icon name="chevron-forward" size={16} tone="textQuiet" />}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable onPress={isSwiped ? undefined : onPress} style={body} pressedStyle={styles.pressed}>
          {content}
        </Touchable>
      ) : (
        <View style={body}>{content}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

/** Rows in one card; with `foldAfter`, only so many until asked for more. */
export function RowGroup({
  foldAfter = Infinity,
  children,
}: {
  foldAfter?: number;
  children: ReactNode;
}): ReactNode {
  const [shown, setShown] = useState(foldAfter);
  const all = Children.toArray(children).filter(isValidElement);
  const more = <Row key="more" isProse title="Show more" onPress={() => setShown(shown * 4)} />;
  const rows = all.length > shown ? [...all.slice(0, shown), more] : all;
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colour.raised },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pictured: { paddingVertical: 9 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  pressed: { backgroundColor: colour.pressed },
  words: { flexGrow: 1, flexShrink: 1, gap: 1 },
  accessory: { paddingRight: space.md },
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
});
