import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { comingBirthday, showComingDay } from '@/domain/birthdays';
import type { Friend } from '@/domain/circle';
import type { CalendarDate } from '@/domain/model';
import { PersonAvatar } from '@/entities/people/PersonRow';
import { useTextRoom } from '@/theme/textRoom';
import { space } from '@/theme/tokens';

interface Props {
  friends: Friend[];
  today: CalendarDate;
  onOpen(id: string): void;
}

/** More would push those who are due off the screen. Their own rows still mark the rest. */
const MOST_TILES = 4;
const TILE_WIDTH = 130;

export function ComingBirthdays({ friends, today, onOpen }: Props): ReactNode {
  const { scale } = useTextRoom();
  const coming = friends
    .flatMap((friend) => {
      const day = comingBirthday(friend, today);
      return day ? { friend, day } : [];
    })
    .sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day))
    .slice(0, MOST_TILES);
  if (coming.length === 0) return null;
  return (
    <Section label="Birthdays soon">
      <View style={styles.tiles}>
        {coming.map(({ friend, day }) => (
          <Touchable
            key={friend.id}
            onPress={() => onOpen(friend.id)}
            style={[styles.slot, { flexBasis: TILE_WIDTH * scale }]}
          >
            <Card style={styles.tile}>
              <View style={styles.when}>
                <Icon name="gift-outline" size={15} tone="textSoft" />
                <Text face="label" tone="textSoft" style={styles.shrinking}>
                  {showComingDay(day, today)}
                </Text>
              </View>
              <View style={styles.when}>
                <PersonAvatar person={friend} size={32} />
                <Text face="button" numberOfLines={2} style={styles.shrinking}>
                  {friend.name}
                </Text>
              </View>
              {!!friend.gift && (
                <Text face="caption" tone="textSoft" numberOfLines={2}>{`Idea: ${friend.gift}`}</Text>
              )}
            </Card>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  slot: { flexGrow: 1, flexShrink: 1 },
  tile: { flexGrow: 1, gap: space.sm, padding: 14 },
  when: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrinking: { flexShrink: 1 },
});
