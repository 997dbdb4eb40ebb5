import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Announcement } from './Announcement';
import { Button, ButtonRow, type ButtonKind } from './Button';
import { useAsk, type Question } from './Dialog';
import { Sheet } from './Sheet';

const DISCARD_QUESTION: Question = {
  title: 'Discard your changes?',
  yes: 'Discard',
  no: 'Keep editing',
  isDestructive: true,
};

interface Props {
  title: string;
  submitLabel?: string;
  submitKind?: ButtonKind;
  onSubmit(): void;
  onClose(): void;
  isDirty: boolean;
  problem: string | null;
  news?: string | null;
  /** Stands before the buttons. */
  mic?: ReactNode;
  extraButton?: ReactNode;
  children: ReactNode;
}

/** A sheet with one main action, which asks before it loses what was typed. */
export function FormSheet(props: Props): ReactNode {
  const { title, submitLabel = 'Save', submitKind = 'main', onSubmit, onClose, isDirty } = props;
  const ask = useAsk();
  async function askToClose(): Promise<void> {
    if (await ask(DISCARD_QUESTION)) onClose();
  }
  return (
    <Sheet
      title={title}
      news={props.news ?? null}
      onClose={isDirty ? askToClose : onClose}
      asksToClose={isDirty}
      footer={
        <>
          <Announcement message={props.problem} isError />
          <View style={styles.actions}>
            {props.mic}
            <View style={styles.buttons}>
              <ButtonRow>
                {props.extraButton}
                <Button label={submitLabel} kind={submitKind} onPress={onSubmit} />
              </ButtonRow>
            </View>
          </View>
        </>
      }
    >
      {props.children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, paddingTop: space.xs },
  buttons: { flex: 1 },
});
