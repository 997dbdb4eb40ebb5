import { router, useFocusEffect, useGlobalSearchParams, usePathname } from 'expo-router';
import { use, useCallback, useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { PaneWidth, useTextRoom } from '@/theme/textRoom';
import { colour, size, space } from '@/theme/tokens';
import { ShownLayersContext } from './layers/LayerStack';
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
  route: '/person' | '/gathering' | '/place';
  placeholder: string;
}

/** Closes a page that was opened full-screen, so that it can stand beside its list. An open sheet goes first. */
function BringBeside({
  route,
  id,
  onClosed,
}: Pick<Props, 'route'> & { id: string; onClosed(id: string): void }): ReactNode {
  const [pathname, params, layers] = [usePathname(), useGlobalSearchParams(), use(ShownLayersContext)];
  const isOnTop = pathname === route && params.id === id && layers === '';
  useEffect(() => {
    if (!isOnTop) return;
    router.dismissAll();
    onClosed(id);
  }, [isOnTop, id, onClosed]);
  return null;
}

/** List beside detail on a tablet. The detail stays mounted through a rotation, and so keeps its text. */
export function SplitView({ List, Detail, route, placeholder }: Props): ReactNode {
  const { width, scale } = useTextRoom();
  const isWide = width >= size.split;
  const listWidth = isWide ? Math.floor(Math.min(size.listPane * scale, width / 2)) : width;
  const [selectedId, select] = useState<string | null>(null);
  const { hasDock } = usePane();
  const pane = useMemo(
    () => ({ hasDock, isBesideList: isWide, leave: () => select(null) }),
    [hasDock, isWide],
  );
  const coversList = !isWide && selectedId !== null;

  const [pushedId, setPushedId] = useState<string | null>(null);
  useFocusEffect(useCallback(() => setPushedId(null), []));
  const push = useCallback(
    (id: string) => {
      setPushedId(id);
      router.push({ pathname: route, params: { id } });
    },
    [route],
  );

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
      <View style={[isWide ? [styles.list, { width: listWidth }] : styles.fill, coversList && styles.hidden]}>
        <PaneWidth value={listWidth}>
          <List selectedId={selectedId} onOpen={isWide ? select : push} />
        </PaneWidth>
      </View>
      {selectedId !== null && (
        <View style={styles.fill}>
          <PaneContext value={pane}>
            <PaneWidth value={isWide ? width - listWidth : width}>
              <Detail key={selectedId} id={selectedId} />
            </PaneWidth>
          </PaneContext>
        </View>
      )}
      {isWide && pushedId !== null && <BringBeside route={route} id={pushedId} onClosed={select} />}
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
  list: { borderRightWidth: StyleSheet.hairlineWidth, borderRightColor: colour.line },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  blank: { justifyContent: 'center', padding: space.xxl },
});
