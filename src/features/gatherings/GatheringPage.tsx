import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Action } from '@/components/ActionTiles';
import { RoundButton } from '@/components/Button';
import { InnerHeader } from '@/components/Header';
import { Hero } from '@/components/Hero';
import { Found } from '@/components/Page';
import { daysOf, isLingering } from '@/domain/gatherings';
import { showDays, showGatheringDay } from '@/domain/occasion';
import { countPeople } from '@/domain/text';
import { practise, useEnding } from '@/entities/gatherings/useEnding';
import { Roster } from '@/entities/people/Roster';
import { useNotebook } from '@/state/NotebookProvider';
import { useFromClock, useToday } from '@/state/useClock';
import { useLive, usePaging } from '@/state/useLive';
import type { CountedGathering } from '@/storage/gatherings';
import { EditGatheringSheet } from './EditGatheringSheet';

function Summary({ gathering }: { gathering: CountedGathering }): ReactNode {
  const { name, placeId, placeName, peopleCount } = gathering;
  const lingers = useFromClock((now) => isLingering(gathering, now));
  const days = showDays(daysOf(gathering), useToday());
  const [title = days, ...rest] = [lingers && `Still at ${name}?`, placeName, days].filter(
    (line) => typeof line === 'string',
  );
  return (
    <Hero
      label={countPeople(peopleCount)}
      isLabelHeading
      title={title}
      caption={rest.join(' · ')}
      trailing={
        placeName !== null && (
          <RoundButton
            label={placeName}
            icon="location-outline"
            onPress={() => router.push(`/place?id=${placeId}`)}
          />
        )
      }
    />
  );
}

export function GatheringPage({ id }: { id: string }): ReactNode {
  const notebook = useNotebook();
  const today = useToday();
  const { end, sheet } = useEnding();
  const paging = usePaging();
  const live = useLive('getGathering', id);
  const guests = useLive('listGuests', id, paging.limit);
  const [isEditing, setIsEditing] = useState(false);

  function actionsOf(gathering: CountedGathering): Action[] {
    const practising: Action = {
      label: 'Practise names',
      icon: 'albums-outline',
      onPress: () => practise(id),
    };
    const ending: Action = { label: 'End gathering', icon: 'flag-outline', onPress: () => end(gathering) };
    return gathering.endedAt === null ? [practising, ending] : [practising];
  }

  return (
    <Found live={live} what="gathering">
      {(gathering) => (
        <Roster
          people={guests}
          paging={paging}
          venue={{ kind: 'gathering', id, name: gathering.name }}
          headingOf={({ day }) => showGatheringDay(day, today)}
          moreActions={actionsOf(gathering)}
          onDelete={() => notebook.deleteGathering(id)}
        >
          <InnerHeader
            label={gathering.endedAt === null ? 'Happening now' : 'Gathering'}
            title={gathering.name}
            action={<RoundButton label="Edit" icon="create-outline" onPress={() => setIsEditing(true)} />}
          />
          <Summary gathering={gathering} />
          {isEditing && <EditGatheringSheet gathering={gathering} onClose={() => setIsEditing(false)} />}
          {sheet}
        </Roster>
      )}
    </Found>
  );
}
