import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { nextBirthday, showBirthday } from '@/domain/birthdays';
import { dayOf } from '@/domain/calendar';
import { circleStatus, explainStillDue, showRhythm } from '@/domain/circle';
import type { CalendarDate } from '@/domain/model';
import { showDayOfYear, showOccasion } from '@/domain/occasion';
import { snippet } from '@/domain/snippet';
import { capitalise } from '@/domain/text';
import { usePhotoUri } from '@/entities/people/usePhotoUri';
import type { Profile } from '@/storage/profile';
import { useTextRoom } from '@/theme/textRoom';
import { colour, corner, space } from '@/theme/tokens';
import type { OpenEntry } from './EntrySheet';
import { AddPhoto, HeroPhoto } from './HeroPhoto';

interface Props {
  person: Profile;
  today: CalendarDate;
  onOpen: OpenEntry;
}

/** Longer than this, a detail in the large face would fill the screen. */
const LONGEST_LARGE_DETAIL = 70;
const LONGEST_BESIDE_INITIALS = 26;
const PLACES_NAMED = 3;

function showFirstMeeting({ firstEncounter, createdAt }: Profile, today: CalendarDate): string {
  if (!firstEncounter) return `Added ${showDayOfYear(dayOf(createdAt), today)}`;
  const { day, gathering, places } = firstEncounter;
  const names = places.slice(0, PLACES_NAMED).map(({ name }) => name);
  const occasion = showOccasion({ gathering: gathering?.name ?? null, places: names, day }, today);
  return `Met ${gathering || names.length > 0 ? 'at' : 'on'} ${occasion}`;
}

function Facts({ person, today }: Omit<Props, 'onOpen'>): ReactNode {
  const { friend, phone } = person;
  const { isCramped } = useTextRoom();
  const birthday = showBirthday(person);
  const facts: [IconName, string | null][] = [
    [
      'heart-outline',
      friend && `Keeping up ${showRhythm(friend.rhythmDays).toLowerCase()} · ${circleStatus(friend, today)}`,
    ],
    ['chatbubble-outline', friend && explainStillDue(friend, today)],
    [
      'gift-outline',
      birthday && `Birthday ${birthday}${nextBirthday(person, today) === today ? ', today' : ''}`,
    ],
    ['call-outline', phone],
  ];
  const known = facts.filter(([, fact]) => fact);
  if (known.length === 0) return null;
  return (
    <View style={styles.facts}>
      {known.map(([icon, fact]) => (
        <View key={icon} style={styles.fact}>
          {!isCramped && <Icon name={icon} size={15} tone="textQuiet" />}
          <Text face="caption" tone="textSoft" selectable style={styles.shrinking}>
            {fact}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The face, the detail and the occasion, at a glance. */
export function PersonHero({ person, today, onOpen }: Props): ReactNode {
  const {
    photoUri,
    lastStuck,
    details: [detail],
  } = person;
  const { isCramped } = useTextRoom();
  const photo = usePhotoUri(photoUri);
  const [unreadable, setUnreadable] = useState<string | null>(null);
  const hasPhoto = photoUri !== null && photoUri !== unreadable && (photo.isPending || !!photo.data);
  const occasion = showFirstMeeting(person, today);
  const isMeetingBelow = !hasPhoto && !!detail && occasion.length > LONGEST_BESIDE_INITIALS;
  const meeting = (
    <Text face={detail ? 'body' : 'cardTitle'} tone={detail ? 'textSoft' : 'text'}>
      {occasion}
    </Text>
  );
  return (
    <Card style={styles.card}>
      {hasPhoto && (
        <HeroPhoto
          name={person.name}
          uri={photo.data ?? undefined}
          onUnreadable={() => setUnreadable(photoUri)}
        />
      )}
      <View style={styles.words}>
        <View style={isCramped ? styles.above : styles.beside}>
          {!hasPhoto && <AddPhoto person={person} />}
          <View style={isCramped ? styles.wide : styles.fill}>
            {detail && (
              <Touchable onPress={() => onOpen({ kind: 'detail', edited: detail })}>
                <Text face={detail.text.length > LONGEST_LARGE_DETAIL ? 'cardTitle' : 'heading'}>
                  {detail.text}
                </Text>
              </Touchable>
            )}
            {!isMeetingBelow && meeting}
          </View>
        </View>
        {isMeetingBelow && meeting}
        {lastStuck && (
          <View style={styles.stuck}>
            <Text face="label" tone="textSoft">
              {`${capitalise(lastStuck.type)} · ${showDayOfYear(lastStuck.occurredOn, today)}`}
            </Text>
            <Text face="button">{`“${snippet(lastStuck.stuck, [])}”`}</Text>
          </View>
        )}
        <Facts person={person} today={today} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Where both fit, the photo stands beside the words.
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 6, borderRadius: corner.panel },
  words: {
    flexGrow: 2,
    flexShrink: 1,
    flexBasis: 280,
    justifyContent: 'center',
    gap: space.md,
    padding: 14,
    paddingTop: 10,
  },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  above: { alignItems: 'flex-start', gap: space.md },
  fill: { flex: 1, gap: 2 },
  wide: { alignSelf: 'stretch', gap: 2 },
  stuck: { gap: space.xs, padding: space.md, borderRadius: corner.field, backgroundColor: colour.well },
  facts: { gap: 6 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrinking: { flexShrink: 1 },
});
