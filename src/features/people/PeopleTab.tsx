import { useState, type ReactNode } from 'react';
import { TabHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import { SplitView, type ListProps } from '@/components/SplitView';
import { showWeekday } from '@/domain/calendar';
import { GatheringBanner } from '@/features/gatherings/GatheringBanner';
import { SearchField } from '@/features/search/SearchField';
import { SearchResults } from '@/features/search/SearchResults';
import { useToday } from '@/state/useClock';
import { useLive, usePaging } from '@/state/useLive';
import { PersonPage } from './PersonPage';
import { PersonRow } from './PersonRow';

function PeopleList({ selectedId, onOpen }: ListProps): ReactNode {
  const paging = usePaging();
  const people = useLive('listPeople', paging.limit);
  const today = useToday();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  return (
    <ListPage
      live={people}
      items={isSearching ? [] : people.data}
      paging={paging}
      renderRow={(person) => (
        <PersonRow person={person} isSelected={person.id === selectedId} onPress={() => onOpen(person.id)} />
      )}
      empty={
        isSearching ? (
          <SearchResults query={query} onOpenPerson={onOpen} />
        ) : (
          <Notice
            icon="people-outline"
            title="Add the first person you want to remember."
            body="Tap + below. A name and one detail are enough, and they stay on this device."
          />
        )
      }
    >
      <TabHeader label={showWeekday(today)} title="People" />
      <SearchField query={query} onChange={setQuery} />
      {!isSearching && <GatheringBanner />}
    </ListPage>
  );
}

export function PeopleTab(): ReactNode {
  return (
    <SplitView
      List={PeopleList}
      Detail={PersonPage}
      hrefOf={(id) => `/person?id=${id}`}
      placeholder="Choose someone to see what you’ve kept."
    />
  );
}
