import { useState, type ReactNode } from 'react';
import { Picker, PICKER_LIMIT } from '@/components/Picker';
import { Sheet } from '@/components/Sheet';
import { problemWith, searchText } from '@/domain/limits';
import { searchWords } from '@/domain/text';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';
import { PersonRow } from './PersonRow';

export function PersonPicker({
  onPick,
  onClose,
}: {
  onPick(id: string): Promise<unknown>;
  onClose(): void;
}): ReactNode {
  const [query, setQuery] = useState('');
  const { submit, problem } = useSubmit();
  const tooLong = problemWith(searchText, query);
  const people = useLive('findPeople', PICKER_LIMIT, tooLong ? [] : searchWords(query)).data;
  return (
    <Sheet title="Choose a person" onClose={onClose}>
      <Picker
        label="Find a person"
        query={query}
        onQuery={setQuery}
        problem={tooLong ?? problem}
        empty={people?.length === 0 && 'No one found.'}
      >
        {people?.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            onPress={() => submit(() => onPick(person.id).then(onClose))}
          />
        ))}
      </Picker>
    </Sheet>
  );
}
