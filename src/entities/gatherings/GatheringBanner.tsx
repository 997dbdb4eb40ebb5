import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Row, RowGroup } from '@/components/Row';
import { isLingering } from '@/domain/gatherings';
import { countPeople } from '@/domain/text';
import { useFromClock } from '@/state/useClock';
import { useLive } from '@/state/useLive';
import { useEnding } from './useEnding';

/** Shows the active gathering; with `onlyLingering`, just the question about one left running. */
export function GatheringBanner({ onlyLingering = false }: { onlyLingering?: boolean }): ReactNode {
  const gathering = useLive('getActiveGathering').data;
  const lingers = useFromClock((now) => !!gathering && isLingering(gathering, now));
  const { end, sheet } = useEnding();
  if (!gathering || (onlyLingering && !lingers)) return null;
  return (
    <>
      <RowGroup>
        <Row
          icon="sparkles-outline"
          title={lingers ? `Still at ${gathering.name}?` : `At ${gathering.name}`}
          subtitle={
            gathering.peopleCount === 0
              ? 'New people are filed here'
              : `${countPeople(gathering.peopleCount)} so far`
          }
          onPress={() => router.push(`/gathering?id=${gathering.id}`)}
          accessory={lingers && <Chip label="End" onPress={() => end(gathering)} />}
        />
      </RowGroup>
      {sheet}
    </>
  );
}
