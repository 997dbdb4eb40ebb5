import { router, type Href } from 'expo-router';
import { useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colour, size, space } from '@/theme/tokens';
import { PaneContext, usePane } from './pane';
import { Text } from './Text';

export interface ListProps {
  selectedId: string | null;
  onOpen(id: string): void;
}

interface Props {
  List: ComponentType<ListProps>;
  Detail: ComponentType<{ id: string }>;
  /** The detail's own route, which a phone opens instead. */
  hrefOf(id: string): Href;
  placeholder: string;
}

/** List beside detail on a tablet. The detail stays mounted through a rotation, and so keeps its text. */
export function SplitView({ List, Detail, hrefOf, placeholder }: Props): ReactNode {
  const isWide = useWindowDimensions().width >= size.split;
  const [selectedId, select] = useState<string | null>(null);
  const { hasDock } = usePane();
  const pane = useMemo(
    () => ({ hasDock, isBesideList: isWide, leave: () => select(null) }),
    [hasDock, isWide],
  );
  const coversList = !isWide && selectedId !== null;

  useEffect(() => {
    if (!coversList || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canDismiss()) return false;
      select(null);
      return true;
    });
    return () => subscription.remove();
  }, [coversList]);

  return (
    <View style={styles.split}>
      <View style={[isWide ? styles.list : styles.fill, coversList && styles.hidden]}>
        <List selectedId={selectedId} onOpen={isWide ? select : (id) => router.push(hrefOf(id))} />
      </View>
      {selectedId !== null && (
        <View style={styles.fill}>
          <PaneContext value={pane}>
            <Detail key={selectedId} id={selectedId} />
          </PaneContext>
        </View>
      )}
      {selectedId === null && isWide && (
        <View style={[styles.fill, styles.blank]}>
          <Text tone="textSoft" centred>
            {placeholder}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: 370, borderRightWidth: StyleSheet.hairlineWidth, borderRightColor: colour.line },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  blank: { justifyContent: 'center', padding: space.xxl },
});
