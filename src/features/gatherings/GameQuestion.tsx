import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { AS_TYPED, Field } from '@/components/Field';
import { isRightAnswer, type Round } from '@/domain/memoryGame';
import { feel } from '@/services/haptics';
import { useTextRoom } from '@/theme/textRoom';
import { corner, size, space } from '@/theme/tokens';
import { ClueCard } from './ClueCard';

/** Long enough to read the name beside the face. */
const RIGHT_NAME_MS = 1_400;
/** The screen width that each letter of a word needs, for it to stay whole on one of two tiles. */
const WIDTH_PER_LETTER = 24;

function ChosenAnswer({ names, onAnswer }: { names: string[]; onAnswer(name: string): void }): ReactNode {
  const { width, scale, isCramped } = useTextRoom();
  const longestWord = Math.max(...names.flatMap((name) => name.split(/[ -]/)).map(({ length }) => length));
  const isStacked = isCramped || longestWord * WIDTH_PER_LETTER * scale > width;
  return (
    <View role="group" aria-label="Names" style={styles.tiles}>
      {names.map((name) => (
        <Button
          key={name}
          label={name}
          onPress={() => onAnswer(name)}
          style={[styles.tile, isStacked && styles.wide]}
        />
      ))}
    </View>
  );
}

function TypedAnswer({ onAnswer }: { onAnswer(name: string): void }): ReactNode {
  const [typed, setTyped] = useState('');
  const check = (): void => onAnswer(typed);
  return (
    <>
      <Field
        {...AS_TYPED}
        autoFocus
        label="Their name"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={check}
      />
      <Button label="Check" kind="main" onPress={check} />
    </>
  );
}

interface Props {
  round: Round;
  progress: string;
  onDone(wasRight: boolean): void;
}

/** Moves on by itself after a right answer. A missed name stays until Next. */
export function GameQuestion({ round, progress, onDone }: Props): ReactNode {
  const [wasRight, setWasRight] = useState<boolean | null>(null);
  const moveOn = useEffectEvent(() => onDone(true));
  useEffect(() => {
    if (!wasRight) return;
    const timer = setTimeout(() => moveOn(), RIGHT_NAME_MS);
    return () => clearTimeout(timer);
  }, [wasRight]);

  function answer(name: string): void {
    const isRight = isRightAnswer(round, name);
    setWasRight(isRight);
    feel(isRight ? 'success' : 'miss');
  }

  return (
    <>
      <ClueCard round={round} progress={progress} wasRight={wasRight} />
      {wasRight === null &&
        (round.choices ? (
          <ChosenAnswer names={round.choices} onAnswer={answer} />
        ) : (
          <TypedAnswer onAnswer={answer} />
        ))}
      {wasRight === false && <Button label="Next" kind="main" onPress={() => onDone(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 58,
    paddingHorizontal: space.sm,
    borderRadius: corner.card,
  },
  wide: { flexBasis: '100%', minHeight: size.button },
});
