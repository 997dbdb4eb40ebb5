import { GolosText_400Regular } from '@expo-google-fonts/golos-text/400Regular';
import { GolosText_500Medium } from '@expo-google-fonts/golos-text/500Medium';
import { GolosText_600SemiBold } from '@expo-google-fonts/golos-text/600SemiBold';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogProvider } from '@/components/Dialog';
import { ICON_FONT } from '@/components/Icon';
import { KeyboardProvider } from '@/components/KeyboardSpace';
import { LayerStack } from '@/components/layers/LayerStack';
import { Wash } from '@/components/Wash';
import { DamagedScreen } from '@/features/settings/DamagedScreen';
import { JobProgress } from '@/features/settings/JobProgress';
import { NotebookProvider } from '@/state/NotebookProvider';
import { readingOnlyInSight } from '@/state/onScreen';
import { ToastProvider } from '@/state/toasts';
import { useOpenNotebook } from '@/state/useOpenNotebook';
import { colour } from '@/theme/tokens';
import { Background } from './Background';
import { CannotOpen, OpenElsewhere } from './Trouble';

const FONTS = { GolosText_400Regular, GolosText_500Medium, GolosText_600SemiBold, ...ICON_FONT };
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

function Screens(): ReactNode {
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
}

export function AppRoot(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONTS);
  const opening = useOpenNotebook();
  const canDraw = hasFonts || fontError !== null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <Wash />
        {canDraw && opening.status === 'waiting' && <OpenElsewhere />}
        {canDraw && opening.status === 'failed' && (
          <CannotOpen error={opening.error} onRetry={opening.retry} />
        )}
        {canDraw && 'notebook' in opening && (
          <NotebookProvider notebook={opening.notebook}>
            <ToastProvider>
              <LayerStack>
                <DialogProvider>
                  {opening.status === 'damaged' ? <DamagedScreen /> : <Screens />}
                  {opening.status === 'open' && <Background />}
                  <JobProgress />
                </DialogProvider>
              </LayerStack>
            </ToastProvider>
          </NotebookProvider>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
