/** A page stays alive while its file chooser is open, so there is nothing to remember. */
export function rememberSubject(_personId: string): void {}

export function recallSubject(): string | null {
  return null;
}
