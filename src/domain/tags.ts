import { fold, uniqueKey } from './text';

const SUGGESTIONS = 6;

/** The notebook's tags that hold what is typed and are not yet this person's, in the order given. */
export function suggestTags(known: string[], held: string[], typed: string): string[] {
  const [wanted, heldKeys] = [fold(typed), new Set(held.map(uniqueKey))];
  return known
    .filter((tag) => fold(tag).includes(wanted) && !heldKeys.has(uniqueKey(tag)))
    .slice(0, SUGGESTIONS);
}
