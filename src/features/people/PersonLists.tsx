import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Chip, Chips } from '@/components/Chip';
import { RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { Strip } from '@/components/Strip';
import { Timeline } from '@/components/Timeline';
import type { CalendarDate } from '@/domain/model';
import { capitalise } from '@/domain/text';
import { periodOf, toTimeline } from '@/domain/timeline';
import { newId } from '@/services/ids';
import type { ListName } from '@/storage/entries';
import type { Jotting, JottingKind } from '@/storage/jottings';
import { ON_PAGE, type Profile } from '@/storage/profile';
import { LIST_TITLES } from './EntriesScreen';
import { JottingRow, openVenue, TimelineRow, VENUE_ICONS } from './EntryRows';
import type { OpenEntry } from './EntrySheet';
import { JOTTING_NOUNS } from './useRemovals';

interface Props {
  person: Profile;
  today: CalendarDate;
  onOpen: OpenEntry;
}

const NOUNS = { ...JOTTING_NOUNS, timeline: 'note', tag: 'common ground', place: 'place' };
type Addable = keyof typeof NOUNS;

/** What is kept about a person, a few of each kind. A kind with nothing in it is only a chip that adds one. */
export function PersonLists({ person, today, onOpen }: Props): ReactNode {
  const { id, details, gifts, tags } = person;
  const timeline = toTimeline(person, ON_PAGE + 1);
  const counts: Record<Addable, number> = {
    // The hero has the first detail, and the first meeting.
    detail: Math.max(0, details.length - 1),
    timeline: timeline.length === 1 && timeline[0]?.kind === 'encounter' ? 0 : timeline.length,
    tag: tags.length,
    giftIdea: gifts.length,
    place: person.places.length + person.gatherings.length,
  };
  const empty = (Object.keys(counts) as Addable[]).filter((kind) => counts[kind] === 0);

  const adder = (kind: Addable): { label: string; onPress(): void } => ({
    label: `Add ${NOUNS[kind]}`,
    onPress: () =>
      kind === 'timeline' ? router.push(`/note?id=${newId()}&personId=${id}`) : onOpen({ kind }),
  });
  const openList = (list: ListName): void => router.push(`/entries?id=${id}&list=${list}`);

  const section = (kind: Exclude<Addable, 'place'>, content: ReactNode): ReactNode =>
    counts[kind] > 0 && (
      <Section label={LIST_TITLES[kind]} onAdd={adder(kind)}>
        {content}
        {counts[kind] > ON_PAGE && (
          <Button
            kind="bare"
            label="See all"
            aria-label={`See all: ${LIST_TITLES[kind]}`}
            onPress={() => openList(kind)}
          />
        )}
      </Section>
    );
  const jottings = (kind: JottingKind, written: Jotting[]): ReactNode =>
    section(
      kind,
      <RowGroup>
        {written
          .slice(-ON_PAGE)
          .reverse()
          .map((jotting) => (
            <JottingRow key={jotting.id} kind={kind} personId={id} jotting={jotting} onOpen={onOpen} />
          ))}
      </RowGroup>,
    );
  const venues = (kind: 'place' | 'gathering'): ReactNode =>
    person[`${kind}s`]
      .slice(0, ON_PAGE)
      .map((venue) => (
        <Chip
          key={venue.id}
          icon={VENUE_ICONS[kind]}
          label={venue.name}
          onPress={() => openVenue(kind, venue.id)}
        />
      ));

  return (
    <>
      {empty.length > 0 && (
        <Strip label="Add">
          {empty.map((kind) => (
            <Chip
              key={kind}
              isOffer
              icon="add"
              label={capitalise(NOUNS[kind])}
              aria-label={adder(kind).label}
              onPress={adder(kind).onPress}
            />
          ))}
        </Strip>
      )}
      {jottings('detail', details.slice(1))}
      {section(
        'tag',
        <Chips>
          {tags.slice(-ON_PAGE).map((tag) => (
            <Chip key={tag} label={tag} onPress={() => onOpen({ kind: 'tag', edited: tag })} />
          ))}
        </Chips>,
      )}
      {jottings('giftIdea', gifts)}
      {section(
        'timeline',
        <Timeline
          items={timeline.slice(0, ON_PAGE)}
          periodOf={({ day }) => periodOf(day, today)}
          renderRow={(entry) => <TimelineRow key={entry.id} entry={entry} today={today} onOpen={onOpen} />}
        />,
      )}
      {counts.place > 0 && (
        <Section label={LIST_TITLES.venue} onAdd={adder('place')}>
          <Chips>
            {venues('gathering')}
            {venues('place')}
            <Chip
              isOffer
              label="Change"
              aria-label="Change where you met"
              onPress={() => openList('venue')}
            />
          </Chips>
        </Section>
      )}
    </>
  );
}
