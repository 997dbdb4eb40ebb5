import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormSheet } from '@/components/FormSheet';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TickRow } from '@/components/TickRow';
import { findConflicts, valueOf, type MergeChoices } from '@/domain/merge';
import type { Person } from '@/domain/model';
import { capitalise } from '@/domain/text';
import { PersonPicker } from '@/entities/people/PersonPicker';
import { PersonAvatar, PersonRow } from '@/entities/people/PersonRow';
import { useNotebook } from '@/state/NotebookProvider';
import { removePhotos, withPhotoFolder } from '@/state/photoKeeping';
import { useShowToast } from '@/state/toasts';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';

interface Props {
  person: Person;
  onClose(): void;
}

function Confirmation({
  person,
  other,
  onClose,
  onMerged,
}: Props & { other: Person; onMerged(): void }): ReactNode {
  const notebook = useNotebook();
  const showToast = useShowToast();
  const { submit, problem } = useSubmit();
  const [choices, setChoices] = useState<MergeChoices>({});
  async function merge(): Promise<void> {
    await withPhotoFolder(async () => removePhotos([await notebook.mergeInto(person.id, other.id, choices)]));
    onMerged();
    showToast({ message: 'Merged into one page' });
  }
  return (
    <FormSheet
      title={`Merge with ${other.name}?`}
      submitLabel="Merge"
      onSubmit={() => submit(merge, 'Couldn’t merge')}
      onClose={onClose}
      isDirty={false}
      problem={problem}
    >
      <Text tone="textSoft">
        All that you wrote about both, and every meeting, goes on one page. This can’t be undone.
      </Text>
      {findConflicts(person, other).map((field) => (
        <Section key={field} label={`${field} to keep`}>
          <View role="radiogroup" aria-label={capitalise(field)}>
            {[person, other].map((each) => (
              <TickRow
                key={each.id}
                role="radio"
                title={
                  field === 'photo'
                    ? each === person
                      ? 'This page’s photo'
                      : 'The other photo'
                    : (valueOf(each, field) ?? '')
                }
                leading={field === 'photo' && <PersonAvatar person={each} size={64} />}
                isTicked={(choices[field] ?? person.id) === each.id}
                onChange={() => setChoices({ ...choices, [field]: each.id })}
              />
            ))}
          </View>
        </Section>
      ))}
    </FormSheet>
  );
}

/** Finds the other page for the same person, and makes the two one. */
export function MergeSheet({ person, onClose }: Props): ReactNode {
  const [otherId, setOtherId] = useState('');
  const other = useLive('getPerson', otherId).data;
  return (
    <Sheet title="Same person as…" onClose={onClose}>
      <PersonPicker exceptId={person.id} likeName={person.name}>
        {(people) =>
          people.map((each) => <PersonRow key={each.id} person={each} onPress={() => setOtherId(each.id)} />)
        }
      </PersonPicker>
      {other?.id === otherId && (
        <Confirmation person={person} other={other} onClose={() => setOtherId('')} onMerged={onClose} />
      )}
    </Sheet>
  );
}
