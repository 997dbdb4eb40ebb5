import { useEffect } from 'react';
import { opening, openOnce, type Opening } from './notebookFile';
import { useSignal } from './signal';

export function useOpenNotebook(): Opening {
  useEffect(openOnce, []);
  return useSignal(opening);
}
