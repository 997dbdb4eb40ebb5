import { router } from 'expo-router';
import { createContext, use } from 'react';

/** Where a page stands: alone, under the dock, or beside its list. */
export interface Pane {
  hasDock: boolean;
  /** The list beside the page already has the Search and Back buttons. */
  isBesideList: boolean;
  leave(): void;
}

/** A page opened by a link has nothing behind it, so it returns to People. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const WHOLE_SCREEN: Pane = { hasDock: false, isBesideList: false, leave: goBack };
export const PaneContext = createContext(WHOLE_SCREEN);
export const usePane = (): Pane => use(PaneContext);
