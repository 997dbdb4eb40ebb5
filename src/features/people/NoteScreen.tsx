import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Announcement } from '@/components/Announcement';
import { Button, RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAsk } from '@/components/Dialog';
import { InnerHeader } from '@/components/Header';
import { Found, Page } from '@/components/Page';
import { goBack } from '@/components/pane';
import { Text } from '@/components/Text';
import { useDeletion } from '@/components/useDeletion';
import { useDictatedText } from '@/components/useDictatedText';
import { showDate } from '@/domain/calendar';
import { LIMITS } from '@/domain/lengths';
import { fitChange } from '@/domain/pasting';
import { locate } from '@/domain/snippet';
import { figure } from '@/domain/text';
import { useNotebook } from '@/state/NotebookProvider';
import { useAutosave } from '@/state/useAutosave';
import { useLive } from '@/state/useLive';
import type { OwnedNote } from '@/storage/notes';
import { colour, typeface } from '@/theme/tokens';

/** Text that could not be saved when its page closed, on its way back to that page. */
const stranded = new Map<string, string>();

/** Long enough for the field to take the focus and scroll there. */
const STEP_MS = 150;

const tellOfCut = (count: number): string =>
  `A note holds ${figure(LIMITS.note)} characters, so the last ${figure(count)} of those you added ${count === 1 ? 'was' : 'were'} left out.`;

function NoteEditor({ note, find }: { note: OwnedNote; find: string }): ReactNode {
  const { id, personId } = note;
  const notebook = useNotebook();
  const ask = useAsk();
  const confirmDeletion = useDeletion();
  const [body, setBody] = useState(stranded.get(id) ?? note.body);

  async function rescue(text: string, problem: string): Promise<void> {
    const question = {
      title: 'Your note isn’t saved',
      body: problem,
      yes: 'Discard changes',
      no: 'Back to the note',
    };
    if (await ask({ ...question, isDestructive: true })) return;
    stranded.set(id, text);
    router.push(`/note?id=${id}&personId=${personId}`);
  }
  const autosave = useAutosave((text: string) => notebook.saveNote(personId, id, text), rescue);
  const resumeSaving = useEffectEvent(() => stranded.delete(id) && autosave.change(body));
  useEffect(() => void resumeSaving(), []);

  // Search can open this note again on top. Typing on an old copy would then overwrite that page's text.
  const input = useRef<TextInput>(null);
  const follow = useEffectEvent(
    (stored: string) => autosave.isSaved() && !input.current?.isFocused() && setBody(stored),
  );
  useEffect(() => void follow(note.body), [note.body]);

  // A note that search found opens at the match. From then on the cursor is the user's.
  const [match] = useState(() => locate(body, find));
  // A cursor comes first, since Chromium scrolls to that and not to a selection.
  const [selection, select] = useState(match ? { start: match.start, end: match.start } : undefined);
  useEffect(() => {
    if (!match || !selection) return;
    input.current?.focus();
    const timer = setTimeout(() => select(selection === match ? undefined : match), STEP_MS);
    return () => clearTimeout(timer);
  }, [match, selection]);

  const [cut, setCut] = useState<string | null>(null);
  const dictated = useDictatedText(body, (changed) => {
    select(undefined);
    const { text, leftOut } = fitChange(body, changed, LIMITS.note);
    setCut(leftOut > 0 ? tellOfCut(leftOut) : null);
    setBody(text);
    autosave.change(text);
  });

  const remove = (): Promise<void> =>
    confirmDeletion('Delete this note?', 'This can’t be undone.', async () => {
      autosave.abandon();
      await notebook.deleteNote(id);
      goBack();
    });

  return (
    <Page fills>
      <InnerHeader
        label="Note"
        title={note.personName}
        action={<RoundButton label="Delete note" icon="trash-outline" onPress={remove} />}
      />
      <Announcement message={autosave.problem ?? cut} isError />
      {autosave.problem && <Button label="Retry" onPress={autosave.flush} />}
      <Card style={styles.paper}>
        <View style={styles.top}>
          <View style={styles.date}>
            <Text face="caption" tone="textSoft">
              Created {showDate(note.createdAt)}
            </Text>
            <Announcement message={dictated.news} />
          </View>
          {dictated.mic}
        </View>
        <TextInput
          ref={input}
          aria-label="Note"
          multiline
          autoFocus={note.body === ''}
          placeholder="It saves as you write."
          placeholderTextColor={colour.textQuiet}
          {...dictated.inputProps}
          selection={selection}
          style={styles.input}
        />
      </Card>
    </Page>
  );
}

export function NoteScreen(): ReactNode {
  const { id, personId, find = '' } = useLocalSearchParams();
  // An emptied note is deleted, and its page stays open for the same person.
  const [ownerId, setOwnerId] = useState(String(personId));
  const live = useLive('openNote', String(id), ownerId);
  if (live.data && live.data.personId !== ownerId) setOwnerId(live.data.personId);
  return (
    <Found live={live} what="note">
      {(note) => <NoteEditor key={note.id} note={note} find={String(find)} />}
    </Found>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  paper: { flex: 1, minHeight: 160, backgroundColor: colour.raised },
  input: { ...typeface.input, flex: 1, color: colour.text, textAlignVertical: 'top' },
});
