import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import { Section } from '@/components/Section';
import { SwipeRow } from '@/components/SwipeRow';
import type { PersonSummary } from '@/domain/model';
import { countPeople } from '@/domain/text';
import { useAttempt } from '@/state/toasts';
import type { Live, Paging } from '@/state/useLive';
import { PersonPicker } from './PersonPicker';
import { PersonRow } from './PersonRow';

interface Props<Member> {
  people: Live<Member[]>;
  paging: Paging;
  count: number;
  /** Presets Quick Capture. */
  preset: { gatheringId: string } | { placeId: string };
  remarkOn?(member: Member): string | null;
  onAdd(personId: string): Promise<unknown>;
  onRemove(member: Member): Promise<unknown>;
  children: ReactNode;
}

/** The page of a gathering or a place: its own heading, then the people filed under it. */
export function Roster<Member extends PersonSummary>(props: Props<Member>): ReactNode {
  const { people, paging, count, preset, remarkOn, onAdd, onRemove, children } = props;
  const attempt = useAttempt();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListPage
        live={people}
        items={people.data}
        paging={paging}
        renderRow={(person) => (
          <SwipeRow label="Take out" onDelete={() => attempt(() => onRemove(person))}>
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
            onPress={() => router.push({ pathname: '/capture', params: preset })}
          />
          <Button label="Someone I know" onPress={() => setIsPicking(true)} />
        </ButtonRow>
        <Section label={countPeople(count)} />
      </ListPage>
      {isPicking && <PersonPicker onPick={onAdd} onClose={() => setIsPicking(false)} />}
    </>
  );
}
