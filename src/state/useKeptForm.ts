import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { explain } from '@/domain/refusal';
import { useNotebook } from './NotebookProvider';

export interface KeptForm {
  news: string | null;
  /** Drops the draft and calls `onClose`, once the form has been saved or its changes discarded. */
  close(): void;
}

/**
 * Keeps a form's changed fields as a draft under `key`, so that they come back after the app is shut down.
 * `alsoKept` go with them, changed or not. A key with a person's id as its second word goes with that person.
 */
export function useKeptForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  key: string | undefined,
  onClose: () => void,
  alsoKept: (keyof Values)[] = [],
): KeptForm {
  const notebook = useNotebook();
  const [news, setNews] = useState<string | null>(null);
  const isForgotten = useRef(false);

  function keep(content: object | null): void {
    if (key === undefined || isForgotten.current) return;
    notebook
      .keepDraft('form', key, content)
      .catch((error: unknown) => setNews(explain(error, 'Couldn’t keep a draft')));
  }
  const changed = (): [string, unknown][] =>
    Object.entries(form.getValues()).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify((form.formState.defaultValues as Values)[field]),
    );

  const keepChanges = useEffectEvent(() => {
    const others = alsoKept.map((field) => [field, form.getValues()[field]]);
    keep(changed().length > 0 ? Object.fromEntries([...others, ...changed()]) : null);
  });
  const bringBack = useEffectEvent((draft: object | null) => {
    if (!draft || changed().length > 0) return;
    for (const [field, value] of Object.entries(draft))
      form.setValue(field as never, value as never, { shouldDirty: true });
    setNews('Your draft is back');
  });

  const { subscribe } = form;
  useEffect(() => {
    if (key === undefined) return;
    // A draft that cannot be read stays stored until the form is changed.
    notebook.getDraft(key).then(
      (draft) => bringBack(draft),
      () => undefined,
    );
    return subscribe({ formState: { values: true }, callback: ({ name }) => name && keepChanges() });
  }, [key, notebook, subscribe]);

  return {
    news,
    close() {
      keep(null);
      isForgotten.current = true;
      onClose();
    },
  };
}
