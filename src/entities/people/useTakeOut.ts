import type { Named } from '@/domain/model';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt, useOfferUndo } from '@/state/toasts';
import type { Venue } from '@/storage/meetings';

/** Takes someone out of a gathering or a place, with an Undo that puts every meeting back. */
export function useTakeOut(): (person: Named, venue: Venue) => Promise<void> {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const offerUndo = useOfferUndo();
  return (person, venue) =>
    attempt(async () => {
      const before = await notebook.takeOut(person.id, venue);
      offerUndo({
        message: `Took ${person.name} out of ${venue.name}`,
        undo: () => notebook.restoreMeetings(before),
        canUndo: () => notebook.canRestoreMeetings(before),
      });
    });
}
