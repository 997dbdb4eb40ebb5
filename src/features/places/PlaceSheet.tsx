import { useState, type ReactNode } from 'react';
import { Choices } from '@/components/Chip';
import { TextSheet } from '@/components/TextSheet';
import { placeName } from '@/domain/limits';
import { PLACE_KINDS, type Place } from '@/domain/model';
import { KINDS } from '@/entities/places/kinds';
import { useNotebook } from '@/state/NotebookProvider';

const KIND_OPTIONS = PLACE_KINDS.map((value) => ({ value, label: KINDS[value].label }));

/** Adds a place, or edits the one given. */
export function PlaceSheet({ place, onClose }: { place?: Place; onClose(): void }): ReactNode {
  const notebook = useNotebook();
  const [kind, setKind] = useState(place?.kind ?? 'other');
  return (
    <TextSheet
      title={place ? 'Edit place' : 'New place'}
      label="Place name"
      rule={placeName}
      initial={place?.name}
      draftKey={place ? undefined : 'new place'}
      onSave={(name) => (place ? notebook.editPlace(place.id, name, kind) : notebook.addPlace(name, kind))}
      onClose={onClose}
    >
      <Choices label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
    </TextSheet>
  );
}
