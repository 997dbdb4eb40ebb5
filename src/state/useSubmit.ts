import { useRef, useState } from 'react';
import { explain } from '@/domain/refusal';

export interface Submission {
  /** Ignored while an earlier one runs, so two quick taps act once. */
  submit(action: () => Promise<unknown>, failure?: string): Promise<void>;
  /** Why the last one failed, to show beside the form. */
  problem: string | null;
}

export function useSubmit(): Submission {
  const isBusy = useRef(false);
  const [problem, setProblem] = useState<string | null>(null);
  return {
    problem,
    async submit(action, failure) {
      if (isBusy.current) return;
      isBusy.current = true;
      setProblem(null);
      try {
        await action();
      } catch (error) {
        setProblem(explain(error, failure));
      } finally {
        isBusy.current = false;
      }
    },
  };
}
