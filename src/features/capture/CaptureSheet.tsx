import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Announcement } from '@/components/Announcement';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { AS_TYPED, Field } from '@/components/Field';
import { MicButton } from '@/components/MicButton';
import { goBack } from '@/components/pane';
import { Sheet } from '@/components/Sheet';
import { dictationNews } from '@/domain/dictation';
import { useTextRoom } from '@/theme/textRoom';
import { space } from '@/theme/tokens';
import { FilingChips } from './FilingChips';
import { Mending } from './Mending';
import { MetBefore } from './MetBefore';
import { StillThere } from './StillThere';
import { useCapture, type CaptureSession } from './useCapture';
import type { CaptureStart } from './useCaptureState';
import { describe } from './useSaving';

function newsOf({ state: { draft, undoable, arrival }, dictation }: CaptureSession): string | null {
  const lines = [
    dictationNews(dictation.state),
    draft.isUndone && 'Save undone. Mend it, or just close.',
    draft.metAgain && `Saving adds to ${draft.metAgain.name}`,
    arrival === 'resumed' && 'Your draft is back',
    undoable && describe(undoable),
  ];
  return lines.find(Boolean) || null;
}

function HeaderAction({ session }: { session: CaptureSession }): ReactNode {
  const { arrival, undoable } = session.state;
  if (arrival !== 'typed')
    return <Chip label="Discard" onPress={() => session.mend({ type: 'discarded' }, 'name')} />;
  return undoable && <Chip label="Undo" onPress={session.undo} />;
}

function Buttons({ session }: { session: CaptureSession }): ReactNode {
  const { isCramped } = useTextRoom();
  const addAnother = (
    <Button
      label="Save and add another"
      onPress={session.saveAndAddAnother}
      style={[styles.another, !isCramped && styles.wide]}
    />
  );
  return (
    <>
      <Announcement message={session.problem} isError />
      {isCramped && addAnother}
      <View style={styles.buttons}>
        <MicButton dictation={session.dictation} onPress={session.focus} />
        {!isCramped && addAnother}
        <Button
          label="Save"
          kind="main"
          onPress={session.save}
          style={isCramped ? styles.wide : styles.save}
        />
      </View>
    </>
  );
}

export function CaptureSheet({ start }: { start: CaptureStart }): ReactNode {
  const session = useCapture(start, { name: useRef<TextInput>(null), detail: useRef<TextInput>(null) });
  return (
    <Sheet
      isRoute
      title="Add person"
      news={newsOf(session)}
      onClose={goBack}
      action={<HeaderAction session={session} />}
      lead={<Mending session={session} />}
      footer={<Buttons session={session} />}
    >
      {/* The sheet grows upward, so what comes and goes stands above the fields and moves nothing. */}
      <StillThere session={session} />

      <MetBefore session={session} />
      <Field
        {...AS_TYPED}
        {...session.fieldProps('name')}
        autoFocus
        isCompact
        label="Name"
        placeholder="Who did you meet?"
        enterKeyHint="next"
        onSubmitEditing={() => session.focus('detail')}
      />
      <Field
        {...session.fieldProps('detail')}
        isCompact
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
