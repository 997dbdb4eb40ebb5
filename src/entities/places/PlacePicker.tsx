import { useState, type ReactNode } from 'react';
import { Picker, PICKER_LIMIT } from '@/components/Picker';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { placeName, problemWith } from '@/domain/limits';
import type { Named } from '@/domain/model';
import { hasVisibleText, searchWords, tidyLine, uniqueKey } from '@/domain/text';
import { useNotebook } from '@/state/NotebookProvider';
import { useLive } from '@/state/useLive';
import { useSubmit } from '@/state/useSubmit';
import { KINDS } from './kinds';

interface Props {
  onPick(place: Named): unknown;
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

  const pick = (find: () => Named | Promise<Named>): Promise<void> =>
    submit(async () => {
      const place = await find();
      await onPick({ id: place.id, name: place.name });
      onClose();
    });
  const pickTyped = (): Promise<void> => pick(() => notebook.findOrAddPlace(name));
  // Return takes the best match, read afresh because the rows can be a keystroke behind.
  const pickBest = (): Promise<void> =>
    pick(async () => {
      const [best] = await notebook.listPlaces(1, searchWords(name));
      return (await notebook.getPlaceNamed(name)) ?? best ?? notebook.findOrAddPlace(name);
    });

  return (
    <Sheet title="Choose place" onClose={onClose}>
      <Picker
        label="Find or add a place"
        query={query}
        onQuery={setQuery}
        onSubmit={() => name && !tooLong && pickBest()}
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
          <Row icon="add" title={`Add ${name}`} onPress={pickTyped} />
        )}
      </Picker>
    </Sheet>
  );
}
