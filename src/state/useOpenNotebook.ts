import { useEffect, useState } from 'react';
import { newId } from '@/services/ids';
import { claimSoleAccess, retryOpening } from '@/services/soleAccess';
import { connect } from '@/services/sqlite';
import { openDatabase } from '@/storage/database';
import { createNotebook, type Notebook } from '@/storage/notebook';

export type Opening =
  | { status: 'opening' | 'waiting' }
  | { status: 'open'; notebook: Notebook }
  | { status: 'failed'; error: unknown; retry(): void };

// Outlives the component: Android can rebuild the screens while the connection stays open.
let opened: Promise<Notebook> | undefined;

async function open(onWaiting: () => void): Promise<Notebook> {
  await claimSoleAccess(onWaiting);
  return createNotebook(await openDatabase(await connect(), { now: () => new Date(), newId }));
}

export function useOpenNotebook(): Opening {
  const [opening, setOpening] = useState<Opening>({ status: 'opening' });
  useEffect(() => {
    function attempt(): void {
      opened ??= open(() => setOpening({ status: 'waiting' }));
      opened.then(
        (notebook) => setOpening({ status: 'open', notebook }),
        (error: unknown) => {
          opened = undefined;
          setOpening({ status: 'failed', error, retry: () => retryOpening(attempt) });
        },
      );
    }
    attempt();
  }, []);
  return opening;
}
