import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '@/theme/textRoom';
import { size, space, TITLE_SCALE_LIMIT } from '@/theme/tokens';
import { RoundButton } from './Button';
import { usePane } from './pane';
import { Text } from './Text';

interface Props {
  label: string;
  title: string;
}

/** No tab's title is longer, so all four keep the large face. */
const SHORT_TITLE = 10;
const LONGEST_BESIDE_BUTTONS = 32;
/** A generous letter's width in each face. */
const LETTER = { title: 16, heading: 12 };

function Header({
  label,
  title,
  back,
  buttons,
}: Props & { back?: ReactNode; buttons: ReactNode[] }): ReactNode {
  const { width, scale } = useTextRoom();

  const buttonCount = [back, ...buttons].filter(Boolean).length;
  const room = width - 2 * space.margin - buttonCount * (size.touch + space.md);
  const face = title.length * LETTER.title > room && title.length > SHORT_TITLE ? 'heading' : 'title';
  const longestWord = Math.max(...title.split(' ').map(({ length }) => length));
  // A title that would break mid-word, or run to many lines, gets a line of its own.
  const standsBelow =
    buttonCount > 0 &&
    (longestWord * LETTER[face] * Math.min(scale, TITLE_SCALE_LIMIT) > room ||
      title.length > LONGEST_BESIDE_BUTTONS);
  const heading = (
    <View style={styles.heading}>
      <Text face="label" tone="textSoft">
        {label}
      </Text>
      <Text role="heading" face={face}>
        {title}
      </Text>
    </View>
  );
  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        {back}
        <View style={styles.middle}>{!standsBelow && heading}</View>
        <View style={styles.buttons}>
          {buttons[0]}
          {buttons[1]}
        </View>
      </View>
      {standsBelow && heading}
    </View>
  );
}

const search = <RoundButton label="Search" icon="search-outline" onPress={() => router.push('/search')} />;
const settings = (
  <RoundButton label="Settings" icon="settings-outline" onPress={() => router.push('/settings')} />
);

export function TabHeader({ hasSearch = true, ...heading }: Props & { hasSearch?: boolean }): ReactNode {
  return <Header {...heading} buttons={[hasSearch && search, settings]} />;
}

export function InnerHeader({
  action,
  hasSearch = true,
  ...heading
}: Props & { action?: ReactNode; hasSearch?: boolean }): ReactNode {
  const { isBesideList, leave } = usePane();
  const back = !isBesideList && <RoundButton label="Back" icon="chevron-back" onPress={leave} />;
  return <Header {...heading} back={back} buttons={[hasSearch && !isBesideList && search, action]} />;
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  middle: { flex: 1 },
  heading: { gap: 2 },
  buttons: { flexDirection: 'row', gap: space.sm },
});
