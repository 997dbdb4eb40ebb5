import type { ReactNode } from 'react';
import { Chip, RemovableChip } from '@/components/Chip';
import { Strip } from '@/components/Strip';
import { snippet } from '@/domain/snippet';
import { ChoosePlace } from '@/entities/places/ChoosePlace';
import type { CaptureSession } from './useCapture';

/** Where this person will be filed. */
export function FilingChips({ session }: { session: CaptureSession }): ReactNode {
  const { filing, draft } = session;
  const { gathering, gatheringPlace } = filing;
  const isSamePlace = draft.place?.id === gatheringPlace?.id;
  const thenRefocus = (remove: () => void) => (): void => {
    remove();
    session.focus();
  };
  return (
    <Strip label="Filed under">
      <ChoosePlace
        label={gathering || gatheringPlace || draft.place ? 'Place' : 'Choose place'}
        onOpen={() => session.dictation.send({ type: 'released' })}
        onPick={draft.setPlace}
      />
      {draft.place && !isSamePlace && (
        <RemovableChip
          icon="location-outline"
          label={draft.place.name}
          onRemove={thenRefocus(() => draft.setPlace(null))}
        />
      )}
      {gathering && (
        <RemovableChip
          icon="sparkles-outline"
          label={gathering.name}
          onRemove={thenRefocus(() => filing.leaveOut('gathering'))}
        />
      )}
      {gatheringPlace && (
        <RemovableChip
          icon="location-outline"
          label={gatheringPlace.name}
          onRemove={thenRefocus(() => {
            filing.leaveOut('gatheringPlace');
            if (isSamePlace) draft.setPlace(null);
          })}
        />
      )}
    </Strip>
  );
}

/** One-tap corrections to what was heard, and drafts that wait. */
export function Offers({ session }: { session: CaptureSession }): ReactNode {
  const { dictation, draft } = session;
  const { unsplit, spellings } = dictation.state;
  if (unsplit === null && spellings.length === 0 && draft.setAside.length === 0) return null;
  return (
    <Strip label="Suggestions">
      {unsplit !== null && (
        <Chip
          icon="arrow-undo-outline"
          label="Put back as heard"
          onPress={() => dictation.send({ type: 'putBack' })}
        />
      )}
      {spellings.map((name) => (
        <Chip
          key={name}
          label={name}
          aria-label={`Spell it ${name}`}
          onPress={() => session.type('name', name)}
        />
      ))}
      {draft.setAside.map((earlier) => (
        <Chip
          key={earlier.id}
          icon="create-outline"
          label={`Draft: ${snippet(earlier.name.trim() || earlier.detail, [])}`}
          onPress={() => session.resume(earlier)}
        />
      ))}
    </Strip>
  );
}
