import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';

function subscribe(onChange: () => void): () => void {
  const listening = new AbortController();
  for (const type of ['resize', 'scroll']) {
    window.visualViewport?.addEventListener(type, onChange, { signal: listening.signal });
  }
  return () => listening.abort();
}

function keyboardHeight(): number {
  const view = window.visualViewport;
  return view?.scale === 1 ? Math.max(0, Math.round(window.innerHeight - view.height - view.offsetTop)) : 0;
}

/** Safari lays its keyboard over the page instead of shrinking it. */
export function KeyboardSpace({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSyncExternalStore(subscribe, keyboardHeight);
  return <View style={[styles.space, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({ space: { flex: 1, pointerEvents: 'box-none' } });
