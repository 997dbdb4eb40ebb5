import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AS_TYPED, FormField } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { ReadFailure } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { personForm, toPersonForm } from '@/domain/personForm';
import { phoneProblem } from '@/domain/phones';
import { deviceRegion } from '@/services/region';
import { useNotebook } from '@/state/NotebookProvider';
import { replacePhoto } from '@/state/photoKeeping';
import { useToday } from '@/state/useClock';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';
import type { Editable } from '@/storage/profile';
import { BirthdayFields } from './BirthdayFields';
import { PlaceFields, RhythmFields, TagFields } from './EditFields';
import { PhotoField, usePhotoChoice } from './PhotoField';

const TITLE = 'Edit person';

function EditForm({ person, onClose }: { person: Editable; onClose(): void }): ReactNode {
  const notebook = useNotebook();
  const today = useToday();
  const stored = toPersonForm(person);
  const { control, handleSubmit, formState, subscribe, trigger } = useForm({
    // A write can land just after the sheet opens. Untouched fields follow it, or Save would undo it.
    values: stored,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(
      personForm(today, (phone) =>
        phone === stored.phone ? undefined : phoneProblem(phone, deviceRegion()),
      ),
    ),
  });
  const [photo, setPhoto] = usePhotoChoice();
  const { submit, problem } = useSubmit();
  // A stored number that cannot be read is pointed out, and holds up no other change.
  const storedPhoneProblem =
    useWatch({ control, name: 'phone' }) === stored.phone && phoneProblem(stored.phone, deviceRegion());

  // Changing one field can mend or hide another's error, so after a refused Save each change checks them all.
  const { isSubmitted } = formState;
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && void trigger(),
    });
  }, [isSubmitted, subscribe, trigger]);

  const save = handleSubmit((form) =>
    submit(async () => {
      const write = (name: string | null): Promise<void> => notebook.editPerson(person.id, form, name);
      await (photo ? replacePhoto(person.photoUri, photo.uri, write) : write(person.photoUri));
      onClose();
    }),
  );
  const hasErrors = Object.keys(formState.errors).length > 0;

  return (
    <FormSheet
      title={TITLE}
      onSubmit={save}
      onClose={onClose}
      isDirty={Object.keys(formState.dirtyFields).length > 0 || photo !== null}
      problem={hasErrors ? 'Not saved yet: check the marked field.' : problem}
    >
      <PhotoField person={person} choice={photo} onChoose={setPhoto} />
      <FormField isCompact {...AS_TYPED} control={control} name="name" label="Name" />
      <FormField isCompact control={control} name="phone" label="Phone" inputMode="tel" />
      {!!storedPhoneProblem && (
        <Text face="caption" tone="danger">
          {storedPhoneProblem}
        </Text>
      )}
      <BirthdayFields control={control} />
      <RhythmFields control={control} />
      <TagFields control={control} />
      <PlaceFields control={control} />
    </FormSheet>
  );
}

export function EditSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const person = useLive('getEditable', id);
  if (person.data) return <EditForm person={person.data} onClose={onClose} />;
  return (
    person.isError && (
      <Sheet title={TITLE} onClose={onClose}>
        <ReadFailure live={person} />
      </Sheet>
    )
  );
}
