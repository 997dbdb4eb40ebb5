import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { goBack } from '@/components/pane';
import type { Undoable } from '@/domain/captureState';
import { hasWords, type Draft } from '@/domain/draft';
import type { Field } from '@/domain/draftSpeech';
import { captureForm, problemWith } from '@/domain/limits';
import { explain } from '@/domain/refusal';
import { feel } from '@/services/haptics';
import { useNotebook } from '@/state/NotebookProvider';
import { useOfferUndo, useShowToast } from '@/state/toasts';
import type { Dictation } from '@/state/useDictation';
import type { CaptureStore } from './useCaptureState';

export interface Saving {
  save(): Promise<void>;
  saveAndAddAnother(): Promise<void>;
  undo(): Promise<void>;
}

export function describe(undoable: Undoable): string {
  if (undoable.kind === 'discarded') return 'Draft discarded';
  const { people, before } = undoable.receipt;
  const names = people.map(({ name }) => name).join(' and ');
  return before ? `Met ${names} again` : `Saved ${names}`;
}

/** A draft that Undo gave back after the sheet had closed, on its way to the next sheet. */
let returning: Draft | null = null;

interface Fields {
  focus(field: Field): void;
  clearName(): void;
}

/** Save, Undo, and the Undo that outlives the sheet. */
export function useSaving({ current, send }: CaptureStore, dictation: Dictation, fields: Fields): Saving {
  const notebook = useNotebook();
  const showToast = useShowToast();
  const offerUndo = useOfferUndo();
  const isBusy = useRef(false);
  const isOpen = useRef(true);
  /** The last write, which says whether it succeeded. */
  const writing = useRef<Promise<boolean> | null>(null);

  const reverse = async (undoable: Undoable): Promise<Draft> =>
    undoable.kind === 'saved' ? notebook.undoCapture(undoable.receipt) : undoable.draft;

  async function write(draft: Draft, addsAnother: boolean): Promise<boolean> {
    const failure = addsAnother ? `Couldn’t save ${draft.name.trim()}` : undefined;
    try {
      send({ type: 'saved', receipt: await notebook.saveCapture(draft) }, addsAnother);
      feel('success');
      return true;
    } catch (error) {
      send({ type: 'saveFailed', draft, problem: explain(error, failure) });
      if (!isOpen.current) showToast({ message: explain(error, failure), isError: true });
      return false;
    }
  }

  /** Hands the draft to storage, or points at what is wrong with it. */
  function submit(addsAnother: boolean): Promise<boolean> | null {
    const { draft } = current();
    if (problemWith(captureForm, draft)) {
      send({ type: 'refused' });
      fields.focus(problemWith(captureForm.shape.name, draft.name) ? 'name' : 'detail');
      return null;
    }
    send({ type: 'submitted', addsAnother }, addsAnother);
    return (writing.current = write(draft, addsAnother));
  }

  /** After a run of people, an empty form is no mistake. */
  const isAfterLastPerson = (): boolean => writing.current !== null && !hasWords(current().draft);

  const arrive = useEffectEvent(() => {
    offerUndo(null);
    if (returning) send({ type: 'resumed', draft: returning });
    returning = null;
  });
  const leave = useEffectEvent(async () => {
    if (current().saving.length > 0) await writing.current;
    const { undoable } = current();
    if (!undoable) return;
    offerUndo({
      message: describe(undoable),
      canUndo: async () => undoable.kind === 'discarded' || notebook.canUndoCapture(undoable.receipt),
      async undo() {
        returning = await reverse(undoable);
        router.navigate('/capture');
      },
    });
  });
  useEffect(() => {
    isOpen.current = true;
    arrive();
    return () => {
      isOpen.current = false;
      void leave();
    };
  }, []);

  return {
    async save() {
      if (isBusy.current) return;
      isBusy.current = true;
      await dictation.finish();
      const isDone = await (isAfterLastPerson() ? writing.current : submit(false));
      if (isDone && isOpen.current) goBack();
      else isBusy.current = false;
    },
    async saveAndAddAnother() {
      if (isBusy.current) return;
      isBusy.current = true;
      await dictation.finish();
      isBusy.current = false;
      if (!isAfterLastPerson() && !submit(true)) return;
      // Cleared before the write, so that the next name's first letters land in an empty field.
      fields.clearName();
      fields.focus('name');
    },
    async undo() {
      const { undoable } = current();
      if (!undoable || isBusy.current) return;
      isBusy.current = true;
      dictation.release();
      try {
        const draft = await reverse(undoable);
        writing.current = null;
        send({ type: 'undone' });
        send({ type: 'resumed', draft });
        fields.focus('name');
      } catch (error) {
        send({ type: 'failed', problem: explain(error, 'Couldn’t undo') });
      }
      isBusy.current = false;
    },
  };
}
