import {
  focusManager,
  notifyManager,
  QueryClient,
  QueryClientProvider,
  type Query,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Notebook, Reads } from '@/storage/notebook';
import { useAppPresence } from './useAppPresence';

// The default waits for a timer, which costs a frame on every read.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

const NotebookContext = createContext<Notebook | null>(null);

export const LIVE_KEY = 'notebook';

function createClient(): QueryClient {
  return new QueryClient({
    // Nothing here uses the network, so being offline must never pause a read.
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
}

export function NotebookProvider({
  notebook,
  children,
}: {
  notebook: Notebook;
  children: ReactNode;
}): ReactNode {
  const [client] = useState(createClient);
  useEffect(
    () =>
      notebook.subscribe((mayHaveChanged) => {
        const predicate = ({ queryKey }: Query): boolean => mayHaveChanged(queryKey[1] as keyof Reads);
        void client.invalidateQueries({ queryKey: [LIVE_KEY], predicate });
      }),
    [client, notebook],
  );
  useAppPresence((isPresent) => focusManager.setFocused(isPresent));
  return (
    <NotebookContext value={notebook}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </NotebookContext>
  );
}

/** For writes. Screens read through `useLive`. */
export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error('useNotebook needs a NotebookProvider above it.');
  return notebook;
}
