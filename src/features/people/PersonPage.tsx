import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, RoundButton } from '@/components/Button';
import { InnerHeader } from '@/components/Header';
import { Found, Page } from '@/components/Page';
import { usePane } from '@/components/pane';
import { useDeletion } from '@/components/useDeletion';
import type { CalendarDate } from '@/domain/model';
import { contacts } from '@/services/contacts';
import { useNotebook } from '@/state/NotebookProvider';
import { replacePhoto } from '@/state/photoKeeping';
import { useToday } from '@/state/useClock';
import { useLive } from '@/state/useLive';
import type { Profile } from '@/storage/profile';
import { space } from '@/theme/tokens';
import { ContactChip } from './ContactChip';
import { EditSheet } from './EditSheet';
import { EntrySheet, type Entry } from './EntrySheet';
import { MergeSheet } from './MergeSheet';
import { PersonActions } from './PersonActions';
import { PersonHero } from './PersonHero';
import { PersonLists } from './PersonLists';

function Person({ person, today }: { person: Profile; today: CalendarDate }): ReactNode {
  const notebook = useNotebook();
  const confirmDeletion = useDeletion();
  const { leave } = usePane();
  const [open, setOpen] = useState<Entry | 'edit' | 'merge' | null>(null);
  // The face and the actions are drawn first, so that full lists do not hold them up.
  const showsLists = useDeferredValue(true, false);
  const close = (): void => setOpen(null);
  const remove = (): Promise<void> =>
    confirmDeletion(
      `Delete ${person.name}?`,
      'Their photo and all you wrote about them go too. This can’t be undone.',
      () => replacePhoto(person.photoUri, null, () => notebook.deletePerson(person.id).then(leave)),
    );
  return (
    <Page fills>
      <InnerHeader
        label={person.inCircle ? 'In your circle' : 'Person'}
        title={person.name}
        action={<RoundButton label="Edit" icon="create-outline" onPress={() => setOpen('edit')} />}
      />
      <PersonHero person={person} today={today} onOpen={setOpen} />
      <PersonActions person={person} onLog={() => setOpen({ kind: 'connect' })} />
      {showsLists && <PersonLists person={person} today={today} onOpen={setOpen} />}
      {showsLists && (
        <View style={styles.foot}>
          {contacts.isSupported && (
            <View style={styles.centred}>
              <ContactChip person={person} />
            </View>
          )}
          <ButtonRow>
            <Button label="Same person as…" kind="bare" onPress={() => setOpen('merge')} />
            <Button label="Delete person" kind="bare" onPress={remove} />
          </ButtonRow>
        </View>
      )}
      {open === 'edit' && <EditSheet id={person.id} onClose={close} />}
      {open === 'merge' && <MergeSheet person={person} onClose={close} />}
      {open && typeof open === 'object' && <EntrySheet personId={person.id} entry={open} onClose={close} />}
    </Page>
  );
}

export function PersonPage({ id }: { id: string }): ReactNode {
  const today = useToday();
  return (
    <Found live={useLive('getProfile', id, today)} what="person">
      {(person) => <Person person={person} today={today} />}
    </Found>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: 'auto', paddingTop: space.lg, gap: space.xs },
  centred: { alignItems: 'center' },
});
