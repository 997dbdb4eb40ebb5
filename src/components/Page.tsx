import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Refusal } from '@/domain/refusal';
import type { Live, Paging } from '@/state/useLive';
import { size, space } from '@/theme/tokens';
import { Button } from './Button';
import { CardSlice } from './Card';
import { InnerHeader } from './Header';
import { KeyboardSpace } from './KeyboardSpace';
import { Notice } from './Notice';
import { usePane } from './pane';

function useScrolling(): ScrollViewProps {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + space.xxl + (usePane().hasDock ? size.dock + space.lg : 0);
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

interface ListPageProps<Item> {
  live: Live<unknown>;
  items: Item[] | undefined;
  paging?: Paging;
  renderRow(item: Item): ReactElement;
  empty: ReactNode;
  /** What stands above the rows and scrolls with them. */
  children: ReactNode;
}

/** A page that ends in a list of any length, drawn only where it is in view. */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>): ReactNode {
  const { live, items = [], paging, renderRow, empty, children } = props;
  const rows = live.isError ? [] : items;
  return (
    <Frame>
      <FlatList
        {...useScrolling()}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={rows.length}>
            {renderRow(item)}
          </CardSlice>
        )}
        ListHeaderComponent={<View style={[styles.stack, styles.aboveRows]}>{children}</View>}
        ListEmptyComponent={
          <View>{live.isError ? <ReadFailure live={live} /> : !live.isPending && empty}</View>
        }
        onEndReached={() => paging?.extend(rows.length)}
        onEndReachedThreshold={1}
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
  const { leave } = usePane();
  if (live.data) return children(live.data);
  if (live.isPending) return null;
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
  aboveRows: { paddingBottom: space.md },
});
