import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ReadFailure } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { capitalise, tidyLine } from '@/domain/text';
import { GatheringRow } from '@/entities/gatherings/GatheringRow';
import { PersonRow } from '@/entities/people/PersonRow';
import { PlaceRow } from '@/entities/places/PlaceRow';
import { useLive } from '@/state/useLive';
import type { SearchLimits } from '@/storage/search';
import { space } from '@/theme/tokens';

/** Each is one more than is shown, which tells whether there are more. */
const FIRST_LIMITS: SearchLimits = { people: 9, notes: 6, gatherings: 4, places: 4 };

interface Props {
  query: string;
  onOpenPerson(id: string): void;
}

export function SearchResults({ query, onOpenPerson }: Props): ReactNode {
  const [asked, setAsked] = useState({ query, limits: FIRST_LIMITS });
  const limits = asked.query === query ? asked.limits : FIRST_LIMITS;
  const live = useLive('search', query, limits);
  if (live.isError) return <ReadFailure live={live} />;
  if (!live.data) return null;

  const { people, notes, gatherings, places } = live.data;
  if (people.length + notes.length + gatherings.length + places.length === 0) {
    const name = tidyLine(query);
    return (
      <Notice icon="search-outline" title="Nothing found.">
        <Button
          label={`Add ${name}`}
          kind="main"
          onPress={() => router.push({ pathname: '/capture', params: { name } })}
        />
      </Notice>
    );
  }

  function group(kind: keyof SearchLimits, rows: ReactNode[]): ReactNode {
    const showMore = (): void => setAsked({ query, limits: { ...limits, [kind]: limits[kind] * 3 } });
    return (
      rows.length > 0 && (
        <Section label={capitalise(kind)}>
          <RowGroup>
            {rows.slice(0, limits[kind] - 1)}
            {rows.length >= limits[kind] && <Row isProse title={`More ${kind}`} onPress={showMore} />}
          </RowGroup>
        </Section>
      )
    );
  }

  // Rows are keyed by position, so each keystroke updates them instead of building them anew.
  return (
    <View style={{ gap: space.md }}>
      {group(
        'people',
        people.map((person, index) => (
          <PersonRow key={index} person={person} onPress={() => onOpenPerson(person.id)} />
        )),
      )}
      {group(
        'notes',
        notes.map(({ id, body, personName }, index) => (
          <Row
            key={index}
            isProse
            title={body}
            subtitle={personName}
            onPress={() => router.push(`/note?id=${id}`)}
          />
        )),
      )}
      {group(
        'gatherings',
        gatherings.map((gathering, index) => (
          <GatheringRow
            key={index}
            gathering={gathering}
            onPress={() => router.push(`/gathering?id=${gathering.id}`)}
          />
        )),
      )}
      {group(
        'places',
        places.map((place, index) => (
          <PlaceRow key={index} place={place} onPress={() => router.push(`/place?id=${place.id}`)} />
        )),
      )}
    </View>
  );
}
