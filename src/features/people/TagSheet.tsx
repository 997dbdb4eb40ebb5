import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { Strip } from '@/components/Strip';
import { tagLabel } from '@/domain/limits';
import { suggestTags } from '@/domain/tags';
import { useNotebook } from '@/state/NotebookProvider';
import { useKeptForm } from '@/state/useKeptForm';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';
import { useRemovals } from './useRemovals';

interface SuggestionsProps {
  held: string[];
  typed: string;
  onPick(tag: string): void;
}

export function TagSuggestions({ held, typed, onPick }: SuggestionsProps): ReactNode {
  const tags = suggestTags(useLive('listKnownTags').data ?? [], held, typed);
  if (tags.length === 0) return null;
  return (
    <Strip label="Tags you have used">
      {tags.map((tag) => (
        <Chip
          key={tag}
          isOffer
          icon="add"
          label={tag}
          aria-label={`Add ${tag}`}
          onPress={() => onPick(tag)}
        />
      ))}
    </Strip>
  );
}

interface Props {
  personId: string;
  edited: string | undefined;
  onClose(): void;
}

export function TagSheet({ personId, edited, onClose }: Props): ReactNode {
  const notebook = useNotebook();
  const remove = useRemovals(personId);
  const held = useLive('listTags', personId, -1).data;
  const form = useForm({
    defaultValues: { tag: edited ?? '' },
    resolver: zodResolver(z.object({ tag: tagLabel })),
  });
  const typed = useWatch({ control: form.control, name: 'tag' });
  const { news, close } = useKeptForm(form, `tag ${personId} ${edited ?? ''}`, onClose);
  const { submit, problem } = useSubmit();
  const store = (tag: string): Promise<void> =>
    submit(() => notebook.saveTag(personId, tag, edited ?? null).then(close));
  const save = form.handleSubmit(({ tag }) => store(tag));
  return (
    <FormSheet
      title="Common ground"
      onSubmit={save}
      onClose={close}
      isDirty={form.formState.isDirty}
      problem={problem}
      news={news}
      extraButton={
        edited !== undefined && (
          <Button
            label="Delete"
            kind="danger"
            onPress={() => submit(() => remove.tag(edited).then(close), 'Couldn’t delete')}
          />
        )
      }
    >
      <FormField
        control={form.control}
        name="tag"
        label="Something you share"
        autoFocus
        onSubmitEditing={() => save()}
      />
      {held && <TagSuggestions held={held} typed={typed} onPick={store} />}
    </FormSheet>
  );
}
