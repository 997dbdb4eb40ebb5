import { useState, type ReactNode } from 'react';
import { Picker, PICKER_LIMIT } from '@/components/Picker';
import { problemWith, searchText } from '@/domain/limits';
import type { PersonSummary } from '@/domain/model';
import { searchWords } from '@/domain/text';
import { useLive } from '@/state/useLive';

interface Props {
  exceptId?: string;
  children(people: PersonSummary[]): ReactNode;
}

/** The inside of a sheet that finds people as you type. */
export function PersonPicker({ exceptId, children }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const tooLong = problemWith(searchText, query);
  const found = useLive('findPeople', PICKER_LIMIT, tooLong ? [] : searchWords(query)).data;
  const people = found?.filter(({ id }) => id !== exceptId);
  return (
    <Picker
      label="Find a person"
      query={query}
      onQuery={setQuery}
      problem={tooLong}
      empty={people?.length === 0 && 'No one found.'}
    >
      {children(people ?? [])}
    </Picker>
  );
}
