import { useState, type ReactNode } from 'react';
import { useAsk } from '@/components/Dialog';
import { FormSheet } from '@/components/FormSheet';
import { TickRow } from '@/components/TickRow';
import { MIN_PLAYERS } from '@/domain/memoryGame';
import { countPeople, listNames } from '@/domain/text';
import { practise, useEnding } from '@/entities/gatherings/useEnding';
import { useNotebook } from '@/state/NotebookProvider';
import { useShowToast } from '@/state/toasts';
import { useKeptForm } from '@/state/useKeptForm';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';
import { GatheringFields, useGatheringForm, type GatheringForm } from './GatheringFields';

export function StartSheet({ onClose }: { onClose(): void }): ReactNode {
  const notebook = useNotebook();
  const showToast = useShowToast();
  const ask = useAsk();
  const ender = useEnding();
  const early = useLive('listEarlyArrivals').data ?? [];
  const [includesEarly, setIncludesEarly] = useState(false);
  const form = useGatheringForm({ name: '', place: null });
  const { control, handleSubmit, formState } = form;
  const { news, close } = useKeptForm(form, 'new gathering', onClose);
  const { submit, problem } = useSubmit();

  async function start(fields: GatheringForm): Promise<void> {
    const active = await notebook.getActiveGathering();
    const body = 'Only one gathering can be active at a time.';
    if (active && !(await ask({ title: `End ${active.name} first?`, body, yes: 'End it and start' }))) return;
    const ending = active && (await ender.plan(active));
    if (active && !ending) return;

    await notebook.startGathering({
      ...fields,
      ending,
      guestIds: includesEarly ? early.map(({ id }) => id) : [],
    });
    close();
    if (!active || active.peopleCount < MIN_PLAYERS) return;
    const action = { label: 'Practise names', onPress: () => practise(active.id) };
    showToast({ message: `${active.name} has ended`, action });
  }
  const onSubmit = handleSubmit((fields) => submit(() => start(fields)));

  return (
    <FormSheet
      title="New gathering"
      submitLabel="Start"
      onSubmit={onSubmit}
      onClose={close}
      news={news}
      isDirty={formState.isDirty}
      problem={problem}
    >
      {early.length > 0 && (
        <TickRow
          title={`Include the ${countPeople(early.length)} added today`}
          subtitle={listNames(early.map(({ name }) => name))}
          isTicked={includesEarly}
          onChange={setIncludesEarly}
        />
      )}
      <GatheringFields control={control} autoFocus onSubmit={onSubmit} />
      {ender.sheet}
    </FormSheet>
  );
}
