import { Refusal } from '@/domain/refusal';

const LOCK = 'friendship-notebook';
let claim: Promise<void> | undefined;

/** Only one tab can open the database, so a second waits here until the first closes. */
export function claimSoleAccess(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) {
    return Promise.reject(
      new Refusal('A browser can keep the notebook only at an https or localhost address.'),
    );
  }
  claim ??= new Promise((resolve, reject) => {
    const holdForever = (): Promise<never> => {
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdForever();
        onWaiting();
        return navigator.locks.request(LOCK, holdForever);
      })
      .catch(reject);
    // Without this a browser may evict the notebook when its disk runs low.
    void navigator.storage.persist?.();
  });
  return claim;
}

/** SQLite's worker never recovers from a failed start, so the page starts afresh. */
export function retryOpening(_open: () => void): void {
  window.location.reload();
}
