import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RoundButton } from '@/components/Button';
import { Row } from '@/components/Row';
import { SwipeRow } from '@/components/SwipeRow';
import type { CalendarDate } from '@/domain/model';
import { showDayOfYear } from '@/domain/occasion';
import { snippet } from '@/domain/snippet';
import { capitalise, listNames } from '@/domain/text';
import type { TimelineEntry } from '@/domain/timeline';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt } from '@/state/toasts';
import type { Jotting, JottingKind } from '@/storage/jottings';
import type { Venue } from '@/storage/meetings';
import type { OpenEntry } from './EntrySheet';
import { useRemovals } from './useRemovals';

export const VENUE_ICONS = { place: 'location-outline', gathering: 'sparkles-outline' } as const;

export const openVenue = (kind: Venue['kind'], id: string): void => router.push(`/${kind}?id=${id}`);

interface JottingProps {
  kind: JottingKind;
  personId: string;
  jotting: Jotting;
  onOpen: OpenEntry;
}

export function JottingRow({ kind, personId, jotting, onOpen }: JottingProps): ReactNode {
  const { id, text, done } = jotting;
  const notebook = useNotebook();
  const attempt = useAttempt();
  const remove = useRemovals(personId);
  return (
    <SwipeRow onDelete={() => attempt(() => remove.jotting(kind, id), 'Couldn’t delete')}>
      <Row
        isProse
        title={text}
        onPress={() => onOpen({ kind, edited: jotting })}
        accessory={
          done !== undefined && (
            <RoundButton
              role="checkbox"
              aria-checked={done}
              label={`Done: ${text}`}
              icon={done ? 'checkmark-circle' : 'ellipse-outline'}
              kind="bare"
              onPress={() => attempt(() => notebook.setGiftDone(personId, id, !done))}
            />
          )
        }
      />
    </SwipeRow>
  );
}

interface TimelineProps {
  entry: TimelineEntry;
  today: CalendarDate;
  onOpen: OpenEntry;
}

export function TimelineRow({ entry, today, onOpen }: TimelineProps): ReactNode {
  const row = (title: string, remarks: (string | false)[], onPress?: () => void): ReactNode => (
    <Row
      isProse
      title={title}
      subtitle={[...remarks, showDayOfYear(entry.day, today)].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
  if (entry.kind === 'note') {
    const { id, body } = entry.note;
    return row(snippet(body, []) || 'Empty note', ['Note'], () => router.push(`/note?id=${id}`));
  }
  if (entry.kind === 'connect') {
    const { connect } = entry;
    const type = capitalise(connect.type);
    const remarks = [connect.stuck !== '' && type, entry.day > today && 'Counts only from its day'];
    return row(connect.stuck || type, remarks, () => onOpen({ kind: 'connect', edited: connect }));
  }
  const { gathering, places } = entry.encounter;
  const placeNames = listNames(places.map(({ name }) => name));
  if (gathering)
    return row(`Met at ${gathering.name}`, [placeNames], () => openVenue('gathering', gathering.id));
  const [place] = places;
  return place ? row(`Met at ${placeNames}`, [], () => openVenue('place', place.id)) : row('Met', []);
}
