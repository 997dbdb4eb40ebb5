/** An action that was turned down for a reason the user can read in `message`. */
export class Refusal extends Error {}

export function isOutOfSpace(error: unknown): boolean {
  return /disk is full|SQLITE_FULL|ENOSPC|no space|out of space|enough space|quota/i.test(String(error));
}

/** What to tell the user about a failed action. `failure` opens the sentence: "Couldn’t save". */
export function explain(error: unknown, failure = 'Couldn’t save'): string {
  if (error instanceof Refusal) return error.message;
  return isOutOfSpace(error)
    ? `${failure}: this device is out of space. Free some and try again.`
    : `${failure}. Nothing was changed, so try again.`;
}

/** The notebook's file is no longer as SQLite left it, so trying again cannot help. */
export class Damage extends Refusal {
  constructor() {
    super(
      'Part of your notebook is damaged. In Settings, Export saves what can be read. Then Restore that export.',
    );
  }
}
