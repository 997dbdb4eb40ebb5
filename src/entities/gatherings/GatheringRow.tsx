import type { ReactNode } from 'react';
import { Row, type RowProps } from '@/components/Row';
import { Status } from '@/components/Status';
import { showGatheringDates } from '@/domain/gatherings';
import { countPeople } from '@/domain/text';
import type { CountedGathering } from '@/storage/gatherings';

interface Props extends Pick<RowProps, 'onPress' | 'isSelected'> {
  gathering: CountedGathering;
}

export function GatheringRow({ gathering, ...row }: Props): ReactNode {
  const subtitle = `${showGatheringDates(gathering)} · ${countPeople(gathering.peopleCount)}`;
  return (
    <Row {...row} icon="sparkles-outline" title={gathering.name} subtitle={subtitle}>
      {gathering.endedAt === null && <Status dot="greenDot" label="Happening now" />}
    </Row>
  );
}
