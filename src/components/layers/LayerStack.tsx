import { useNavigationContainerRef } from 'expo-router';
import {
  createContext,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { PageToasts } from '../Toasts';
import { returnFocus } from './focus';
import type { Focusable } from './focus.types';

export interface StackedLayer {
  id: string;
  /** A layer shows only while its page does, and keeps its state in between. */
  page: { isFocused(): boolean } | undefined;
  /** What had the focus when the layer opened. */
  opener: Focusable | null;
  /** Null for a route, which the navigator draws. */
  content: ReactNode;
}

type ChangeLayers = (change: (layers: StackedLayer[]) => StackedLayer[]) => void;

export const ChangeLayersContext = createContext<ChangeLayers>(() => undefined);
/** The ids of the layers in view, from the lowest up. */
export const ShownLayersContext = createContext('');

function useShownIds(layers: StackedLayer[]): string {
  const navigation = useNavigationContainerRef();
  return useSyncExternalStore(
    (onChange) => navigation.addListener('state', onChange),
    () => {
      const inView = layers.filter(({ page }) => page?.isFocused() ?? true);
      const route = inView.map(({ content }) => content).lastIndexOf(null);
      return inView
        .slice(Math.max(route, 0))
        .map(({ id }) => id)
        .join(' ');
    },
  );
}

function useFocusReturn(layers: StackedLayer[]): void {
  const before = useRef(layers);
  useLayoutEffect(() => {
    const closed = before.current.find(({ id }) => !layers.some((layer) => layer.id === id));
    before.current = layers;
    if (closed?.opener) returnFocus(closed.opener);
  }, [layers]);
}

/** The pages, and over them every sheet, dialog and toast, all in the app's own window. */
export function LayerStack({ children }: { children: ReactNode }): ReactNode {
  const [layers, changeLayers] = useState<StackedLayer[]>([]);
  const shown = useShownIds(layers);
  useFocusReturn(layers);
  const drawn = layers.filter(({ content }) => content !== null);
  const isShown = ({ id }: StackedLayer): boolean => shown.split(' ').includes(id);
  return (
    <ChangeLayersContext value={changeLayers}>
      <ShownLayersContext value={shown}>
        <View collapsable={false} aria-hidden={drawn.some(isShown)} style={styles.pages}>
          {children}
        </View>
        {drawn.map((layer) => (
          <View key={layer.id} collapsable={false} style={isShown(layer) ? styles.layer : styles.away}>
            {layer.content}
          </View>
        ))}
        {shown === '' && <PageToasts />}
      </ShownLayersContext>
    </ChangeLayersContext>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill },
  away: { display: 'none' },
});
