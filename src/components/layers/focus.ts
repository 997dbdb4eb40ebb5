import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, TextInput, type View } from 'react-native';
import type { Focusable } from './focus.types';

/** Long enough for a field in a new layer to take the keyboard over, so that it does not dip in between. */
const HANDOVER_MS = 150;

export const currentFocus = (): Focusable | null => TextInput.State.currentlyFocusedInput();

export function returnFocus(opener: Focusable): void {
  if (!currentFocus()) opener.focus();
}

/** While a layer is on top, Back closes it, and the keyboard and screen reader leave what lies under it. */
export function useTopLayer(frame: RefObject<View | null>, isTop: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  const [fieldBelow] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => {
    if (!isTop) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    const handover = setTimeout(() => {
      if (fieldBelow && currentFocus() === fieldBelow) fieldBelow.blur();
      if (!currentFocus() && frame.current) AccessibilityInfo.sendAccessibilityEvent(frame.current, 'focus');
    }, HANDOVER_MS);
    return () => {
      back.remove();
      clearTimeout(handover);
    };
  }, [frame, isTop, fieldBelow]);
}
