import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { InnerHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Found, Page, ReadFailure } from '@/components/Page';
import { goBack } from '@/components/pane';
import { advance, canBeAsked, showProgress, startGame, whyNoGame, type Game } from '@/domain/memoryGame';
import { countPeople } from '@/domain/text';
import { useOfferUndo } from '@/state/toasts';
import { useLive } from '@/state/useLive';
import type { Guest } from '@/storage/gatherings';
import { colour, corner, space } from '@/theme/tokens';
import { GameQuestion } from './GameQuestion';

const EVERYONE = -1;

function GamePage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Page>
      <InnerHeader label="Practise names" title={title} />
      <View style={styles.column}>{children}</View>
    </Page>
  );
}

function Progress({ game }: { game: Game }): ReactNode {
  return (
    <View style={styles.track}>
      <View style={[styles.travelled, { width: `${(100 * game.position) / game.rounds.length}%` }]} />
    </View>
  );
}

function Playing({ title, guests }: { title: string; guests: Guest[] }): ReactNode {
  const [game, setGame] = useState(() => startGame([...guests].reverse(), Math.random));
  const round = game.rounds[game.position];
  return (
    // A page for each round, so that with large text the clue starts in view.
    <GamePage key={game.position} title={title}>
      {round ? (
        <>
          <Progress game={game} />
          <GameQuestion
            round={round}
            progress={showProgress(game)}
            onDone={(wasRight) => setGame(advance(game, wasRight, Math.random))}
          />
        </>
      ) : (
        <Notice icon="sparkles-outline" title={`You met ${countPeople(guests.length)}`}>
          <Button label="Done" kind="main" onPress={goBack} />
        </Notice>
      )}
    </GamePage>
  );
}

function Guests({ id, title }: { id: string; title: string }): ReactNode {
  const live = useLive('listGuests', id, EVERYONE);
  const guests = live.data;
  if (!guests) return <GamePage title={title}>{live.isError && <ReadFailure live={live} />}</GamePage>;
  const obstacle = whyNoGame(guests);
  if (!obstacle) return <Playing title={title} guests={guests} />;
  const body = guests.every(canBeAsked) ? undefined : 'Anyone saved without a name is left out.';
  return (
    <GamePage title={title}>
      <Notice icon="people-outline" title={obstacle} body={body} />
    </GamePage>
  );
}

export function MemoryGame({ id }: { id: string }): ReactNode {
  const offerUndo = useOfferUndo();
  // It would give a name away, and could take a player out of the game.
  useEffect(() => offerUndo(null), [offerUndo]);
  return (
    <Found live={useLive('getGathering', id)} what="gathering">
      {({ name }) => <Guests id={id} title={name} />}
    </Found>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: space.md },
  track: { height: 4, overflow: 'hidden', borderRadius: corner.pill, backgroundColor: colour.line },
  travelled: { height: '100%', backgroundColor: colour.graphite },
});
