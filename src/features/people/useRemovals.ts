import type { Person } from '@/domain/model';
import { useNotebook } from '@/state/NotebookProvider';
import { useOfferUndo } from '@/state/toasts';
import type { JottingKind } from '@/storage/jottings';

export const JOTTING_NOUNS: Record<JottingKind, string> = { detail: 'detail', giftIdea: 'gift idea' };

export interface Removals {
  jotting(kind: JottingKind, id: string): Promise<void>;
  tag(label: string): Promise<void>;
  connect(id: string): Promise<void>;
  fromCircle(person: Person): Promise<void>;
}

/** Each takes something off a person's page at once, and offers to put it back. */
export function useRemovals(personId: string): Removals {
  const notebook = useNotebook();
  const offerUndo = useOfferUndo();
  const offer = (message: string, undo: () => Promise<void>): void =>
    offerUndo({ message, undo, canUndo: async () => (await notebook.getPerson(personId)) !== null });
  return {
    async jotting(kind, id) {
      const removed = await notebook.deleteJotting(kind, personId, id);
      if (removed)
        offer(`Deleted the ${JOTTING_NOUNS[kind]}`, () => notebook.restoreJotting(personId, removed));
    },
    async tag(label) {
      const removed = await notebook.deleteTag(personId, label);
      if (removed) offer(`Removed “${label}”`, () => notebook.restoreTag(personId, removed));
    },
    async connect(id) {
      const removed = await notebook.deleteConnect(personId, id);
      if (removed) offer('Deleted the connect', () => notebook.restoreConnect(personId, removed));
    },
    async fromCircle({ name, addedToCircleAt }) {
      await notebook.setInCircle(personId, false);
      offer(`Removed ${name} from your circle`, () =>
        notebook.setInCircle(personId, true, null, addedToCircleAt),
      );
    },
  };
}
