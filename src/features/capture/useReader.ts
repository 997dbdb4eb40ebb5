import { useRef, useState } from 'react';
import { dayOf } from '@/domain/calendar';
import { UNREAD, type Reader } from '@/domain/draftSpeech';
import { deviceRegion } from '@/services/region';
import { useNotebook } from '@/state/NotebookProvider';
import type { Notebook } from '@/storage/notebook';

async function loadReader(notebook: Notebook): Promise<Reader> {
  const [{ createReader }, vocabulary] = await Promise.all([
    import('@/domain/reader'),
    notebook.getVocabulary(),
  ]);
  return createReader({ ...vocabulary, today: dayOf(new Date()), region: deviceRegion() });
}

export interface LazyReader {
  reader: Reader;
  /** For handlers that run before the next render. */
  current(): Reader;
  /** Never fails: without the reader, every word stays where it was said. */
  load(): Promise<void>;
}

export function useReader(): LazyReader {
  const notebook = useNotebook();
  const [reader, setReader] = useState(UNREAD);
  const latest = useRef(UNREAD);
  const loading = useRef<Promise<void> | null>(null);
  return {
    reader,
    current: () => latest.current,
    load: () =>
      (loading.current ??= loadReader(notebook).then(
        (loaded) => setReader((latest.current = loaded)),
        () => void (loading.current = null),
      )),
  };
}
