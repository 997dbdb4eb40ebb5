import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { captureForm } from '@/domain/limits';
import type { Draft, Named, Words } from '@/domain/model';
import { explain } from '@/domain/refusal';
import { tidyLine } from '@/domain/text';
import { newId } from '@/services/ids';
import { useNotebook } from '@/state/NotebookProvider';

export const blankDraft = (place: Named | null): Draft => ({ id: newId(), name: '', detail: '', place });
export const hasWords = ({ name, detail }: Words): boolean => tidyLine(name + detail) !== '';

export interface DraftEditor {
  form: UseFormReturn<Words>;
  words: Words;
  place: Named | null;
  /** Other unsaved captures, which can be taken up instead. */
  setAside: Draft[];
  /** Why the draft could not be stored. */
  problem: string | null;
  current(): Draft;
  fill(words: Partial<Words>): void;
  setPlace(place: Named | null): void;
  /** Shows another draft in place of this one. */
  replace(draft: Draft): void;
  /** The same, but this one is set aside if it has words. */
  switchTo(draft: Draft): void;
  putAside(draft: Draft): void;
}

/** The sheet's words and place, stored as a draft at every change. */
export function useDraft(first: Draft, others: Draft[]): DraftEditor {
  const notebook = useNotebook();
  const form = useForm<Words>({
    defaultValues: { name: first.name, detail: first.detail },
    resolver: zodResolver(captureForm),
  });
  const [name, detail] = useWatch({ control: form.control, name: ['name', 'detail'] });
  const [place, showPlace] = useState(first.place);
  const [setAside, setSetAside] = useState(others);
  const [problem, setProblem] = useState<string | null>(null);
  // Read by handlers that can run before the next render.
  const identity = useRef({ id: first.id, place: first.place });

  const current = (): Draft => ({ ...identity.current, ...form.getValues() });

  function keep(): void {
    notebook.keepDraft(current()).then(
      () => setProblem(null),
      (error: unknown) => setProblem(explain(error, 'Couldn’t keep a draft')),
    );
  }

  function show(words: Partial<Words>): void {
    for (const field of ['name', 'detail'] as const) {
      const text = words[field];
      if (text === undefined) continue;
      // An empty name is wrong only on saving; an over-long one is wrong at once.
      const isBlank = tidyLine(text) === '';
      form.setValue(field, text, { shouldValidate: !isBlank });
      if (isBlank) form.clearErrors(field);
    }
  }

  function replace(draft: Draft): void {
    identity.current = { id: draft.id, place: draft.place };
    showPlace(draft.place);
    show(draft);
    setSetAside((drafts) => drafts.filter(({ id }) => id !== draft.id));
  }

  const putAside = (draft: Draft): void => setSetAside((drafts) => [...drafts, draft]);

  // A link's words are a draft from the start.
  const adoptFirst = useEffectEvent(() => {
    if (!hasWords(first)) return;
    show(first);
    keep();
  });
  useEffect(() => adoptFirst(), []);

  return {
    form,
    words: { name, detail },
    place,
    setAside,
    problem,
    current,
    replace,
    putAside,
    fill(words) {
      show(words);
      keep();
    },
    setPlace(picked) {
      identity.current = { ...identity.current, place: picked };
      showPlace(picked);
      keep();
    },
    switchTo(draft) {
      if (hasWords(current())) putAside(current());
      replace(draft);
    },
  };
}
