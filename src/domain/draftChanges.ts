import type { CaptureState } from './captureState';
import { hasWords, type Draft } from './draft';

const storedDrafts = ({ draft, waiting, saving }: CaptureState): Draft[] =>
  [...saving, ...waiting, draft].filter((each) => hasWords(each) && !each.isUndone);

/** What storage must do to hold the drafts of `after`. Saving drops its own draft. */
export function draftChanges(before: CaptureState, after: CaptureState): [id: string, draft: Draft | null][] {
  const [was, now] = [storedDrafts(before), storedDrafts(after)];
  const gone = was.filter(({ id }) => ![...now, ...before.saving].some((other) => other.id === id));
  // The draft that is taken up is written again, so that it is the one to open next time.
  const kept = now.filter(
    (draft) => !was.includes(draft) || (draft === after.draft && draft !== before.draft),
  );
  return [
    ...gone.map(({ id }): [string, null] => [id, null]),
    ...kept.map((draft): [string, Draft] => [draft.id, draft]),
  ];
}
