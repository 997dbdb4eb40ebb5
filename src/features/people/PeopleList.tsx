import type { ReactNode } from 'react';
import { TabHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import type { ListProps } from '@/components/SplitView';
import { showWeekday } from '@/domain/calendar';
import { GatheringBanner } from '@/entities/gatherings/GatheringBanner';
import { PersonRow } from '@/entities/people/PersonRow';
import { useToday } from '@/state/useClock';
import { useLive, usePaging } from '@/state/useLive';

interface Props extends ListProps {
  searchField: ReactNode;
  /** Shown in place of the list while something is searched for. */
  searchResults: ReactNode;
}

export function PeopleList({ selectedId, onOpen, searchField, searchResults }: Props): ReactNode {
  const paging = usePaging();
  const people = useLive('listPeople', paging.limit);
  const today = useToday();
  const isSearching = !!searchResults;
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
          searchResults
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
      {searchField}
      {!isSearching && <GatheringBanner />}
    </ListPage>
  );
}
