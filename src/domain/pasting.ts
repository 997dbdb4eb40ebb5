import { countCodePoints, figure } from './text';

/** Five times what the longest field holds. Beyond it, each key would take seconds. */
const LONGEST_IN_A_FIELD = 5_000;

/** Why a field does not take this change at all. Text that is only somewhat too long stays, to be shortened. */
export function pasteProblem(before: string, after: string): string | undefined {
  if (after.length <= LONGEST_IN_A_FIELD || after.length <= before.length) return undefined;
  return `That would be ${figure(countCodePoints(after))} characters, far more than fits here, so it wasn’t added.`;
}

/** The changed text with just as much of the addition as the limit allows. What was there is never cut. */
export function fitChange(before: string, after: string, limit: number): { text: string; leftOut: number } {
  const leftOut = countCodePoints(after) - limit;
  if (leftOut <= 0) return { text: after, leftOut: 0 };
  const [old, changed] = [Array.from(before), Array.from(after.slice(0, 2 * limit))];
  const ending = Array.from(after.slice(-before.length - 1));
  let start = 0;
  while (start < old.length && old[start] === changed[start]) start++;
  let kept = 0;
  while (kept < old.length - start && old.at(-1 - kept) === ending.at(-1 - kept)) kept++;
  return { text: [...changed.slice(0, limit - kept), ...old.slice(old.length - kept)].join(''), leftOut };
}
