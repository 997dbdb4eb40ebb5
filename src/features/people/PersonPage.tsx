import { useState, type ReactNode } from 'react';
import { Button, RoundButton } from '@/components/Button';
import { InnerHeader } from '@/components/Header';
import { Found, Page } from '@/components/Page';
import { usePane } from '@/components/pane';
import { useDeletion } from '@/components/useDeletion';
import { useNotebook } from '@/state/NotebookProvider';
import { replacePhoto } from '@/state/photoKeeping';
import { useLive } from '@/state/useLive';
import type { Profile } from '@/storage/people';
import { ConnectHistory } from './ConnectHistory';
import { EditSheet } from './EditSheet';
import { FilingSections } from './FilingSections';
import { JottingSection } from './JottingSection';
import { MergeSheet } from './MergeSheet';
import { NoteSection } from './NoteSection';
import { PersonCard } from './PersonCard';
import { TagSection } from './TagSection';

function Person({ person }: { person: Profile }): ReactNode {
  const notebook = useNotebook();
  const confirmDeletion = useDeletion();
  const { leave } = usePane();
  const [isEditing, setIsEditing] = useState(false);
  const [isMerging, setIsMerging] = useState(false);
  const remove = (): Promise<void> =>
    confirmDeletion(
      `Delete ${person.name}?`,
      'Their photo and all you wrote about them go too. This can’t be undone.',
      () => replacePhoto(person.photoUri, null, () => notebook.deletePerson(person.id).then(leave)),
    );
  return (
    <Page>
      <InnerHeader
        label={person.inCircle ? 'In your circle' : 'Person'}
        title={person.name}
        action={<RoundButton label="Edit" icon="create-outline" onPress={() => setIsEditing(true)} />}
      />
      <PersonCard person={person} />
      <JottingSection kind="detail" personId={person.id} jottings={person.details} />
      <NoteSection person={person} />
      <TagSection person={person} />
      <JottingSection kind="giftIdea" personId={person.id} jottings={person.gifts} />
      <FilingSections person={person} />
      <ConnectHistory person={person} />
      <Button label="Same person as…" icon="git-merge-outline" onPress={() => setIsMerging(true)} />
      <Button label="Delete person" icon="trash-outline" kind="danger" onPress={remove} />
      {isEditing && <EditSheet person={person} onClose={() => setIsEditing(false)} />}
      {isMerging && <MergeSheet person={person} onClose={() => setIsMerging(false)} />}
    </Page>
  );
}

export function PersonPage({ id }: { id: string }): ReactNode {
  return (
    <Found live={useLive('getProfile', id)} what="person">
      {(person) => <Person person={person} />}
    </Found>
  );
}
