import type { ReactNode } from 'react';
import { Row, type RowProps } from '@/components/Row';
import { countPeople } from '@/domain/text';
import type { CountedPlace } from '@/storage/places';
import { KINDS } from './kinds';

export function PlaceRow({
  place,
  ...row
}: { place: CountedPlace } & Pick<RowProps, 'onPress' | 'isSelected'>): ReactNode {
  return (
    <Row
      {...row}
      icon={KINDS[place.kind].icon}
      title={place.name}
      subtitle={countPeople(place.peopleCount)}
    />
  );
}
