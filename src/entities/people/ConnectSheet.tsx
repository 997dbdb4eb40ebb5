import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Announcement } from '@/components/Announcement';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useDictatedText } from '@/components/useDictatedText';
import { connectForm, type ConnectEntry } from '@/domain/circle';
import { CONNECT_TYPES, type Connect, type ConnectType } from '@/domain/model';
import { capitalise } from '@/domain/text';
import { feel } from '@/services/haptics';
import { useNotebook } from '@/state/NotebookProvider';
import { useToday } from '@/state/useClock';
import { useKeptForm } from '@/state/useKeptForm';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';

const TYPES = CONNECT_TYPES.map((value) => ({ value, label: capitalise(value) }));

interface Props {
  personId: string;
  /** The connect to edit. Without it, a new one is logged. */
  connect?: Connect | undefined;
  initialType?: ConnectType | undefined;
  onDelete?: (() => Promise<unknown>) | undefined;
  onClose(): void;
}

export function ConnectSheet({
  personId,
  connect,
  initialType = 'visit',
  onDelete,
  onClose,
}: Props): ReactNode {
  const notebook = useNotebook();
  const today = useToday();
  const person = useLive('getPerson', personId).data;
  const form = useForm<ConnectEntry>({
    defaultValues: {
      type: connect?.type ?? initialType,
      occurredOn: connect?.occurredOn ?? today,
      stuck: connect?.stuck ?? '',
    },
    resolver: zodResolver(connectForm(today)),
  });
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const date = useController({ control, name: 'occurredOn' });
  const stuck = useController({ control, name: 'stuck' });
  // A new connect's draft keeps its day, which would otherwise become the day it is finished.
  const { news, close } = useKeptForm(form, `connect ${personId} ${connect?.id ?? ''}`, onClose, [
    'type',
    'occurredOn',
  ]);
  const dictated = useDictatedText(stuck.field.value, stuck.field.onChange);
  const { submit, problem } = useSubmit();

  async function store(entry: ConnectEntry): Promise<void> {
    await (connect
      ? notebook.editConnect(personId, connect.id, entry)
      : notebook.logConnect(personId, entry));
    feel('success');
    close();
  }
  const save = (): Promise<void> =>
    dictated.finish().then(() => form.handleSubmit((entry) => submit(() => store(entry)))());
  return (
    <FormSheet
      title={connect ? 'Edit connect' : 'Log connect'}
      onSubmit={save}
      onClose={close}
      isDirty={form.formState.isDirty}
      problem={problem}
      news={dictated.news ?? news ?? (person ? `With ${person.name}` : null)}
      mic={dictated.mic}
      extraButton={
        onDelete && (
          <Button
            label="Delete"
            kind="danger"
            onPress={() => submit(() => onDelete().then(close), 'Couldn’t delete')}
          />
        )
      }
    >
      <Choices label="How" options={TYPES} value={type.value} onChange={type.onChange} />
      <Text aria-hidden face="chip" tone="textSoft">
        Date
      </Text>
      <DateField label="Date" value={date.field.value} latest={today} onChange={date.field.onChange} />
      <Announcement message={date.fieldState.error?.message} isError />
      <Field
        {...dictated.inputProps}
        error={stuck.fieldState.error?.message}
        label="What stuck"
        placeholder="Anything worth remembering"
        multiline
      />
    </FormSheet>
  );
}
