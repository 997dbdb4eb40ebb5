import { NavigationContext, NavigationRouteContext } from 'expo-router/react-navigation';
import { createContext, use, useId, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colour } from '@/theme/tokens';
import { useSteadyPress } from '../bounce';
import { KeyboardSpace } from '../KeyboardSpace';
import { PaneContext, usePane } from '../pane';
import { Toasts } from '../Toasts';
import { currentFocus, useTopLayer } from './focus';
import { ChangeLayersContext, ShownLayersContext } from './LayerStack';

interface Props {
  label: string;
  /** Escape, Android's Back, or a tap outside. */
  onDismiss(): void;
  /** The layer is a route's whole screen, and is drawn where it stands. */
  isRoute?: boolean | undefined;
  children: ReactNode;
}

const IsTopContext = createContext(false);

function Frame({ id, label, onDismiss, children }: Props & { id: string }): ReactNode {
  const shown = use(ShownLayersContext).split(' ');
  const isTop = shown.at(-1) === id;
  const frame = useRef<View>(null);
  useTopLayer(frame, isTop, onDismiss);
  const outside = useSteadyPress({ onPress: onDismiss });
  return (
    <View
      ref={frame}
      collapsable={false}
      role="dialog"
      aria-label={label}
      aria-modal={isTop}
      aria-hidden={!isTop && shown.includes(id)}
      onAccessibilityEscape={onDismiss}
      style={styles.frame}
    >
      <Pressable testID="scrim" aria-hidden tabIndex={-1} {...outside} style={styles.scrim} />
      <IsTopContext value={isTop}>
        <KeyboardSpace>{children}</KeyboardSpace>
      </IsTopContext>
    </View>
  );
}

/**
 * Lays its children over the page. The stack draws them before the same frame is painted,
 * under the app's providers and with their page's navigation and pane.
 */
export function Layer(props: Props): ReactNode {
  const id = useId();
  const changeLayers = use(ChangeLayersContext);
  const page = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const pane = usePane();
  const [opener] = useState(currentFocus);
  const content = useMemo(
    () =>
      props.isRoute ? null : (
        <NavigationContext value={page}>
          <NavigationRouteContext value={route}>
            <PaneContext value={pane}>
              <Frame {...props} id={id} />
            </PaneContext>
          </NavigationRouteContext>
        </NavigationContext>
      ),
    [props, id, page, route, pane],
  );

  useLayoutEffect(() => {
    const layer = { id, page, opener, content };
    changeLayers((layers) =>
      layers.some((other) => other.id === id)
        ? layers.map((other) => (other.id === id ? layer : other))
        : [...layers, layer],
    );
  }, [changeLayers, id, page, opener, content]);
  useLayoutEffect(
    () => () => changeLayers((layers) => layers.filter((other) => other.id !== id)),
    [changeLayers, id],
  );
  return props.isRoute && <Frame {...props} id={id} />;
}

/** Toasts stand inside the top layer, where they cover nothing and the focus can reach them. */
export function LayerToasts(): ReactNode {
  return use(IsTopContext) && <Toasts isBrief />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colour.scrim, cursor: 'auto' },
});
