import { useState, type ReactNode } from 'react';
import { Chip, Chips } from '@/components/Chip';
import { InnerHeader } from '@/components/Header';
import { Found } from '@/components/Page';
import { usePane } from '@/components/pane';
import { useDeletion } from '@/components/useDeletion';
import { Roster } from '@/entities/people/Roster';
import { KINDS } from '@/entities/places/kinds';
import { useNotebook } from '@/state/NotebookProvider';
import { useLive, usePaging } from '@/state/useLive';
import { PlaceSheet } from './PlaceSheet';

export function PlacePage({ id }: { id: string }): ReactNode {
  const notebook = useNotebook();
  const confirmDeletion = useDeletion();
  const { leave } = usePane();
  const paging = usePaging();
  const live = useLive('getPlace', id);
  const regulars = useLive('listRegulars', id, paging.limit);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Found live={live} what="place">
      {(place) => (
        <Roster
          people={regulars}
          paging={paging}
          count={place.peopleCount}
          venue={{ kind: 'place', id, name: place.name }}
          remarkOn={({ metCount }) => (metCount > 1 ? `Met here on ${metCount} days` : null)}
        >
          <InnerHeader
            label={place.kind === 'other' ? 'Place' : KINDS[place.kind].label}
            title={place.name}
          />
          <Chips>
            <Chip icon="create-outline" label="Edit" onPress={() => setIsEditing(true)} />
            <Chip
              icon="trash-outline"
              label="Delete place"
              onPress={() =>
                confirmDeletion(
                  `Delete ${place.name}?`,
                  'The people you met there stay in your notebook.',
                  () => notebook.deletePlace(id).then(leave),
                )
              }
            />
          </Chips>
          {isEditing && <PlaceSheet place={place} onClose={() => setIsEditing(false)} />}
        </Roster>
      )}
    </Found>
  );
}
