import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Chips, RemovableChip } from '@/components/Chip';
import { AS_TYPED, FormField } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { Section } from '@/components/Section';
import { personForm, toPersonForm } from '@/domain/personForm';
import { uniqueKey } from '@/domain/text';
import { ChoosePlace } from '@/entities/places/ChoosePlace';
import { useNotebook } from '@/state/NotebookProvider';
import { replacePhoto } from '@/state/photoKeeping';
import { useToday } from '@/state/useClock';
import { useSubmit } from '@/state/useSubmit';
import type { Profile } from '@/storage/people';
import { BirthdayFields, RhythmFields, TagFields } from './EditFields';
import { PhotoField, usePhotoChoice } from './PhotoField';

export function EditSheet({ person, onClose }: { person: Profile; onClose(): void }): ReactNode {
  const notebook = useNotebook();
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    // A write can land just after the sheet opens. Untouched fields follow it, or Save would undo it.
    values: toPersonForm(person),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(personForm(today)),
  });
  const places = useController({ control, name: 'places' }).field;
  const [photo, setPhoto] = usePhotoChoice();
  const { submit, problem } = useSubmit();

  const save = handleSubmit((form) =>
    submit(async () => {
      const write = (name: string | null): Promise<void> => notebook.editPerson(person.id, form, name);
      await (photo ? replacePhoto(person.photoUri, photo.uri, write) : write(person.photoUri));
      onClose();
    }),
  );
  const without = (name: string): typeof places.value =>
    places.value.filter((place) => uniqueKey(place.name) !== uniqueKey(name));
  const hasErrors = Object.keys(formState.errors).length > 0;

  return (
    <FormSheet
      title="Edit person"
      onSubmit={save}
      onClose={onClose}
      isDirty={Object.keys(formState.dirtyFields).length > 0 || photo !== null}
      problem={hasErrors ? 'Not saved yet: check the marked field.' : problem}
    >
      <PhotoField person={person} choice={photo} onChoose={setPhoto} />
      <FormField {...AS_TYPED} control={control} name="name" label="Name" />
      <FormField control={control} name="phone" label="Phone" inputMode="tel" />
      <BirthdayFields control={control} />
      <TagFields control={control} />
      <Section label="Places">
        <Chips>
          {places.value.map(({ name }) => (
            <RemovableChip
              key={name}
              icon="location-outline"
              label={name}
              onRemove={() => places.onChange(without(name))}
            />
          ))}
          <ChoosePlace onPick={(place) => places.onChange([...without(place.name), place])} />
        </Chips>
      </Section>
      <RhythmFields control={control} />
    </FormSheet>
  );
}
