import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import type { PlaceChoice } from '@/domain/model';
import { PlacePicker } from './PlacePicker';

interface Props {
  label?: string;
  onOpen?(): void;
  onPick(place: PlaceChoice): unknown;
}

/** The chip that opens the place picker. */
export function ChoosePlace({ label = 'Choose place', onOpen, onPick }: Props): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Chip
        isOffer
        icon="add"
        label={label}
        aria-label="Choose place"
        onPress={() => {
          onOpen?.();
          setIsPicking(true);
        }}
      />
      {isPicking && <PlacePicker onPick={onPick} onClose={() => setIsPicking(false)} />}
    </>
  );
}
