import { Platform, useWindowDimensions } from 'react-native';

const BROWSER_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** Narrower than any phone at the normal text size. */
const CRAMPED_BELOW = 280;

export interface TextRoom {
  width: number;
  /** How much larger than normal the user has set text. */
  scale: number;
  /** Text is so large for this screen that it gets the space of icons and neighbours. */
  isCramped: boolean;
}

export function useTextRoom(): TextRoom {
  const { width, fontScale } = useWindowDimensions();
  const scale = fontScale * BROWSER_SCALE;
  return { width, scale, isCramped: width / scale < CRAMPED_BELOW };
}
