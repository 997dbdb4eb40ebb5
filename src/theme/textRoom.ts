import { createContext, use } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

const BROWSER_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** Narrower than any phone at the normal text size. */
const CRAMPED_BELOW = 280;

/** The width of the pane around, where that is less than the window. */
export const PaneWidth = createContext<number | null>(null);

export interface TextRoom {
  width: number;
  /** How much larger than normal the user has set text. */
  scale: number;
  /** Text is so large for this screen that it gets the space of icons and neighbours. */
  isCramped: boolean;
}

export function useTextRoom(): TextRoom {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = use(PaneWidth) ?? windowWidth;
  const scale = fontScale * BROWSER_SCALE;
  return { width, scale, isCramped: width / scale < CRAMPED_BELOW };
}
