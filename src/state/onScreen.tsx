import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { LIVE_KEY } from './NotebookProvider';

/** A function, not a flag, so that covering a screen does not draw it again. */
const IsOnScreen = createContext((): boolean => true);

export const useIsOnScreen = (): (() => boolean) => use(IsOnScreen);

interface Props {
  route: { key: string };
  navigation: {
    getState(): { index: number; routes: { key: string; name: string }[] };
    addListener(event: 'focus', listener: () => void): () => void;
  };
  children: ReactNode;
}

function Screen({ route: { key }, navigation, children }: Props): ReactNode {
  const client = useQueryClient();
  const isParentOnScreen = useIsOnScreen();
  const isOnScreen = useCallback(() => {
    const { index, routes } = navigation.getState();
    // The page behind Quick Capture shows through.
    const shown = routes[index]?.name === 'capture' ? [routes[index], routes[index - 1]] : [routes[index]];
    return isParentOnScreen() && shown.some((route) => route?.key === key);
  }, [isParentOnScreen, key, navigation]);

  useEffect(() => {
    const catchUp = (): void =>
      void client.refetchQueries(
        { queryKey: [LIVE_KEY], type: 'active', predicate: ({ state }) => state.isInvalidated },
        { cancelRefetch: false },
      );
    return navigation.addListener('focus', catchUp);
  }, [client, navigation]);
  return <IsOnScreen value={isOnScreen}>{children}</IsOnScreen>;
}

/** A navigator's `screenLayout`: a screen that is out of sight reads nothing again until it is back. */
export function readingOnlyInSight(props: Props): ReactElement {
  return <Screen {...props} />;
}
