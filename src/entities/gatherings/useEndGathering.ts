import { router } from 'expo-router';
import { useAsk } from '@/components/Dialog';
import { MIN_PLAYERS, TOO_FEW_PLAYERS } from '@/domain/memoryGame';
import { countPeople } from '@/domain/text';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt, useShowToast } from '@/state/toasts';
import type { CountedGathering } from '@/storage/gatherings';

export function practise(gatheringId: string): void {
  router.push(`/practise?id=${gatheringId}`);
}

/** Ends a gathering and offers the memory game. */
export function useEndGathering(): (gathering: CountedGathering) => Promise<void> {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const ask = useAsk();
  const showToast = useShowToast();
  return ({ id, name, peopleCount }) =>
    attempt(async () => {
      await notebook.endGathering(id);
      if (peopleCount < MIN_PLAYERS) return showToast({ message: `${name} has ended. ${TOO_FEW_PLAYERS}` });
      const body = `Go over the names of the ${countPeople(peopleCount)} while they’re fresh.`;
      if (await ask({ title: `${name} has ended`, body, yes: 'Practise names', no: 'Not now' })) practise(id);
    });
}
