import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Announcement } from '@/components/Announcement';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { AS_TYPED, FormField, type FieldProps } from '@/components/Field';
import { goBack } from '@/components/pane';
import { Sheet } from '@/components/Sheet';
import { isListening, type Field } from '@/domain/dictation';
import { useTextRoom } from '@/theme/textRoom';
import { space } from '@/theme/tokens';
import { FilingChips, Offers } from './CaptureChips';
import { MetBefore } from './MetBefore';
import { MicButton } from './MicButton';
import { savedMessage, useCapture, type CaptureSession, type CaptureStart } from './useCapture';
import { hasWords } from './useDraft';

const HINTS = {
  nothingHeard: 'Didn’t catch that. Try again, or type.',
  tryAgain: 'Dictation stopped. Tap the mic to go on.',
};

function newsOf({ dictation: { state }, metAgain, receipt, origin }: CaptureSession): string | null {
  if (state.obstacle) return 'Dictation is off. Settings says why.';
  if (state.hint) return HINTS[state.hint];
  if (isListening(state)) return 'Listening…';
  if (metAgain) return `Saving adds to ${metAgain.name}`;
  if (receipt) return savedMessage(receipt);
  return origin === 'draft' ? 'Your draft is back' : null;
}

export function CaptureSheet({ start }: { start: CaptureStart }): ReactNode {
  const nameInput = useRef<TextInput>(null);
  const detailInput = useRef<TextInput>(null);
  const session = useCapture(start, { name: nameInput, detail: detailInput });
  const { draft, dictation, filing } = session;
  const { isCramped } = useTextRoom();

  const fieldProps = (field: Field): Partial<FieldProps> => ({
    autoFocus: session.field === field,
    onFocus: () => session.noteFocus(field),
    onChangeText: (text) => session.type(field, text),
  });
  const addAnother = (
    <Button
      label="Save and add another"
      onPress={session.saveAndAddAnother}
      style={[styles.another, !isCramped && styles.wide]}
    />
  );
  const canDiscard = session.origin !== 'blank' && hasWords(draft.words);

  return (
    <Sheet
      isRoute
      title="Add person"
      news={newsOf(session)}
      onClose={goBack}
      action={
        session.receipt ? (
          <Chip label="Undo" onPress={session.undo} />
        ) : (
          canDiscard && <Chip label="Discard" onPress={session.discard} />
        )
      }
      footer={
        <>
          <Announcement message={session.problem} isError />
          {isCramped && addAnother}
          <View style={styles.buttons}>
            {dictation.isAvailable && (
              <MicButton
                isListening={isListening(dictation.state)}
                level={dictation.level}
                onPress={() => {
                  session.focus();
                  void dictation.pressMic();
                }}
              />
            )}
            {!isCramped && addAnother}
            <Button
              label="Save"
              kind="main"
              onPress={session.save}
              style={isCramped ? styles.wide : styles.save}
            />
          </View>
        </>
      }
    >
      {/* The sheet grows upward, so what comes and goes stands above the fields and moves nothing. */}
      <Offers session={session} />
      <MetBefore
        typed={draft.words.name}
        placeId={(draft.place ?? filing.gatheringPlace)?.id ?? null}
        chosen={session.metAgain}
        onToggle={session.toggleMetAgain}
      />
      <FormField
        {...AS_TYPED}
        {...fieldProps('name')}
        ref={nameInput}
        control={draft.form.control}
        name="name"
        label="Name"
        placeholder="Who did you meet?"
        enterKeyHint="next"
        onSubmitEditing={() => session.focus('detail')}
      />
      <FormField
        {...fieldProps('detail')}
        ref={detailInput}
        control={draft.form.control}
        name="detail"
        label="One detail"
        placeholder="Something to remember"
        wraps
        enterKeyHint="done"
        onSubmitEditing={() => session.save()}
      />
      <FilingChips session={session} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'stretch', gap: space.sm },
  wide: { flex: 1 },
  another: { paddingHorizontal: space.sm },
  save: { minWidth: '30%' },
});
