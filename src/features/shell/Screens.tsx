import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readingOnlyInSight } from '@/state/onScreen';
import { colour } from '@/theme/tokens';

const SEE_THROUGH = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };

/** iOS would put a page that opens over capture in a window of its own, above every sheet and toast. */
const OVER_CAPTURE = {
  presentation: 'containedModal',
  contentStyle: { backgroundColor: colour.washTop },
} as const;

function isOverCapture(routes: { key: string; name: string }[], key: string): boolean {
  const capture = routes.findIndex(({ name }) => name === 'capture');
  return capture >= 0 && routes.findIndex((route) => route.key === key) > capture;
}

const Routes = memo(function Routes(): ReactNode {
  return (
    <ThemeProvider value={SEE_THROUGH}>
      {/* Screens share one wash, so they fade: sliding would show one through the other. */}
      <Stack
        screenLayout={readingOnlyInSight}
        screenOptions={({ navigation, route }) => ({
          headerShown: false,
          animation: 'fade',
          animationDuration: 140,
          animationMatchesGesture: true,
          ...(isOverCapture(navigation.getState().routes, route.key) && OVER_CAPTURE),
        })}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="capture"
          dangerouslySingular
          options={{ presentation: 'containedTransparentModal', animation: 'none' }}
        />
      </Stack>
    </ThemeProvider>
  );
});

/** Built unseen while the database opens, since the two take about as long. */
export function Screens({ isShown }: { isShown: boolean }): ReactNode {
  // Mounted with the router itself, the first page would enter the browser's history without its keys,
  // and Back would rebuild the whole app.
  const isRouterReady = useDeferredValue(true, false);
  return (
    <View collapsable={false} aria-hidden={!isShown} style={[styles.screens, !isShown && styles.unseen]}>
      {isRouterReady && <Routes />}
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
