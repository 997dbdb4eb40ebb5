import { useCallback, type ReactNode } from 'react';
import { TabHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import type { ListProps } from '@/components/SplitView';
import { showWeekday } from '@/domain/calendar';
import { showRecentDay } from '@/domain/occasion';
import { GatheringBanner } from '@/entities/gatherings/GatheringBanner';
import { PersonRow } from '@/entities/people/PersonRow';
import { useToday } from '@/state/useClock';
import { usePeoplePages } from '@/state/usePeoplePages';
import type { ListedPerson } from '@/storage/peopleList';
import { ExportReminder } from './ExportReminder';

interface Props extends ListProps {
  searchField: ReactNode;
  /** Shown in place of the list while something is searched for. */
  searchResults: ReactNode;
  restoreHint: ReactNode;
}

export function PeopleList({
  selectedId,
  onOpen,
  searchField,
  searchResults,
  restoreHint,
}: Props): ReactNode {
  const { live, people, paging } = usePeoplePages();
  const today = useToday();
  const isSearching = !!searchResults;
  // Both keep their identity, so a save draws only the new row and its neighbours.
  const headingOf = useCallback(
    ({ venue, day }: ListedPerson) => [venue, showRecentDay(day, today)].filter(Boolean).join(' · '),
    [today],
  );
  const renderRow = useCallback(
    (person: ListedPerson) => (
      <PersonRow person={person} isSelected={person.id === selectedId} onPress={() => onOpen(person.id)} />
    ),
    [selectedId, onOpen],
  );
  return (
    <ListPage
      live={live}
      items={isSearching ? [] : people}
      newest={people[0]?.seq}
      paging={paging}
      headingOf={headingOf}
      renderRow={renderRow}
      empty={
        isSearching ? (
          searchResults
        ) : (
          <Notice
            icon="people-outline"
            title="Add the first person you want to remember."
            body="Tap + below. A name and one detail are enough, and they stay on this device."
          >
            {restoreHint}
          </Notice>
        )
      }
    >
      <TabHeader label={showWeekday(today)} title="People" hasSearch={false} />
      {searchField}
      {!isSearching && <GatheringBanner />}
      {!isSearching && <ExportReminder />}
    </ListPage>
  );
}
