import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import { isBounce } from '../bounce';
import type { Focusable } from './focus.types';

const FIELDS = 'input, textarea, select';

export const currentFocus = (): Focusable | null => document.activeElement as HTMLElement | null;

export function returnFocus(opener: Focusable): void {
  if (document.activeElement === document.body) (opener as HTMLElement).focus({ preventScroll: true });
}

function wrapTab(event: KeyboardEvent, layer: HTMLElement): void {
  const stops = [...layer.querySelectorAll<HTMLElement>(`${FIELDS}, button, [tabindex]`)].filter(
    (element) => element.tabIndex >= 0 && !element.matches(':disabled'),
  );
  if (event.shiftKey) stops.reverse();
  const focused = document.activeElement;
  if (focused !== stops.at(-1) && focused !== layer && layer.contains(focused)) return;
  event.preventDefault();
  stops[0]?.focus();
}

/** While a layer is on top, Escape closes it and the focus stays in it. */
export function useTopLayer(frame: RefObject<View | null>, isTop: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const layer = frame.current as HTMLElement | null;
    if (!isTop || !layer) return;
    layer.setAttribute('tabindex', '-1');
    if (!layer.contains(document.activeElement)) layer.focus({ preventScroll: true });

    function onKey(event: KeyboardEvent): void {
      if (event.key === 'Tab' && layer) wrapTab(event, layer);
      if (event.key === 'Escape' && !event.repeat && !event.isComposing) dismiss();
    }
    // As on a phone, only a tap on another field takes the keyboard from the one that has it.
    function onMouseDown(event: MouseEvent): void {
      const tap = { x: event.pageX, y: event.pageY, at: event.timeStamp };
      if (!(event.target as Element).closest(FIELDS) || isBounce(tap)) event.preventDefault();
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('keydown', onKey, options);
    layer.addEventListener('mousedown', onMouseDown, options);
    return () => listening.abort();
  }, [frame, isTop]);
}
