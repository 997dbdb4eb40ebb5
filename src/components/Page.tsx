import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import {
  FlatList,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewToken,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Refusal } from '@/domain/refusal';
import type { Live, Paging } from '@/state/useLive';
import { size, space } from '@/theme/tokens';
import { Button } from './Button';
import { InnerHeader } from './Header';
import { KeyboardSpace } from './KeyboardSpace';
import { ListRow, type RowDrawing } from './ListRow';
import { Notice } from './Notice';
import { usePane } from './pane';

function useScrolling(): ScrollViewProps {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + space.xxl + (usePane().hasDock ? size.dock + space.xl : 0);
  return {
    contentContainerStyle: [styles.content, { paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    // In a browser any scroll counts as a drag, even the one that brings a field into view.
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  };
}

function Frame({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardSpace>
      <View style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}>{children}</View>
    </KeyboardSpace>
  );
}

/** `fills` gives the children the screen's whole height to share. */
export function Page({ children, fills = false }: { children: ReactNode; fills?: boolean }): ReactNode {
  return (
    <Frame>
      <ScrollView {...useScrolling()}>
        <View style={[styles.stack, fills && styles.fill]}>{children}</View>
      </ScrollView>
    </Frame>
  );
}

export function ReadFailure({ live }: { live: Live<unknown> }): ReactNode {
  if (live.error instanceof Refusal) return <Notice icon="alert-circle-outline" title={live.error.message} />;
  return (
    <Notice icon="alert-circle-outline" title="Couldn’t read the notebook" body="Nothing was changed.">
      <Button label="Retry" onPress={() => void live.refetch()} />
    </Notice>
  );
}

interface ListPageProps<Item> extends RowDrawing<Item> {
  live: Live<unknown>;
  items: Item[] | undefined;
  paging?: Paging;
  /** When this number rises there is a new first row, and the list goes to its top to show it. */
  newest?: number | undefined;
  empty: ReactNode;
  /** What stands above the rows and scrolls with them. */
  children: ReactNode;
  footer?: ReactNode;
}

/** A page that ends in a list of any length, drawn only where it is in view. */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>): ReactNode {
  const { live, items = [], paging, newest, renderRow, headingOf, empty, children, footer } = props;
  const rows = live.isError ? [] : items;
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);

  const newestShown = useRef(newest);
  useLayoutEffect(() => {
    if ((newest ?? 0) > (newestShown.current ?? Infinity))
      list.current?.scrollToOffset({ offset: 0, animated: false });
    newestShown.current = newest;
  }, [newest]);

  const follow = paging?.follow;
  const followView = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const index = viewableItems.at(-1)?.index;
      if (typeof index === 'number') follow?.(index);
    },
    [follow],
  );

  return (
    <Frame>
      <FlatList
        ref={list}
        {...useScrolling()}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListRow
            item={item}
            above={rows[index - 1]}
            below={rows[index + 1]}
            renderRow={renderRow}
            headingOf={headingOf}
          />
        )}
        ListFooterComponent={
          footer && !live.isPending ? <View style={styles.belowRows}>{footer}</View> : null
        }
        ListHeaderComponent={
          <View style={[styles.stack, headingOf && rows.length > 0 ? styles.aboveHeading : styles.aboveRows]}>
            {children}
          </View>
        }
        ListEmptyComponent={
          <View>{live.isError ? <ReadFailure live={live} /> : !live.isPending && empty}</View>
        }
        onViewableItemsChanged={followView}
        initialNumToRender={10}
        windowSize={3}
        removeClippedSubviews={false}
      />
    </Frame>
  );
}

interface FoundProps<Item> {
  live: Live<Item | null>;
  /** "person", "note" and so on. */
  what: string;
  children(item: Item): ReactNode;
}

/** Shows one stored thing, or a way back if it cannot be read or is gone. */
export function Found<Item>({ live, what, children }: FoundProps<Item>): ReactNode {
  const { leave, isBesideList } = usePane();
  const emptiesPane = isBesideList && live.data === null;
  useEffect(() => {
    if (emptiesPane) leave();
  }, [emptiesPane, leave]);
  if (live.data) return children(live.data);
  if (live.isPending || emptiesPane) return null;
  return (
    <Page>
      <InnerHeader label={what} title="Not here" />
      {live.isError ? (
        <ReadFailure live={live} />
      ) : (
        <Notice icon="help-circle-outline" title={`That ${what} isn’t in your notebook.`}>
          <Button label="Return to the notebook" kind="main" onPress={leave} />
        </Notice>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    paddingHorizontal: space.margin,
    paddingTop: space.lg,
  },
  stack: { gap: space.md },
  fill: { flexGrow: 1 },
  aboveHeading: { paddingBottom: space.sm },
  belowRows: { paddingTop: space.xl },
  aboveRows: { paddingBottom: space.md },
});
