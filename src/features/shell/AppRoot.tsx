import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogProvider } from '@/components/Dialog';
import { KeyboardProvider } from '@/components/KeyboardSpace';
import { LayerStack } from '@/components/layers/LayerStack';
import { Wash } from '@/components/Wash';
import { DamagedScreen } from '@/features/settings/DamagedScreen';
import { JobProgress } from '@/features/settings/JobProgress';
import { opening as notebookOpening } from '@/state/notebookFile';
import { NotebookProvider } from '@/state/NotebookProvider';
import { useSignal } from '@/state/signal';
import { ToastProvider } from '@/state/toasts';
import { Background } from './Background';
import { begin, canDrawText } from './begin';
import { Screens } from './Screens';
import { CannotOpen, OpenElsewhere, StillOpening } from './Trouble';

export function AppRoot(): ReactNode {
  useEffect(begin, []);
  const opening = useSignal(notebookOpening);
  const canDraw = useSignal(canDrawText);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <Wash />
        {canDraw && opening.status === 'opening' && <StillOpening />}
        {canDraw && opening.status === 'waiting' && <OpenElsewhere />}
        {canDraw && opening.status === 'failed' && (
          <CannotOpen error={opening.error} onRetry={opening.retry} />
        )}
        {canDraw && 'notebook' in opening && (
          <NotebookProvider notebook={opening.notebook}>
            <ToastProvider>
              <LayerStack>
                <DialogProvider>
                  {opening.status === 'damaged' ? (
                    <DamagedScreen />
                  ) : (
                    <Screens isShown={opening.status === 'open'} />
                  )}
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
