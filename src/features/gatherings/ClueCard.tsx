import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Announcement } from '@/components/Announcement';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Round } from '@/domain/memoryGame';
import { usePhotoUri } from '@/entities/people/usePhotoUri';
import { colour, corner, space } from '@/theme/tokens';

/** What the header, the name and the answers take of the screen's height. */
const OTHER_HEIGHT = { choosing: 380, typing: 620 };
const INSET_HEIGHT = { least: 180, mostForWords: 240, mostForPhoto: 420 };

interface Props {
  round: Round;
  progress: string;
  /** Null until it is answered. */
  wasRight: boolean | null;
}

/** The photo or the detail, inset in a card, over the place where the name appears. */
export function ClueCard({ round: { person, clue, hint, choices }, progress, wasRight }: Props): ReactNode {
  const { name, photoUri: photo } = person;
  const { data: uri } = usePhotoUri(photo);
  const [isBroken, setIsBroken] = useState(false);
  const room = useWindowDimensions().height - OTHER_HEIGHT[choices ? 'choosing' : 'typing'];
  const hasPhoto = photo !== null && uri !== null && !isBroken;
  const most = hasPhoto ? INSET_HEIGHT.mostForPhoto : INSET_HEIGHT.mostForWords;
  const minHeight = Math.min(Math.max(room, INSET_HEIGHT.least), most);
  const verdict = wasRight ? 'Yes, that’s' : 'That’s';
  return (
    <Card style={styles.card}>
      <View style={[styles.inset, { minHeight }]}>
        {hasPhoto ? (
          !!uri && (
            <Image
              accessible
              aria-label={`Photo. ${clue}`}
              source={{ uri }}
              onError={() => setIsBroken(true)}
              style={StyleSheet.absoluteFill}
            />
          )
        ) : (
          <View style={styles.words}>
            <Text face="heading" centred>
              {clue}
            </Text>
            {!!hint && (
              <Text face="caption" tone="textSoft" centred>
                {hint}
              </Text>
            )}
          </View>
        )}
        <View style={styles.chip}>
          <Text face="label" tone="onGraphite">
            {progress}
          </Text>
        </View>
      </View>
      {wasRight === null ? (
        <View style={styles.name}>
          <Text face="heading">Who is this?</Text>
        </View>
      ) : (
        <View aria-hidden style={styles.name}>
          <Text face="label" tone="textSoft">
            {verdict}
          </Text>
          <Text face="title">{name}</Text>
        </View>
      )}
      <Announcement message={wasRight === null ? null : `${verdict} ${name}.`} style={styles.spokenOnly} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.sm, borderRadius: corner.panel },
  inset: {
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: colour.lilac,
  },
  words: { flexGrow: 1, justifyContent: 'center', gap: space.xs, paddingTop: space.lg },
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.pill,
    backgroundColor: colour.graphite,
  },
  name: { minHeight: 62, justifyContent: 'center', paddingHorizontal: space.md, paddingTop: space.sm },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
