import { Fragment, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { daysOf } from '@/domain/gatherings';
import type { Gathering } from '@/domain/model';
import { useNotebook } from '@/state/NotebookProvider';
import { useToday } from '@/state/useClock';
import { useSubmit } from '@/state/useSubmit';
import { GatheringFields, useGatheringForm } from './GatheringFields';

const DAYS = [
  ['firstDay', 'First day'],
  ['lastDay', 'Last day'],
] as const;

export function EditGatheringSheet({
  gathering,
  onClose,
}: {
  gathering: Gathering;
  onClose(): void;
}): ReactNode {
  const { id, name, placeId, placeName, endedAt } = gathering;
  const notebook = useNotebook();
  const today = useToday();
  const place = placeName === null ? null : { id: placeId, name: placeName };
  const { control, handleSubmit, formState } = useGatheringForm({ name, place });
  const stored = daysOf(gathering);
  const [days, setDays] = useState(stored);
  const { submit, problem } = useSubmit();
  const save = handleSubmit((form) =>
    submit(() => notebook.editGathering(id, { ...form, ...days }).then(onClose)),
  );
  const isDirty = formState.isDirty || DAYS.some(([key]) => days[key] !== stored[key]);
  const reopen = (): Promise<void> =>
    submit(() => notebook.reopenGathering({ id, meetings: [] }).then(onClose));

  return (
    <FormSheet
      title="Edit gathering"
      onSubmit={save}
      onClose={onClose}
      isDirty={isDirty}
      problem={problem}
      extraButton={endedAt !== null && !isDirty && <Button label="It’s still on" onPress={reopen} />}
    >
      <GatheringFields control={control} onSubmit={save} />
      {DAYS.map(([key, label]) => {
        const value = days[key];
        return (
          value !== null && (
            <Fragment key={key}>
              <Text aria-hidden face="chip" tone="textSoft">
                {label}
              </Text>
              <DateField
                label={label}
                value={value}
                latest={today}
                onChange={(day) => setDays({ ...days, [key]: day })}
              />
            </Fragment>
          )
        );
      })}
      <Text face="caption" tone="textSoft">
        Everyone you met there follows the place and the dates.
      </Text>
    </FormSheet>
  );
}
