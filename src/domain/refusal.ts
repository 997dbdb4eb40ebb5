/** An action that was turned down for a reason the user can read in `message`. */
export class Refusal extends Error {}

/** What to tell the user about a failed action. `failure` opens the sentence: "Couldn’t save". */
export function explain(error: unknown, failure = 'Couldn’t save'): string {
  if (error instanceof Refusal) return error.message;
  const outOfSpace = /disk is full|SQLITE_FULL|ENOSPC|no space|enough space|quota/i.test(String(error));
  return outOfSpace
    ? `${failure}: this device is out of space. Free some and try again.`
    : `${failure}. Nothing was changed, so try again.`;
}
