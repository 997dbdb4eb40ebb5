import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Strip } from '@/components/Strip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { offerSplit } from '@/domain/captureOffers';
import type { Draft, Heard } from '@/domain/draft';
import { holdsHeard } from '@/domain/draftSpeech';
import { NO_NAME, tidyLine } from '@/domain/text';
import { colour, corner, space } from '@/theme/tokens';
import type { CaptureSession } from './useCapture';

const LONGEST_LABEL = 18;
/** A name is never further in than this, and a pasted page would be thousands of buttons. */
const MOST_WORDS = 40;

function shorten(text: string): string {
  const letters = Array.from(tidyLine(text));
  return letters.length > LONGEST_LABEL
    ? `${letters.slice(0, LONGEST_LABEL - 1).join('')}…`
    : letters.join('');
}

/** The heard sentence, unless it was a bare name or has been mended by hand. */
function sentenceToMend(draft: Draft): Heard | null {
  const { heard } = draft;
  const isBareName = !heard || heard.words.length < 2 || heard.nameAt.length === heard.words.length;
  return isBareName || draft.metAgain || draft.name === '' || !holdsHeard(draft) ? null : heard;
}

function HeardWords({ heard, onTap }: { heard: Heard; onTap(index: number): void }): ReactNode {
  return (
    <View role="group" aria-label="Tap the words that are the name" style={styles.words}>
      <Text face="caption" tone="textSoft" style={styles.prompt}>
        Tap the name
      </Text>
      {heard.words.slice(0, MOST_WORDS).map((word, index) => {
        const isName = heard.nameAt.includes(index);
        return (
          <Touchable key={index} isOn={isName} onPress={() => onTap(index)}>
            <Text face="chip" centred style={[styles.word, isName && styles.name]}>
              {word}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One-tap corrections to the words, and the drafts that wait. */
export function Mending({
  session: { state, reader, dictation, mend },
}: {
  session: CaptureSession;
}): ReactNode {
  const { draft, spellings, waiting } = state;
  const isHearing = dictation.state.take !== null && dictation.state.phase !== 'closing';
  const heard = sentenceToMend(draft);
  const split = useMemo(
    () => (heard || isHearing ? null : offerSplit(draft, reader)),
    [draft, heard, isHearing, reader],
  );
  const lacksName = state.wasRefused && tidyLine(draft.name) === '' && tidyLine(draft.detail) !== '';
  if (!heard && !split && !lacksName && spellings.length + waiting.length === 0) return null;
  return (
    <Strip label="Suggestions">
      {lacksName && (
        <Chip label="Didn’t catch the name" onPress={() => mend({ type: 'spelled', name: NO_NAME })} />
      )}
      {split && (
        <Chip
          icon="cut-outline"
          label={`Split: ${shorten(split.name)} · ${shorten(split.detail)}`}
          aria-label={`Split into ${split.name} and ${split.detail}`}
          onPress={() => mend({ type: 'splitTaken' })}
        />
      )}
      {spellings.map((name) => (
        <Chip
          key={name}
          label={shorten(name)}
          aria-label={`Spell it ${name}`}
          onPress={() => mend({ type: 'spelled', name })}
        />
      ))}
      {waiting.map((earlier) => (
        <Chip
          key={earlier.id}
          icon="create-outline"
          label={`Draft: ${shorten(earlier.name.trim() || earlier.detail)}`}
          aria-label={`Draft: ${shorten(earlier.name.trim() || earlier.detail)}`}
          onPress={() => mend({ type: 'resumed', draft: earlier }, 'name')}
        />
      ))}
      {heard && <HeardWords heard={heard} onTap={(index) => mend({ type: 'wordTapped', index })} />}
      {heard && (heard.nameAt.length > 0 || draft.name === NO_NAME) && (
        <Chip
          icon="arrow-undo-outline"
          label="Put back as heard"
          onPress={() => mend({ type: 'wordTapped', index: null })}
        />
      )}
    </Strip>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  prompt: { marginRight: space.sm },
  word: { paddingHorizontal: 6, paddingVertical: space.sm, borderRadius: corner.field, overflow: 'hidden' },
  name: { backgroundColor: colour.lilac },
});
