import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcement } from '@/components/Announcement';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AS_TYPED, Field } from '@/components/Field';
import { InnerHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Found, Page, ReadFailure } from '@/components/Page';
import { goBack } from '@/components/pane';
import { Text } from '@/components/Text';
import {
  canBeAsked,
  dealRounds,
  isRightName,
  MIN_PLAYERS,
  TOO_FEW_PLAYERS,
  type Round,
} from '@/domain/memoryGame';
import { countPeople } from '@/domain/text';
import { PersonAvatar } from '@/entities/people/PersonRow';
import { feel } from '@/services/haptics';
import { useOfferUndo } from '@/state/toasts';
import { useLive } from '@/state/useLive';
import type { Guest } from '@/storage/gatherings';
import { space } from '@/theme/tokens';

const EVERYONE = -1;

function Question({ round: { person, clue, choices }, onNext }: { round: Round; onNext(): void }): ReactNode {
  const [typed, setTyped] = useState('');
  const [wasRight, setWasRight] = useState<boolean | null>(null);
  function answer(name: string): void {
    const isRight = isRightName(name, person.name);
    setWasRight(isRight);
    feel(isRight ? 'success' : 'miss');
  }
  return (
    <>
      <Card style={styles.clue}>
        <Text face="label" tone="textSoft">
          Who is this?
        </Text>
        {clue === null ? (
          <PersonAvatar person={{ ...person, name: '' }} size={200} />
        ) : (
          <Text face="heading" centred>
            {clue}
          </Text>
        )}
        {wasRight !== null && (
          <Announcement tone="text" message={`${wasRight ? 'Yes, that’s' : 'That’s'} ${person.name}.`} />
        )}
      </Card>
      {wasRight !== null ? (
        <Button label="Next" kind="main" onPress={onNext} />
      ) : choices ? (
        <View role="group" aria-label="Names" style={styles.answers}>
          {choices.map((name) => (
            <Button key={name} label={name} onPress={() => answer(name)} />
          ))}
        </View>
      ) : (
        <View style={styles.answers}>
          <Field
            {...AS_TYPED}
            autoFocus
            label="Their name"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => answer(typed)}
          />
          <Button label="Check" kind="main" onPress={() => answer(typed)} />
        </View>
      )}
    </>
  );
}

function Game({ guests }: { guests: Guest[] }): ReactNode {
  const [rounds] = useState(() => dealRounds([...guests].reverse(), Math.random));
  const [position, setPosition] = useState(0);
  const round = rounds[position];
  if (round) return <Question key={position} round={round} onNext={() => setPosition(position + 1)} />;
  return (
    <Notice icon="sparkles-outline" title={`You met ${countPeople(guests.length)}`}>
      <Button label="Done" kind="main" onPress={goBack} />
    </Notice>
  );
}

export function MemoryGame({ id }: { id: string }): ReactNode {
  const guests = useLive('listGuests', id, EVERYONE);
  const offerUndo = useOfferUndo();
  // It would give a name away, and could take a player out of the game.
  useEffect(() => offerUndo(null), [offerUndo]);
  return (
    <Found live={useLive('getGathering', id)} what="gathering">
      {(gathering) => (
        <Page>
          <InnerHeader label="Practise names" title={gathering.name} />
          {guests.isError && <ReadFailure live={guests} />}
          {guests.data &&
            (guests.data.filter(canBeAsked).length < MIN_PLAYERS ? (
              <Notice icon="people-outline" title={TOO_FEW_PLAYERS} />
            ) : (
              <Game guests={guests.data} />
            ))}
        </Page>
      )}
    </Found>
  );
}

const styles = StyleSheet.create({
  clue: { minHeight: 220, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  answers: { gap: space.sm },
});
