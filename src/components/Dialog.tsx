import { NavigationContext } from 'expo-router/react-navigation';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ContextType,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colour, corner, shadow, space } from '@/theme/tokens';
import { Button, ButtonRow } from './Button';
import { Layer, LayerToasts } from './layers/Layer';
import { Text } from './Text';

export interface Question {
  title: string;
  body?: string;
  yes: string;
  no?: string;
  isDestructive?: boolean;
}

/** Null when the question was closed with neither button. */
export type Answer = boolean | null;

interface Asking {
  key: number;
  question: Question;
  /** The page that asked. The question waits while another is in view. */
  page: ContextType<typeof NavigationContext>;
  resolve(answer: Answer): void;
}

function Dialog({ asking, onAnswer }: { asking: Asking; onAnswer(answer: Answer): void }): ReactNode {
  const { title, body, yes, no = 'Cancel', isDestructive } = asking.question;
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = (): void => onAnswer(null);
  useEffect(() => asking.page?.addListener('beforeRemove', dismiss));
  return (
    <Layer label={title} onDismiss={dismiss}>
      <View style={[styles.stage, { marginTop: top, marginBottom: bottom }]}>
        <LayerToasts />
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={styles.box}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} face="heading">
            {title}
          </Text>
          {!!body && <Text tone="textSoft">{body}</Text>}
          <ButtonRow>
            <Button label={no} onPress={() => onAnswer(false)} />
            <Button label={yes} kind={isDestructive ? 'danger' : 'main'} onPress={() => onAnswer(true)} />
          </ButtonRow>
        </ScrollView>
      </View>
    </Layer>
  );
}

const PutQuestion = createContext<(asking: Omit<Asking, 'key'>) => void>(({ resolve }) => resolve(null));

/** A second question lies over the first, and each gets its own answer once it has gone. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState<Asking[]>([]);
  const count = useRef(0);
  const answers = useRef(new Map<Asking, Answer>());
  const put = useCallback((asking: Omit<Asking, 'key'>) => {
    const key = count.current++;
    setOpen((others) => [...others, { ...asking, key }]);
  }, []);
  useEffect(() => {
    for (const [asking, answer] of answers.current) {
      if (open.includes(asking)) continue;
      answers.current.delete(asking);
      asking.resolve(answer);
    }
  }, [open]);
  return (
    <PutQuestion value={put}>
      {children}
      {open.map((asking) => (
        <NavigationContext key={asking.key} value={asking.page}>
          <Dialog
            asking={asking}
            onAnswer={(answer) => {
              answers.current.set(asking, answer);
              setOpen((all) => all.filter((other) => other !== asking));
            }}
          />
        </NavigationContext>
      ))}
    </PutQuestion>
  );
}

export function useAsk(): (question: Question) => Promise<Answer> {
  const put = use(PutQuestion);
  const page = use(NavigationContext);
  return (question) =>
    // A page that has been left, such as a note whose last save failed, asks wherever the user now is.
    new Promise((resolve) => put({ question, page: page?.isFocused() ? page : undefined, resolve }));
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.margin,
    pointerEvents: 'box-none',
  },
  box: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: corner.panel,
    backgroundColor: colour.sheet,
    boxShadow: shadow.floating,
  },
  content: { gap: space.lg, padding: space.xl },
});
