import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { RoundButton } from './Button';
import { usePane } from './pane';
import { Text } from './Text';

interface Props {
  label: string;
  title: string;
}

const LONG_TITLE = 14;

function Heading({ label, title }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <Text face="label" tone="textSoft" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text role="heading" face={title.length > LONG_TITLE ? 'heading' : 'title'} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </View>
  );
}

const searchButton = (
  <RoundButton label="Search" icon="search-outline" onPress={() => router.push('/search')} />
);

export function TabHeader(props: Props): ReactNode {
  return (
    <View style={styles.header}>
      <Heading {...props} />
      <View style={styles.buttons}>
        {searchButton}
        <RoundButton label="Settings" icon="settings-outline" onPress={() => router.push('/settings')} />
      </View>
    </View>
  );
}

export function InnerHeader({
  action,
  hasSearch = true,
  ...heading
}: Props & { action?: ReactNode; hasSearch?: boolean }): ReactNode {
  const { isBesideList, leave } = usePane();
  return (
    <View style={styles.header}>
      {!isBesideList && <RoundButton label="Back" icon="chevron-back" onPress={leave} />}
      <Heading {...heading} />
      <View style={styles.buttons}>
        {hasSearch && !isBesideList && searchButton}
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  heading: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', gap: space.sm },
});
