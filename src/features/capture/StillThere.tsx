import { useState, type ReactNode } from 'react';
import { Chip, Chips } from '@/components/Chip';
import { Text } from '@/components/Text';
import { filingOf } from '@/domain/draft';
import { isLingering } from '@/domain/gatherings';
import { useEnding } from '@/entities/gatherings/useEnding';
import { useFromClock } from '@/state/useClock';
import type { CaptureSession } from './useCapture';

/** Asks about a gathering that has run for days, before someone is filed under it by mistake. */
export function StillThere({ session: { state, file, focus } }: { session: CaptureSession }): ReactNode {
  const { gathering } = filingOf(state.draft);
  const [isAnswered, setIsAnswered] = useState(false);
  const lingers = useFromClock((now) => gathering !== null && isLingering(gathering, now));
  const ending = useEnding();
  if (!gathering || !lingers || isAnswered) return null;

  const end = (): Promise<void> =>
    ending.end(gathering, () => {
      setIsAnswered(true);
      file({ type: 'presetChanged', preset: state.preset.filter(({ kind }) => kind !== 'gathering') });
    });
  return (
    <Chips>
      <Text face="button" style={{ flexGrow: 1, flexShrink: 1 }}>
        Still at {gathering.name}?
      </Text>
      <Chip
        label="Yes"
        onPress={() => {
          setIsAnswered(true);
          focus();
        }}
      />
      <Chip label="No, end it" onPress={end} />
      {ending.sheet}
    </Chips>
  );
}
