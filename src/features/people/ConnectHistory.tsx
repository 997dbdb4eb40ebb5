import type { ReactNode } from 'react';
import { RoundButton } from '@/components/Button';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useDeletion } from '@/components/useDeletion';
import { showDate } from '@/domain/calendar';
import { capitalise } from '@/domain/text';
import { useNotebook } from '@/state/NotebookProvider';
import type { Profile } from '@/storage/people';

export function ConnectHistory({ person }: { person: Profile }): ReactNode {
  const notebook = useNotebook();
  const confirmDeletion = useDeletion();
  if (person.connects.length === 0) return null;
  return (
    <Section label="Connects">
      <RowGroup foldAfter={8}>
        {person.connects.map(({ id, type, occurredOn, stuck }) => {
          const title = `${capitalise(type)} on ${showDate(occurredOn)}`;
          const remove = (): Promise<void> =>
            confirmDeletion('Delete this connect?', title, () => notebook.deleteConnect(person.id, id));
          return (
            <Row
              key={id}
              isProse
              title={title}
              accessory={
                <RoundButton label={`Delete ${title}`} icon="trash-outline" kind="bare" onPress={remove} />
              }
            >
              {!!stuck && <Text tone="textSoft">{stuck}</Text>}
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}
