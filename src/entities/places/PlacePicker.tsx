import { useState, type ReactNode } from 'react';
import { Picker, PICKER_LIMIT } from '@/components/Picker';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { placeName, problemWith } from '@/domain/limits';
import type { PlaceChoice } from '@/domain/model';
import { fold, hasVisibleText, searchWords, tidyLine, uniqueKey } from '@/domain/text';
import { useNotebook } from '@/state/NotebookProvider';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';
import { KINDS } from './kinds';

interface Props {
  onPick(place: PlaceChoice): unknown;
  onClose(): void;
}

/** A sheet of its own, laid over whatever asked for a place. It closes once `onPick` has succeeded. */
export function PlacePicker({ onPick, onClose }: Props): ReactNode {
  const notebook = useNotebook();
  const [query, setQuery] = useState('');
  const { submit, problem } = useSubmit();
  const name = hasVisibleText(query) ? tidyLine(query) : '';
  const tooLong = name ? problemWith(placeName, name) : undefined;
  const found = useLive('listPlaces', PICKER_LIMIT, tooLong ? [] : searchWords(name)).data;
  // The place with exactly this name comes first, however many others also match.
  const named = useLive('getPlaceNamed', name).data;
  const exact = named && uniqueKey(named.name) === uniqueKey(name) ? [named] : [];
  const places = tooLong ? [] : [...exact, ...(found ?? []).filter(({ id }) => id !== exact[0]?.id)];

  const pick = (find: () => PlaceChoice | Promise<PlaceChoice>): Promise<void> =>
    submit(async () => {
      const place = await find();
      await onPick({ id: place.id, name: place.name });
      onClose();
    });
  const typed = { id: null, name };
  // Return takes the place of that very name, read afresh because the rows can be a keystroke behind.
  async function findExact(): Promise<PlaceChoice> {
    const alike = await notebook.listPlaces(PICKER_LIMIT, searchWords(name));
    return (
      (await notebook.getPlaceNamed(name)) ?? alike.find((place) => fold(place.name) === fold(name)) ?? typed
    );
  }

  return (
    <Sheet title="Choose place" onClose={onClose}>
      <Picker
        label="Find or add a place"
        query={query}
        onQuery={setQuery}
        onSubmit={() => name && !tooLong && pick(findExact)}
        problem={tooLong ?? problem}
        empty={!name && found?.length === 0 && 'Type a name to add your first place.'}
      >
        {places.map((place) => (
          <Row
            key={place.id}
            icon={KINDS[place.kind].icon}
            title={place.name}
            onPress={() => pick(() => place)}
          />
        ))}
        {!!name && !tooLong && exact.length === 0 && (
          <Row icon="add" title={`Add ${name}`} onPress={() => pick(() => typed)} />
        )}
      </Picker>
    </Sheet>
  );
}
