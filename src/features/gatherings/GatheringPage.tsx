import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, Chips } from '@/components/Chip';
import { InnerHeader } from '@/components/Header';
import { Found } from '@/components/Page';
import { usePane } from '@/components/pane';
import { Text } from '@/components/Text';
import { useDeletion } from '@/components/useDeletion';
import { isLingering, showGatheringDates } from '@/domain/gatherings';
import { practise, useEnding } from '@/entities/gatherings/useEnding';
import { Roster } from '@/entities/people/Roster';
import { useNotebook } from '@/state/NotebookProvider';
import { useFromClock } from '@/state/useClock';
import { useLive, usePaging } from '@/state/useLive';
import type { CountedGathering } from '@/storage/gatherings';
import { EditGatheringSheet } from './EditGatheringSheet';

function Summary({ gathering }: { gathering: CountedGathering }): ReactNode {
  const { id, name, placeId, placeName, endedAt } = gathering;
  const notebook = useNotebook();
  const confirmDeletion = useDeletion();
  const { end, sheet } = useEnding();
  const { leave } = usePane();
  const lingers = useFromClock((now) => isLingering(gathering, now));
  const [isEditing, setIsEditing] = useState(false);
  const remove = (): Promise<void> =>
    confirmDeletion(`Delete ${name}?`, 'The people you met there stay in your notebook.', () =>
      notebook.deleteGathering(id).then(leave),
    );
  return (
    <Card>
      <Text face="cardTitle">{lingers ? `Still at ${name}?` : showGatheringDates(gathering)}</Text>
      <Chips>
        {placeName !== null && (
          <Chip
            icon="location-outline"
            label={placeName}
            onPress={() => router.push(`/place?id=${placeId}`)}
          />
        )}
        <Chip icon="create-outline" label="Edit" onPress={() => setIsEditing(true)} />
        <Chip icon="trash-outline" label="Delete" aria-label="Delete gathering" onPress={remove} />
      </Chips>
      <ButtonRow>
        <Button label="Practise names" onPress={() => practise(id)} />
        {endedAt === null && <Button label="End gathering" onPress={() => end(gathering)} />}
      </ButtonRow>
      {isEditing && <EditGatheringSheet gathering={gathering} onClose={() => setIsEditing(false)} />}
      {sheet}
    </Card>
  );
}

export function GatheringPage({ id }: { id: string }): ReactNode {
  const paging = usePaging();
  const live = useLive('getGathering', id);
  const guests = useLive('listGuests', id, paging.limit);
  return (
    <Found live={live} what="gathering">
      {(gathering) => (
        <Roster
          people={guests}
          paging={paging}
          count={gathering.peopleCount}
          venue={{ kind: 'gathering', id, name: gathering.name }}
        >
          <InnerHeader
            label={gathering.endedAt === null ? 'Happening now' : 'Gathering'}
            title={gathering.name}
          />
          <Summary gathering={gathering} />
        </Roster>
      )}
    </Found>
  );
}
