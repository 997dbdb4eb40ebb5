import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the app leaves the foreground, as for a phone call, and when it returns. */
export function useAppPresence(onChange: (isPresent: boolean) => void): void {
  const tell = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => tell(state === 'active'));
    return () => subscription.remove();
  }, []);
}
