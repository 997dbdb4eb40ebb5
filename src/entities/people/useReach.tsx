import { useState, type ReactNode } from 'react';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { CalendarDate, Person } from '@/domain/model';
import { readNumbers, type PhoneNumber } from '@/domain/phones';
import { Refusal } from '@/domain/refusal';
import { feel } from '@/services/haptics';
import { openNumber } from '@/services/otherApps';
import { deviceRegion } from '@/services/region';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt, useOfferUndo, useShowToast } from '@/state/toasts';
import { useToday } from '@/state/useClock';

const WAYS = {
  call: { scheme: 'tel', verb: 'Call', question: 'Did you talk to', icon: 'call-outline' },
  message: { scheme: 'sms', verb: 'Text', question: 'Did you text', icon: 'chatbubble-outline' },
} as const;
type Way = keyof typeof WAYS;

export interface Reach {
  text(): void;
  call(): void;
  /** Asks which number, when the field holds several. */
  sheet: ReactNode;
}

/** Opens the phone or messaging app, and offers to log the connect on coming back. */
export function useReach({ id, name, phone }: Pick<Person, 'id' | 'name' | 'phone'>): Reach {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const showToast = useShowToast();
  const offerUndo = useOfferUndo();
  const today = useToday();
  const [choice, setChoice] = useState<{ way: Way; numbers: PhoneNumber[] } | null>(null);

  async function log(type: Way, occurredOn: CalendarDate): Promise<void> {
    const connectId = await notebook.logConnect(id, { type, occurredOn, stuck: '' });
    feel('success');
    offerUndo({
      message: `Logged a ${type} with ${name}`,
      undo: () => notebook.deleteConnect(id, connectId),
    });
  }

  function open(way: Way, { dialled }: PhoneNumber): Promise<void> {
    setChoice(null);
    return openNumber(WAYS[way].scheme, dialled, () =>
      showToast({
        message: `${WAYS[way].question} ${name}?`,
        action: { label: `Log ${way}`, onPress: () => void attempt(() => log(way, today)) },
      }),
    );
  }

  async function reach(way: Way): Promise<void> {
    const numbers = readNumbers(phone ?? '', deviceRegion());
    const [first] = numbers;
    if (!first) throw new Refusal(`No phone number can be read for ${name}. Correct it in Edit.`);
    if (numbers.length === 1) await open(way, first);
    else setChoice({ way, numbers });
  }

  return {
    text: () => void attempt(() => reach('message')),
    call: () => void attempt(() => reach('call')),
    sheet: choice && (
      <Sheet title={`${WAYS[choice.way].verb} which number?`} onClose={() => setChoice(null)}>
        <RowGroup>
          {choice.numbers.map((number) => (
            <Row
              key={number.dialled}
              icon={WAYS[choice.way].icon}
              title={number.shown}
              onPress={() => attempt(() => open(choice.way, number))}
            />
          ))}
        </RowGroup>
      </Sheet>
    ),
  };
}
