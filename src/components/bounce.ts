import { useRef, useState } from 'react';
import { Platform, type GestureResponderEvent, type PressableProps } from 'react-native';

const BOUNCE_MS = 350;
/** How far a bouncing finger strays. Less than the distance between two neighbouring controls. */
const SAME_SPOT = 24;
/** A browser moves a tap towards the nearest control, such as one on a sheet that is still rising. */
const SAME_SPOT_FOR_NEWCOMER = 48;

interface Tap {
  x: number;
  y: number;
  /** From the event, since the clock runs on while the first tap's work holds up the second. */
  at: number;
}

let lastTap: Tap | null = null;

export function isBounce({ x, y, at }: Tap, reach = SAME_SPOT): boolean {
  if (!lastTap) return false;
  const pause = at - lastTap.at;
  return pause >= 0 && pause < BOUNCE_MS && Math.hypot(x - lastTap.x, y - lastTap.y) <= reach;
}

/** A key or a screen reader gives no coordinates on a phone, and a click count of 0 in a browser. */
function tapOf(event: GestureResponderEvent | undefined): Tap | null {
  const { pageX, pageY, detail }: Partial<Record<'pageX' | 'pageY' | 'detail', number>> =
    event?.nativeEvent ?? {};
  if (!event || pageX === undefined || pageY === undefined || detail === 0) return null;
  return { x: pageX, y: pageY, at: event.timeStamp };
}

type PressProps = Pick<PressableProps, 'onPress' | 'onPressIn' | 'onAccessibilityTap' | 'disabled'>;

/** A Pressable's handlers, deaf to a second tap on the spot of the last one, whichever control took that. */
export function useSteadyPress({ onPress, onPressIn, disabled }: PressProps): PressProps {
  const landedAt = useRef<number | null>(null);
  const [tapBeforeAppearing] = useState(() => lastTap);
  return {
    onPressIn(event) {
      landedAt.current = event.timeStamp;
      onPressIn?.(event);
    },
    onPress(event) {
      const tap = tapOf(event);
      const at = landedAt.current;
      landedAt.current = null;
      const reach = lastTap === tapBeforeAppearing ? SAME_SPOT_FOR_NEWCOMER : SAME_SPOT;
      if (tap && isBounce({ ...tap, at: at ?? tap.at }, reach)) return;
      lastTap = tap;
      onPress?.(event);
    },
    // Without this, VoiceOver presses by making up a touch at the control's centre.
    ...(Platform.OS === 'ios' &&
      !disabled && { onAccessibilityTap: () => onPress?.({ nativeEvent: {} } as GestureResponderEvent) }),
  };
}
