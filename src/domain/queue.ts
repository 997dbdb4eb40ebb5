export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that fails does not stop the next. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

const BATCH = 16;

/** Runs a task for each item, a few at once. A failure is thrown only when its whole batch has settled. */
export async function inBatches<Item>(
  items: Item[],
  task: (item: Item) => Promise<unknown>,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH) {
    onProgress?.(start / items.length);
    for (const outcome of await Promise.allSettled(
      items.slice(start, start + BATCH).map((item) => task(item)),
    )) {
      if (outcome.status === 'rejected') throw outcome.reason;
    }
  }
}
