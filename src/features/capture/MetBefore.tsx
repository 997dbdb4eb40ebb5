import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Strip } from '@/components/Strip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PersonAvatar } from '@/entities/people/PersonRow';
import { useLive } from '@/state/useLive';
import type { Acquaintance } from '@/storage/capture';
import { useTextRoom } from '@/theme/textRoom';
import { colour, corner, size, space } from '@/theme/tokens';

interface Props {
  typed: string;
  placeId: string | null;
  chosen: Acquaintance | null;
  onToggle(person: Acquaintance): void;
}

export function MetBefore({ typed, placeId, chosen, onToggle }: Props): ReactNode {
  const matches = useLive('findMetBefore', typed, placeId).data ?? [];
  const screen = useTextRoom();
  const room = Math.min(screen.width, size.sheet) - 2 * space.margin;
  const people = chosen ? [chosen] : matches;
  if (typed.trim() === '' || people.length === 0) return null;

  // With several, the next one peeks in from the edge.
  const width =
    people.length === 1
      ? room
      : Math.min(room * 0.85, Math.max(room * (people.length === 2 ? 0.49 : 0.4), 130 * screen.scale));
  const [tone, softTone] = chosen ? (['onGraphite', 'onGraphite'] as const) : (['text', 'textSoft'] as const);
  return (
    <View style={styles.block}>
      <Text face="label" tone="textSoft">
        Met before?
      </Text>
      <Strip label="Met before?">
        {people.map((person) => (
          <Touchable
            key={person.id}
            aria-label={[`Met again: ${person.name}`, person.detail, person.metAt].filter(Boolean).join(', ')}
            isOn={chosen !== null}
            onPress={() => onToggle(person)}
            style={[styles.match, { width }, chosen && styles.chosen]}
          >
            {person.photoUri !== null && <PersonAvatar person={person} size={40} />}
            <View style={styles.words}>
              <Text face="button" tone={tone} numberOfLines={1}>
                {person.name}
              </Text>
              {[person.detail, person.metAt].filter(Boolean).map((line, index) => (
                <Text key={index} face="caption" tone={softTone} numberOfLines={1}>
                  {line}
                </Text>
              ))}
            </View>
            {chosen && <Icon name="checkmark" tone="onGraphite" />}
          </Touchable>
        ))}
      </Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  match: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: colour.line,
    backgroundColor: colour.paper,
  },
  chosen: { backgroundColor: colour.graphite },
  words: { flex: 1 },
});
