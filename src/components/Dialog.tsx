import { createContext, use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colour, corner, shadow, space } from '@/theme/tokens';
import { Button, ButtonRow } from './Button';
import { Overlay, Scrim } from './Overlay';
import { Text } from './Text';

export interface Question {
  title: string;
  body?: string;
  yes: string;
  no?: string;
  isDestructive?: boolean;
}

/** Inside a sheet, render this directly: iOS presents a dialog only from the topmost layer. */
export function Dialog({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(isYes: boolean): void;
}): ReactNode {
  const { title, body, yes, no = 'Cancel', isDestructive } = question;
  const decline = (): void => onAnswer(false);
  return (
    <Overlay label={title} onDismiss={decline}>
      <View style={styles.stage}>
        <ScrollView accessibilityViewIsModal style={styles.box} contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} face="heading">
            {title}
          </Text>
          {!!body && <Text tone="textSoft">{body}</Text>}
          <ButtonRow>
            <Button label={no} onPress={decline} />
            <Button label={yes} kind={isDestructive ? 'danger' : 'main'} onPress={() => onAnswer(true)} />
          </ButtonRow>
        </ScrollView>
        <Scrim onPress={decline} />
      </View>
    </Overlay>
  );
}

type Ask = (question: Question) => Promise<boolean>;

const AskContext = createContext<Ask>(() => Promise.resolve(false));

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState<{ question: Question; resolve(isYes: boolean): void } | null>(null);
  const [ask] = useState((): Ask => (question) => new Promise((resolve) => setOpen({ question, resolve })));
  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Dialog
          question={open.question}
          onAnswer={(isYes) => {
            setOpen(null);
            open.resolve(isYes);
          }}
        />
      )}
    </AskContext>
  );
}

export const useAsk = (): Ask => use(AskContext);

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.margin },
  box: {
    zIndex: 1,
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: corner.panel,
    backgroundColor: colour.sheet,
    boxShadow: shadow.floating,
  },
  content: { gap: space.lg, padding: space.xl },
});
