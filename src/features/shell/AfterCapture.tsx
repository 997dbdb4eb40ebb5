import { useNavigation } from 'expo-router';
import { startTransition, use, useEffect, useState, type ReactNode } from 'react';
import { ShownLayersContext } from '@/components/layers/LayerStack';
import { warmUp } from './warmUp';

/** Lets the sheet be painted. */
const AFTER_SHEET_MS = 50;

/** When a link launches the app into capture, the sheet is drawn first and the page behind it just after. */
export function AfterCapture({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [isTurn, setIsTurn] = useState(() => navigation.getState()?.routes.at(-1)?.name !== 'capture');
  const isSheetDrawn = use(ShownLayersContext) !== '';
  useEffect(() => navigation.addListener('focus', () => setIsTurn(true)), [navigation]);
  useEffect(() => {
    if (!isSheetDrawn || isTurn) return;
    const timer = setTimeout(() => startTransition(() => setIsTurn(true)), AFTER_SHEET_MS);
    return () => clearTimeout(timer);
  }, [isSheetDrawn, isTurn]);
  useEffect(() => (isTurn ? warmUp() : undefined), [isTurn]);
  return isTurn && children;
}
