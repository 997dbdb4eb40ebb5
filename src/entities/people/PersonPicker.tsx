import { useState, type ReactNode } from 'react';
import { Picker, PICKER_LIMIT } from '@/components/Picker';
import { problemWith, searchText } from '@/domain/limits';
import type { PersonSummary } from '@/domain/model';
import { searchWords } from '@/domain/text';
import { useLive } from '@/state/useLive';

interface Props {
  exceptId?: string;
  /** Until something is typed, people with this name or one like it come first. */
  likeName?: string;
  children(people: PersonSummary[]): ReactNode;
}

function withFirst(first: PersonSummary[], rest: PersonSummary[]): PersonSummary[] {
  const others = rest.filter(({ id }) => !first.some((each) => each.id === id));
  return [...first, ...others].slice(0, Math.max(PICKER_LIMIT, first.length));
}

/** The inside of a sheet that finds people as you type. */
export function PersonPicker({ exceptId, likeName = '', children }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const tooLong = problemWith(searchText, query);
  const words = tooLong ? [] : searchWords(query);
  const found = useLive('findPeople', PICKER_LIMIT, words).data;
  const alike = useLive('findMetBefore', likeName, null);
  // Waits for both, so that no row moves under a finger.
  const listed =
    found && !alike.isPending ? withFirst(words.length === 0 ? (alike.data ?? []) : [], found) : undefined;
  const people = listed?.filter(({ id }) => id !== exceptId);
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
