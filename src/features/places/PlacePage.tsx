import { useState, type ReactNode } from 'react';
import { RoundButton } from '@/components/Button';
import { InnerHeader } from '@/components/Header';
import { Hero } from '@/components/Hero';
import { Found } from '@/components/Page';
import { IconTile } from '@/components/Row';
import { dayOf } from '@/domain/calendar';
import { showDayOfYear } from '@/domain/occasion';
import { countPeople } from '@/domain/text';
import { Roster } from '@/entities/people/Roster';
import { KINDS } from '@/entities/places/kinds';
import { useNotebook } from '@/state/NotebookProvider';
import { useToday } from '@/state/useClock';
import { useLive, usePaging } from '@/state/useLive';
import type { DatedPlace } from '@/storage/places';
import { PlaceSheet } from './PlaceSheet';

function Summary({ place: { kind, peopleCount, firstMetAt, lastMetAt } }: { place: DatedPlace }): ReactNode {
  const today = useToday();
  if (firstMetAt === null || lastMetAt === null) return null;
  const [first, last] = [dayOf(firstMetAt), dayOf(lastMetAt)];
  return (
    <Hero
      label={countPeople(peopleCount)}
      isLabelHeading
      title={`Last here ${last === today ? 'today' : showDayOfYear(last, today)}`}
      caption={first === last ? null : `Since ${showDayOfYear(first, today)}`}
      trailing={<IconTile name={KINDS[kind].icon} />}
    />
  );
}

export function PlacePage({ id }: { id: string }): ReactNode {
  const notebook = useNotebook();
  const paging = usePaging();
  const live = useLive('getPlace', id);
  const regulars = useLive('listRegulars', id, paging.limit);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Found live={live} what="place">
      {(place) => (
        <Roster
          people={regulars}
          paging={paging}
          venue={{ kind: 'place', id, name: place.name }}
          headingOf={({ metCount }) => (metCount > 1 ? 'Regulars' : 'Met once')}
          remarkOn={({ metCount }) => (metCount > 1 ? `Met here on ${metCount} days` : null)}
          onDelete={() => notebook.deletePlace(id)}
        >
          <InnerHeader
            label={place.kind === 'other' ? 'Place' : KINDS[place.kind].label}
            title={place.name}
            action={<RoundButton label="Edit" icon="create-outline" onPress={() => setIsEditing(true)} />}
          />
          <Summary place={place} />
          {isEditing && <PlaceSheet place={place} onClose={() => setIsEditing(false)} />}
        </Roster>
      )}
    </Found>
  );
}
