import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Announcement } from '@/components/Announcement';
import { Choices } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { connectForm, type ConnectEntry } from '@/domain/circle';
import { CONNECT_TYPES } from '@/domain/model';
import { capitalise } from '@/domain/text';
import { feel } from '@/services/haptics';
import { useNotebook } from '@/state/NotebookProvider';
import { useToday } from '@/state/useClock';
import { useSubmit } from '@/state/useSubmit';

const TYPES = CONNECT_TYPES.map((value) => ({ value, label: capitalise(value) }));

export function ConnectSheet({ personId, onClose }: { personId: string; onClose(): void }): ReactNode {
  const notebook = useNotebook();
  const today = useToday();
  const { control, handleSubmit, formState } = useForm<ConnectEntry>({
    defaultValues: { type: 'visit', occurredOn: today, stuck: '' },
    resolver: zodResolver(connectForm(today)),
  });
  const type = useController({ control, name: 'type' }).field;
  const date = useController({ control, name: 'occurredOn' });
  const { submit, problem } = useSubmit();
  const save = handleSubmit((entry) =>
    submit(async () => {
      await notebook.logConnect(personId, entry);
      feel('success');
      onClose();
    }),
  );
  return (
    <FormSheet
      title="Log connect"
      onSubmit={save}
      onClose={onClose}
      isDirty={!!formState.dirtyFields.stuck}
      problem={problem}
    >
      <Choices label="How" options={TYPES} value={type.value} onChange={type.onChange} />
      <Text aria-hidden face="chip" tone="textSoft">
        Date
      </Text>
      <DateField label="Date" value={date.field.value} latest={today} onChange={date.field.onChange} />
      <Announcement message={date.fieldState.error?.message} isError />
      <FormField
        control={control}
        name="stuck"
        label="What stuck"
        placeholder="Anything worth remembering"
        multiline
      />
    </FormSheet>
  );
}
