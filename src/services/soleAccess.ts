/** Resolves when nothing else has the notebook open. A phone runs one copy of the app. */
export function claimSoleAccess(_onWaiting: () => void): Promise<void> {
  return Promise.resolve();
}

export function retryOpening(open: () => void): void {
  open();
}
