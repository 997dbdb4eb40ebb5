import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { Chips, RemovableChip } from '@/components/Chip';
import { FormField } from '@/components/Field';
import { gatheringName } from '@/domain/limits';
import type { PlaceChoice } from '@/domain/model';
import { ChoosePlace } from '@/entities/places/ChoosePlace';

export interface GatheringForm {
  name: string;
  place: PlaceChoice | null;
}

const resolver = zodResolver(z.object({ name: gatheringName, place: z.custom<PlaceChoice | null>() }));

export function useGatheringForm(defaultValues: GatheringForm): UseFormReturn<GatheringForm> {
  return useForm({ defaultValues, resolver });
}

interface Props {
  control: Control<GatheringForm>;
  autoFocus?: boolean;
  onSubmit(): void;
}

export function GatheringFields({ control, autoFocus = false, onSubmit }: Props): ReactNode {
  const place = useController({ control, name: 'place' }).field;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Gathering name"
        placeholder="A wedding, a class, a trip"
        autoFocus={autoFocus}
        onSubmitEditing={() => onSubmit()}
      />
      <Chips>
        {place.value && (
          <RemovableChip
            icon="location-outline"
            label={place.value.name}
            onRemove={() => place.onChange(null)}
          />
        )}
        <ChoosePlace onPick={place.onChange} />
      </Chips>
    </>
  );
}
