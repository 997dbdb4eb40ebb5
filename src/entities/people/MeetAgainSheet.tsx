import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcement } from '@/components/Announcement';
import { Button } from '@/components/Button';
import { Chip, Chips } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { TickRow } from '@/components/TickRow';
import type { PersonSummary } from '@/domain/model';
import { countPeople, listNames } from '@/domain/text';
import { useNotebook } from '@/state/NotebookProvider';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';
import type { Venue } from '@/storage/meetings';
import { space } from '@/theme/tokens';
import { PersonPicker } from './PersonPicker';
import { PersonAvatar } from './PersonRow';

const idsOf = (people: PersonSummary[]): string[] => people.map(({ id }) => id);

interface CandidatesProps {
  people: PersonSummary[];
  venue: Venue;
  picked: PersonSummary[];
  onPicked(picked: PersonSummary[]): void;
}

function Candidates({ people, venue, picked, onPicked }: CandidatesProps): ReactNode {
  const standings = useLive('describeCandidates', idsOf(people), venue).data;
  return (
    <View style={styles.rows}>
      {people.map((person) => {
        const isIn = standings?.find(({ id }) => id === person.id)?.isIn ?? false;
        const others = picked.filter(({ id }) => id !== person.id);
        return (
          <TickRow
            key={person.id}
            title={person.name}
            subtitle={isIn ? (venue.kind === 'place' ? 'Already here today' : 'Already in') : person.detail}
            leading={<PersonAvatar person={person} size={40} />}
            isTicked={isIn || others.length < picked.length}
            onChange={isIn ? undefined : (isTicked) => onPicked(isTicked ? [...others, person] : others)}
          />
        );
      })}
    </View>
  );
}

/** Files any number of people who are already in the notebook under a gathering or a place. */
export function MeetAgainSheet({ venue, onClose }: { venue: Venue; onClose(): void }): ReactNode {
  const notebook = useNotebook();
  const { submit, problem } = useSubmit();
  const [picked, setPicked] = useState<PersonSummary[]>([]);
  const [countsAsVisit, setCountsAsVisit] = useState(true);
  const hasFriend = useLive('describeCandidates', idsOf(picked), venue).data?.some(
    ({ inCircle }) => inCircle,
  );
  const add = (): Promise<void> =>
    submit(() => notebook.meetAt(idsOf(picked), venue, countsAsVisit).then(onClose));
  return (
    <Sheet
      title="Who was there?"
      news={listNames(picked.map(({ name }) => name)) || null}
      onClose={onClose}
      footer={
        <>
          <Announcement message={problem} isError />
          {hasFriend && (
            <Chips>
              <Chip
                role="checkbox"
                aria-checked={countsAsVisit}
                isOn={countsAsVisit}
                icon="heart-outline"
                label="Counts as a visit"
                onPress={() => setCountsAsVisit(!countsAsVisit)}
              />
            </Chips>
          )}
          <Button
            label={picked.length === 0 ? 'Tick who was there' : `Add ${countPeople(picked.length)}`}
            kind="main"
            disabled={picked.length === 0}
            onPress={add}
          />
        </>
      }
    >
      <PersonPicker>
        {(people) => <Candidates people={people} venue={venue} picked={picked} onPicked={setPicked} />}
      </PersonPicker>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
