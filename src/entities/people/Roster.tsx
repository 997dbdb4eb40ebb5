import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import { Section } from '@/components/Section';
import { SwipeRow } from '@/components/SwipeRow';
import type { PersonSummary } from '@/domain/model';
import { countPeople } from '@/domain/text';
import type { Live, Paging } from '@/state/useLive';
import type { Venue } from '@/storage/meetings';
import { MeetAgainSheet } from './MeetAgainSheet';
import { PersonRow } from './PersonRow';
import { useTakeOut } from './useTakeOut';

interface Props<Member> {
  people: Live<Member[]>;
  paging: Paging;
  count: number;
  venue: Venue;
  remarkOn?(member: Member): string | null;
  children: ReactNode;
}

/** The page of a gathering or a place: its own heading, then the people filed under it. */
export function Roster<Member extends PersonSummary>(props: Props<Member>): ReactNode {
  const { people, paging, count, venue, remarkOn, children } = props;
  const takeOut = useTakeOut();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListPage
        live={people}
        items={people.data}
        paging={paging}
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
        <ButtonRow>
          <Button
            label="New person"
            icon="add"
            kind="main"
            onPress={() => router.push({ pathname: '/capture', params: { [`${venue.kind}Id`]: venue.id } })}
          />
          <Button label="Someone I know" onPress={() => setIsPicking(true)} />
        </ButtonRow>
        <Section label={countPeople(count)} />
      </ListPage>
      {isPicking && <MeetAgainSheet venue={venue} onClose={() => setIsPicking(false)} />}
    </>
  );
}
