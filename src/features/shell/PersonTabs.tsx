import { useState, type ReactNode } from 'react';
import { SplitView, type ListProps } from '@/components/SplitView';
import { CircleList } from '@/features/circle/CircleList';
import { PeopleList } from '@/features/people/PeopleList';
import { PersonPage } from '@/features/people/PersonPage';
import { SearchField } from '@/features/search/SearchField';
import { SearchResults } from '@/features/search/SearchResults';
import { RestoreHint } from '@/features/settings/RestoreHint';

const PERSON = { Detail: PersonPage, route: '/person' } as const;

function SearchablePeople(list: ListProps): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <PeopleList
      {...list}
      restoreHint={<RestoreHint />}
      searchField={<SearchField query={query} onChange={setQuery} />}
      searchResults={query.trim() !== '' && <SearchResults query={query} onOpenPerson={list.onOpen} />}
    />
  );
}

export function PeopleTab(): ReactNode {
  return (
    <SplitView {...PERSON} List={SearchablePeople} placeholder="Choose someone to see what you’ve kept." />
  );
}

export function CircleTab(): ReactNode {
  return <SplitView {...PERSON} List={CircleList} placeholder="Choose a friend to log a connect." />;
}
