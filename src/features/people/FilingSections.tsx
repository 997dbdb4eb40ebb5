import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RoundButton } from '@/components/Button';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import type { Named } from '@/domain/model';
import { useTakeOut } from '@/entities/people/useTakeOut';
import { PlacePicker } from '@/entities/places/PlacePicker';
import { useNotebook } from '@/state/NotebookProvider';
import type { Profile } from '@/storage/people';

/** The places and gatherings that a person is filed under, and the means to correct them. */
export function FilingSections({ person }: { person: Profile }): ReactNode {
  const notebook = useNotebook();
  const takeOut = useTakeOut();
  const [isPicking, setIsPicking] = useState(false);

  function renderLink(kind: 'place' | 'gathering', { id, name }: Named): ReactNode {
    const remove = (): Promise<void> => takeOut(person, { kind, id, name });
    return (
      <Row
        key={id}
        icon={kind === 'place' ? 'location-outline' : 'sparkles-outline'}
        title={name}
        onPress={() => router.push(`/${kind}?id=${id}`)}
        accessory={<RoundButton label={`Remove from ${name}`} icon="close" kind="bare" onPress={remove} />}
      />
    );
  }

  return (
    <>
      <Section label="Places" onAdd={{ label: 'Add place', onPress: () => setIsPicking(true) }}>
        <RowGroup>{person.places.map((place) => renderLink('place', place))}</RowGroup>
      </Section>
      {person.gatherings.length > 0 && (
        <Section label="Gatherings">
          <RowGroup>{person.gatherings.map((gathering) => renderLink('gathering', gathering))}</RowGroup>
        </Section>
      )}
      {isPicking && (
        <PlacePicker
          onPick={(place) => notebook.meetAt([person.id], { kind: 'place', ...place })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
