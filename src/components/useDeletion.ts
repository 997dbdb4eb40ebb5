import { useAttempt } from '@/state/toasts';
import { useAsk } from './Dialog';

type Deletion = (title: string, body: string, remove: () => Promise<unknown>) => Promise<void>;

/** Asks first, then deletes, and shows any failure. */
export function useDeletion(): Deletion {
  const ask = useAsk();
  const attempt = useAttempt();
  return async (title, body, remove) => {
    if (await ask({ title, body, yes: 'Delete', isDestructive: true }))
      await attempt(remove, 'Couldn’t delete');
  };
}
