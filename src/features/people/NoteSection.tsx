import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { showDate } from '@/domain/calendar';
import { snippet } from '@/domain/snippet';
import { newId } from '@/services/ids';
import type { Profile } from '@/storage/people';

export function NoteSection({ person }: { person: Profile }): ReactNode {
  const addNote = (): void => router.push(`/note?id=${newId()}&personId=${person.id}`);
  return (
    <Section label="Notes" onAdd={{ label: 'Add note', onPress: addNote }}>
      <RowGroup foldAfter={8}>
        {person.notes.map(({ id, body, createdAt }) => (
          <Row
            key={id}
            isProse
            title={snippet(body, []) || 'Empty note'}
            subtitle={showDate(createdAt)}
            onPress={() => router.push(`/note?id=${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
