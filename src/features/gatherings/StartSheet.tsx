import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Chips, RemovableChip } from '@/components/Chip';
import { useAsk } from '@/components/Dialog';
import { FormField } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { gatheringName } from '@/domain/limits';
import { MIN_PLAYERS } from '@/domain/memoryGame';
import type { Named } from '@/domain/model';
import { practise } from '@/entities/gatherings/useEndGathering';
import { ChoosePlace } from '@/entities/places/ChoosePlace';
import { useNotebook } from '@/state/NotebookProvider';
import { useShowToast } from '@/state/toasts';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';
import type { CountedGathering } from '@/storage/gatherings';

const resolver = zodResolver(z.object({ name: gatheringName }));

export function StartSheet({ onClose }: { onClose(): void }): ReactNode {
  const notebook = useNotebook();
  const showToast = useShowToast();
  const ask = useAsk();
  const active = useLive('getActiveGathering').data;
  const { control, handleSubmit, getValues, formState } = useForm({ defaultValues: { name: '' }, resolver });
  const { submit, problem } = useSubmit();
  const [place, setPlace] = useState<Named | null>(null);

  const start = (ending: CountedGathering | null): Promise<void> =>
    submit(async () => {
      await notebook.startGathering({
        ...getValues(),
        placeId: place?.id ?? null,
        endingId: ending?.id ?? null,
      });
      onClose();
      if (!ending || ending.peopleCount < MIN_PLAYERS) return;
      const action = { label: 'Practise names', onPress: () => practise(ending.id) };
      showToast({ message: `${ending.name} has ended`, action });
    });
  const startOrAsk = handleSubmit(async () => {
    if (!active) return start(null);
    const body = 'Only one gathering can be active at a time.';
    if (await ask({ title: `End ${active.name} first?`, body, yes: 'End it and start' })) await start(active);
  });

  return (
    <FormSheet
      title="New gathering"
      submitLabel="Start"
      onSubmit={startOrAsk}
      onClose={onClose}
      isDirty={formState.isDirty}
      problem={problem}
    >
      <FormField
        control={control}
        name="name"
        label="Gathering name"
        placeholder="A wedding, a class, a trip"
        autoFocus
        onSubmitEditing={() => startOrAsk()}
      />
      <Chips>
        {place && (
          <RemovableChip icon="location-outline" label={place.name} onRemove={() => setPlace(null)} />
        )}
        <ChoosePlace onPick={setPlace} />
      </Chips>
    </FormSheet>
  );
}
