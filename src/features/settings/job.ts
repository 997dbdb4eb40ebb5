import { Refusal } from '@/domain/refusal';
import type { OnProgress } from '@/services/zips.types';
import { createSignal } from '@/state/signal';

export interface Job {
  title: string;
  percent: number;
}

export const runningJob = createSignal<Job | null>(null);

/** Work on the whole notebook runs one job at a time, whichever screen began it. */
export async function runJob<Result>(
  title: string,
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const other = runningJob.get();
  if (other) throw new Refusal(`${other.title} hasn’t finished. Try again once it has.`);
  let isOver = false;
  runningJob.set({ title, percent: 0 });
  try {
    return await work((fraction) => {
      const percent = Math.floor(fraction * 100);
      if (!isOver && percent !== runningJob.get()?.percent) runningJob.set({ title, percent });
    });
  } finally {
    isOver = true;
    runningJob.set(null);
  }
}
