import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, RoundButton, type ButtonKind } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ReadFailure } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { couldBeName, lacksLittleName } from '@/domain/query';
import { capitalise, tidyLine } from '@/domain/text';
import { GatheringRow } from '@/entities/gatherings/GatheringRow';
import { PersonRow } from '@/entities/people/PersonRow';
import { PlaceRow } from '@/entities/places/PlaceRow';
import { useLive } from '@/state/useLive';
import type { FoundPerson, SearchLimits } from '@/storage/search';
import { space } from '@/theme/tokens';

/** Each is one more than is shown, which tells whether there are more. */
const FIRST_LIMITS: SearchLimits = { people: 9, notes: 6, gatherings: 4, places: 4 };

function remarkOn({ matchedWords, nearWords, clues }: FoundPerson): string {
  const listed = (label: string, words: string[]): string[] =>
    words.length > 0 ? [`${label}: ${words.join(', ')}`] : [];
  const exactWords = matchedWords.filter((word) => !nearWords.includes(word));
  return [...listed('Matches', exactWords), ...listed('Near match', nearWords), ...clues].join('\n');
}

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

  const { people, notes, gatherings, places, partial } = live.data;
  const name = tidyLine(query);
  const addButton = (kind: ButtonKind): ReactNode =>
    couldBeName(name) && (
      <Button
        label={`Add ${name}`}
        kind={kind}
        onPress={() => router.push({ pathname: '/capture', params: { name } })}
      />
    );
  const personRows = (found: FoundPerson[]): ReactNode[] =>
    found.map((person, index) => (
      <PersonRow
        key={index}
        person={person}
        remark={remarkOn(person)}
        onPress={() => onOpenPerson(person.id)}
      />
    ));
  // No card here, so that the first rows are in sight above the keyboard.
  if (partial.length > 0) {
    return (
      <View style={{ gap: space.md }}>
        <Text face="cardTitle">Nothing found.</Text>
        {group('people', personRows(partial), 'Some of the words')}
        {addButton('plain')}
      </View>
    );
  }
  if (people.length + notes.length + gatherings.length + places.length === 0) {
    return (
      <Notice icon="search-outline" title="Nothing found.">
        {addButton('main') || (
          <Text tone="textSoft" centred>
            Try fewer words, or just part of one.
          </Text>
        )}
      </Notice>
    );
  }
  // Stephen may be someone new, however like Steven he sounds.
  const isOnlyNear =
    gatherings.length + places.length === 0 &&
    people.every((person) => person.nearWords.length > 0 || lacksLittleName(person.name, query)) &&
    people.some(({ isByNameAlone }) => isByNameAlone);

  function group(kind: keyof SearchLimits, rows: ReactNode[], label: string = capitalise(kind)): ReactNode {
    const showMore = (): void => setAsked({ query, limits: { ...limits, [kind]: limits[kind] * 3 } });
    return (
      rows.length > 0 && (
        <Section label={label}>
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
      {group('people', personRows(people))}
      {group(
        'notes',
        notes.map(({ id, body, find, isNear, personId, personName }, index) => (
          <Row
            key={index}
            isProse
            title={body}
            subtitle={isNear ? `${personName} · Near match` : personName}
            onPress={() => router.push({ pathname: '/note', params: { id, find } })}
            accessory={
              <RoundButton
                label={`Open ${personName}`}
                icon="person-outline"
                onPress={() => onOpenPerson(personId)}
              />
            }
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
      {isOnlyNear && addButton('plain')}
    </View>
  );
}
