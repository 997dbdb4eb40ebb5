import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAsk } from '@/components/Dialog';
import { showDate } from '@/domain/calendar';
import { countPeople, figure } from '@/domain/text';
import type { Whereabouts } from '@/services/databaseFiles.types';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt, useOfferUndo, useShowToast } from '@/state/toasts';
import {
  eraseEverything,
  exportNotebook,
  restoreNotebook,
  saveDamagedFiles,
  startAfresh,
  type Offer,
} from './transfer';
import { useTypedConsent } from './useTypedConsent';

const countPhotos = (count: number): string => `${figure(count)} ${count === 1 ? 'photo' : 'photos'}`;

const SET_ASIDE =
  'The damaged notebook and its photos are set aside on this device, until you delete all data.';

function summarise({ people, photos, exportedAt, into }: Offer): string {
  const fate = into === 'damaged' ? SET_ASIDE : 'Everything that is in the notebook now goes for good.';
  return `This export is from ${showDate(exportedAt)} and holds ${countPeople(people)} and ${countPhotos(photos)}. ${fate}`;
}

interface DataActions {
  exportAll(): void;
  restore(): void;
  eraseAll(): void;
  startAfresh(): void;
  saveDamaged(where: Whereabouts): void;
  sheet: ReactNode;
}

/** The jobs on the whole notebook, with their questions and their news. */
export function useDataActions(onReplaced?: () => void): DataActions {
  const notebook = useNotebook();
  const answers = useQueryClient();
  const attempt = useAttempt();
  const showToast = useShowToast();
  const offerUndo = useOfferUndo();
  const ask = useAsk();
  const consent = useTypedConsent();

  function run(failure: string, action: () => Promise<unknown>): void {
    showToast(null);
    void attempt(action, failure);
  }
  function forgetOldNotebook(): void {
    offerUndo(null);
    void answers.resetQueries();
    onReplaced?.();
  }

  async function exportAll(): Promise<void> {
    const { unread, photosGone } = await exportNotebook(notebook);
    const gone = `${countPhotos(photosGone)} couldn’t be found on this device`;
    const lacks =
      unread.length > 0
        ? `Part of your notebook is damaged, so the export lacks ${unread.join(', ')}. Restore it to go on with a sound notebook.`
        : '';
    if (lacks) showToast({ message: photosGone > 0 ? `${lacks} Also, ${gone}.` : lacks, isError: true });
    else if (photosGone > 0)
      showToast({ message: `${gone}. The export has everything else.`, isError: true });
  }
  async function restore(): Promise<void> {
    const restored = await restoreNotebook(notebook, (offer) =>
      consent.ask({
        title: 'Replace this notebook?',
        body: summarise(offer),
        word: 'REPLACE',
        yes: 'Replace everything',
      }),
    );
    if (!restored) return;
    forgetOldNotebook();
    const isError = restored.photosLeftOut > 0;
    const lack = isError
      ? `. ${countPhotos(restored.photosLeftOut)} couldn’t be read, so initials show instead.`
      : '';
    showToast({ message: `Restored ${countPeople(restored.people)}${lack}`, isError });
  }
  async function eraseAll(): Promise<void> {
    const body = 'Every person, note, photo and reminder goes for good. Only an export can bring them back.';
    if (!(await consent.ask({ title: 'Delete all data?', body, word: 'DELETE', yes: 'Delete everything' })))
      return;
    await eraseEverything().finally(forgetOldNotebook);
    showToast({ message: 'Everything was deleted' });
  }
  async function askToStartAfresh(): Promise<void> {
    if (await ask({ title: 'Start an empty notebook?', body: SET_ASIDE, yes: 'Start afresh' }))
      await startAfresh();
  }

  return {
    exportAll: () => run('Couldn’t export', exportAll),
    restore: () => run('Couldn’t restore', restore),
    eraseAll: () => run('Couldn’t delete', eraseAll),
    startAfresh: () => run('Couldn’t start afresh', askToStartAfresh),
    saveDamaged: (where) => run('Couldn’t save the file', () => saveDamagedFiles(where)),
    sheet: consent.sheet,
  };
}
