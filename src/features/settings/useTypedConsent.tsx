import { useEffect, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Text } from '@/components/Text';
import { TextSheet } from '@/components/TextSheet';
import { fold } from '@/domain/text';

interface Request {
  title: string;
  body: string;
  /** What must be typed, in any case. */
  word: string;
  yes: string;
}

/** Asks before something that no Undo can take back. Draw `sheet` on the page. */
export function useTypedConsent(): { ask(request: Request): Promise<boolean>; sheet: ReactNode } {
  const [asking, setAsking] = useState<(Request & { answer(isYes: boolean): void }) | null>(null);
  // Closing the sheet or leaving the page is a no, unless it has had its yes.
  useEffect(() => () => asking?.answer(false), [asking]);
  return {
    ask: (request) => new Promise((answer) => setAsking({ ...request, answer })),
    sheet: asking && (
      <TextSheet
        title={asking.title}
        label={`Type ${asking.word} to confirm`}
        rule={z
          .string()
          .refine((text) => fold(text) === fold(asking.word), `Type the word ${asking.word} to go on.`)}
        submitLabel={asking.yes}
        submitKind="danger"
        onSave={async () => asking.answer(true)}
        onClose={() => setAsking(null)}
      >
        <Text tone="textSoft">{asking.body}</Text>
      </TextSheet>
    ),
  };
}
