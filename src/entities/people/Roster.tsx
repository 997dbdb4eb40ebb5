import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionTiles, type Action } from '@/components/ActionTiles';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import { usePane } from '@/components/pane';
import { SwipeRow } from '@/components/SwipeRow';
import { useDeletion } from '@/components/useDeletion';
import type { PersonSummary } from '@/domain/model';
import type { Live, Paging } from '@/state/useLive';
import type { Venue } from '@/storage/meetings';
import { MeetAgainSheet } from './MeetAgainSheet';
import { PersonRow } from './PersonRow';
import { useTakeOut } from './useTakeOut';

interface Props<Member> {
  people: Live<Member[]>;
  paging: Paging;
  venue: Venue;
  headingOf(member: Member): string | null;
  remarkOn?(member: Member): string | null;
  /** After the two that add people. */
  moreActions?: Action[];
  onDelete(): Promise<void>;
  children: ReactNode;
}

/** The page of a gathering or a place: its own heading, then the people filed under it. */
export function Roster<Member extends PersonSummary>(props: Props<Member>): ReactNode {
  const { people, paging, venue, headingOf, remarkOn, moreActions = [], onDelete, children } = props;
  const { leave } = usePane();
  const confirmDeletion = useDeletion();
  const takeOut = useTakeOut();
  const [isPicking, setIsPicking] = useState(false);
  const capture = (): void =>
    router.push({ pathname: '/capture', params: { [`${venue.kind}Id`]: venue.id } });
  const remove = (): Promise<void> =>
    confirmDeletion(`Delete ${venue.name}?`, 'The people you met there stay in your notebook.', () =>
      onDelete().then(leave),
    );
  return (
    <>
      <ListPage
        live={people}
        items={people.data}
        paging={paging}
        headingOf={headingOf}
        footer={<Button label={`Delete ${venue.kind}`} icon="trash-outline" kind="bare" onPress={remove} />}
        renderRow={(person) => (
          <SwipeRow label="Take out" onDelete={() => takeOut(person, venue)}>
            <PersonRow
              person={person}
              remark={remarkOn?.(person)}
              onPress={() => router.push(`/person?id=${person.id}`)}
            />
          </SwipeRow>
        )}
        empty={
          <Notice icon="people-outline" title="No one here yet." body="People you add here will be listed." />
        }
      >
        {children}
        <ActionTiles
          actions={[
            { label: 'New person', icon: 'add', onPress: capture },
            { label: 'Someone I know', icon: 'people-outline', onPress: () => setIsPicking(true) },
            ...moreActions,
          ]}
        />
      </ListPage>
      {isPicking && <MeetAgainSheet venue={venue} onClose={() => setIsPicking(false)} />}
    </>
  );
}
