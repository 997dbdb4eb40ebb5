import type { ReactNode } from 'react';
import { TextSheet } from '@/components/TextSheet';
import type { Connect, Detail } from '@/domain/model';
import { capitalise } from '@/domain/text';
import { ConnectSheet } from '@/entities/people/ConnectSheet';
import { PlacePicker } from '@/entities/places/PlacePicker';
import { useNotebook } from '@/state/NotebookProvider';
import { ruleFor, type JottingKind } from '@/storage/jottings';
import { TagSheet } from './TagSheet';
import { JOTTING_NOUNS, useRemovals } from './useRemovals';

/** What is being written about a person. Without `edited` it is new. */
export type Entry =
  | { kind: JottingKind; edited?: Detail }
  | { kind: 'tag'; edited?: string }
  | { kind: 'connect'; edited?: Connect }
  | { kind: 'place' };

export type OpenEntry = (entry: Entry) => void;

interface Props {
  personId: string;
  entry: Entry;
  onClose(): void;
}

export function EntrySheet({ personId, entry, onClose }: Props): ReactNode {
  const notebook = useNotebook();
  const remove = useRemovals(personId);
  if (entry.kind === 'tag') return <TagSheet personId={personId} edited={entry.edited} onClose={onClose} />;
  if (entry.kind === 'place') {
    return (
      <PlacePicker
        onPick={(place) => notebook.meetAt([personId], { kind: 'place', ...place })}
        onClose={onClose}
      />
    );
  }
  if (entry.kind === 'connect') {
    const { edited } = entry;
    return (
      <ConnectSheet
        personId={personId}
        connect={edited}
        onDelete={edited && (() => remove.connect(edited.id))}
        onClose={onClose}
      />
    );
  }
  const { kind, edited } = entry;
  return (
    <TextSheet
      title={`${edited ? 'Edit' : 'New'} ${JOTTING_NOUNS[kind]}`}
      label={capitalise(JOTTING_NOUNS[kind])}
      rule={ruleFor(kind)}
      initial={edited?.text}
      draftKey={[kind, personId, edited?.id].join(' ').trim()}
      canDictate
      onSave={(text) =>
        edited
          ? notebook.editJotting(kind, personId, edited.id, text)
          : notebook.addJotting(kind, personId, text)
      }
      onDelete={edited && (() => remove.jotting(kind, edited.id))}
      onClose={onClose}
    />
  );
}
