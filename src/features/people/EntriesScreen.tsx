import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RoundButton } from '@/components/Button';
import { InnerHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Found, ListPage } from '@/components/Page';
import { Row } from '@/components/Row';
import type { Person } from '@/domain/model';
import { periodOf } from '@/domain/timeline';
import { useTakeOut } from '@/entities/people/useTakeOut';
import { useToday } from '@/state/useClock';
import { useLive, usePaging } from '@/state/useLive';
import type { ListedEntry, ListName } from '@/storage/entries';
import { JottingRow, openVenue, TimelineRow, VENUE_ICONS } from './EntryRows';
import { EntrySheet, type Entry } from './EntrySheet';

export const LIST_TITLES: Record<ListName, string> = {
  detail: 'Details',
  tag: 'Common ground',
  giftIdea: 'Gift ideas',
  timeline: 'Timeline',
  venue: 'Where you met',
};

function Entries({ person, list }: { person: Person; list: ListName }): ReactNode {
  const paging = usePaging();
  const entries = useLive('listEntries', person.id, list, paging.limit);
  const today = useToday();
  const takeOut = useTakeOut();
  const [open, setOpen] = useState<Entry | null>(null);

  function renderRow(entry: ListedEntry): ReactElement {
    switch (entry.kind) {
      case 'detail':
      case 'giftIdea':
        return <JottingRow kind={entry.kind} personId={person.id} jotting={entry} onOpen={setOpen} />;
      case 'tag':
        return (
          <Row isProse title={entry.label} onPress={() => setOpen({ kind: 'tag', edited: entry.label })} />
        );
      case 'place':
      case 'gathering':
        return (
          <Row
            icon={VENUE_ICONS[entry.kind]}
            title={entry.name}
            onPress={() => openVenue(entry.kind, entry.id)}
            accessory={
              <RoundButton
                label={`Remove from ${entry.name}`}
                icon="close"
                kind="bare"
                onPress={() => takeOut(person, entry)}
              />
            }
          />
        );
      default:
        return <TimelineRow entry={entry} today={today} onOpen={setOpen} />;
    }
  }

  return (
    <>
      <ListPage
        live={entries}
        items={entries.data}
        paging={paging}
        renderRow={renderRow}
        headingOf={(entry) => ('day' in entry ? periodOf(entry.day, today) : null)}
        empty={
          <Notice
            icon="leaf-outline"
            title="Nothing is left here."
            body={`Go back to ${person.name} to add more.`}
          />
        }
      >
        <InnerHeader label={person.name} title={LIST_TITLES[list]} />
      </ListPage>
      {open && <EntrySheet personId={person.id} entry={open} onClose={() => setOpen(null)} />}
    </>
  );
}

/** One of a person's lists, whole. */
export function EntriesScreen({ id }: { id: string }): ReactNode {
  const asked = useLocalSearchParams().list;
  const list = (Object.keys(LIST_TITLES) as ListName[]).find((name) => name === asked) ?? 'timeline';
  return (
    <Found live={useLive('getPerson', id)} what="person">
      {(person) => <Entries key={list} person={person} list={list} />}
    </Found>
  );
}
