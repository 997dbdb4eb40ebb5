import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAsk } from '@/components/Dialog';
import { dayOf } from '@/domain/calendar';
import { daysOf, likelyLastDay } from '@/domain/gatherings';
import { MIN_PLAYERS } from '@/domain/memoryGame';
import type { Gathering } from '@/domain/model';
import { countPeople } from '@/domain/text';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt, useOfferUndo } from '@/state/toasts';
import type { Ending } from '@/storage/gatherings';
import { LateEndingSheet, type LateEnding } from './LateEndingSheet';

export function practise(gatheringId: string): void {
  router.push(`/practise?id=${gatheringId}`);
}

export interface Ender {
  /** How the gathering is to end, which the user is asked if it was left running. Null if they back out. */
  plan(gathering: Gathering): Promise<Ending | null>;
  /** Ends it and offers the memory game, or calls `instead` where a game would interrupt. */
  end(gathering: Gathering, instead?: (ended: Gathering) => void): Promise<void>;
  /** To be rendered by the caller. */
  sheet: ReactNode;
}

export function useEnding(): Ender {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const ask = useAsk();
  const offerUndo = useOfferUndo();
  const [late, setLate] = useState<LateEnding | null>(null);

  async function plan(gathering: Gathering): Promise<Ending | null> {
    const guests = await notebook.listGuestDays(gathering.id);
    const days = guests.map(({ day }) => day);
    const proposed = likelyLastDay(daysOf(gathering).firstDay, days, dayOf(new Date()));
    if (proposed === null) return { id: gathering.id };
    const ending = await new Promise<Ending | null>((onAnswer) =>
      setLate({ gathering, guests, proposed, onAnswer }),
    );
    setLate(null);
    return ending;
  }

  async function end(gathering: Gathering, instead?: (ended: Gathering) => void): Promise<void> {
    const ending = await plan(gathering);
    if (!ending) return;
    const ended = await notebook.endGathering(ending);
    const stored = await notebook.getGathering(gathering.id);
    if (instead) return instead(stored ?? gathering);

    const message = `${gathering.name} has ended`;
    const count = stored?.peopleCount ?? 0;
    const body = `Go over the names of the ${countPeople(count)} while they’re fresh.`;
    if (count >= MIN_PLAYERS && (await ask({ title: message, body, yes: 'Practise names', no: 'Not now' }))) {
      return practise(gathering.id);
    }
    offerUndo({
      message,
      undo: () => notebook.reopenGathering(ended),
      canUndo: () => notebook.canReopenGathering(ended),
    });
  }

  return {
    plan,
    end: (gathering, instead) => attempt(() => end(gathering, instead)),
    sheet: late && <LateEndingSheet {...late} />,
  };
}
