import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, Chips } from '@/components/Chip';
import { Text } from '@/components/Text';
import { nextBirthday, showBirthday } from '@/domain/birthdays';
import { showDate } from '@/domain/calendar';
import { showRhythm } from '@/domain/circle';
import { ConnectSheet } from '@/entities/people/ConnectSheet';
import { PersonAvatar } from '@/entities/people/PersonRow';
import { contacts } from '@/services/contacts';
import { openNumber } from '@/services/otherApps';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt } from '@/state/toasts';
import { useToday } from '@/state/useClock';
import type { Profile } from '@/storage/people';
import { useTextRoom } from '@/theme/textRoom';
import { space } from '@/theme/tokens';
import { ContactChip } from './ContactChip';

/** Who this is at a glance, and what can be done about them. */
export function PersonCard({ person }: { person: Profile }): ReactNode {
  const { id, phone, inCircle, rhythmDays } = person;
  const notebook = useNotebook();
  const attempt = useAttempt();
  const today = useToday();
  const { isCramped } = useTextRoom();
  const [isLogging, setIsLogging] = useState(false);
  const birthday = showBirthday(person);
  const facts = [
    phone,
    birthday && `Birthday ${birthday}${nextBirthday(person, today) === today ? ', today' : ''}`,
    inCircle && rhythmDays !== null && `Keeping up ${showRhythm(rhythmDays).toLowerCase()}`,
    `Added ${showDate(person.createdAt)}`,
  ];
  return (
    <Card>
      <View style={isCramped ? styles.stacked : styles.glance}>
        <PersonAvatar person={person} size={person.photoUri ? 96 : 64} />
        <View style={styles.facts}>
          {facts.filter(Boolean).map((fact, index) => (
            <Text key={index} tone="textSoft" selectable>
              {fact}
            </Text>
          ))}
        </View>
      </View>
      <ButtonRow>
        <Button label="Log connect" kind="main" onPress={() => setIsLogging(true)} />
        {!!phone && <Button label="Text" onPress={() => attempt(() => openNumber('sms', phone))} />}
        {!!phone && <Button label="Call" onPress={() => attempt(() => openNumber('tel', phone))} />}
      </ButtonRow>
      <Chips>
        <Chip
          icon={inCircle ? 'heart' : 'heart-outline'}
          label={inCircle ? 'Remove from circle' : 'Add to circle'}
          onPress={() => attempt(() => notebook.setInCircle(id, !inCircle))}
        />
        {contacts.isSupported && <ContactChip person={person} />}
      </Chips>
      {isLogging && <ConnectSheet personId={id} onClose={() => setIsLogging(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  glance: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  stacked: { gap: space.sm },
  facts: { flexShrink: 1, gap: 2 },
});
