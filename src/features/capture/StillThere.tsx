import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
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
    ending.end(gathering, (ended) => {
      setIsAnswered(true);
      file({ type: 'gatheringEnded', gathering: ended });
    });
  return (
    <View style={styles.question}>
      <Text face="button" style={styles.words}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  words: { flexGrow: 1, flexBasis: 120 },
});
