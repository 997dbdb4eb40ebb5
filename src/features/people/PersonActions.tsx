import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '@/components/Button';
import type { Person } from '@/domain/model';
import { useReach } from '@/entities/people/useReach';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt } from '@/state/toasts';
import { size, space } from '@/theme/tokens';
import { useRemovals } from './useRemovals';

export function PersonActions({ person, onLog }: { person: Person; onLog(): void }): ReactNode {
  const { id, phone, inCircle } = person;
  const notebook = useNotebook();
  const attempt = useAttempt();
  const remove = useRemovals(id);
  const reach = useReach(person);
  const circle = {
    label: inCircle ? 'Remove from circle' : 'Add to circle',
    icon: inCircle ? 'heart' : 'heart-outline',
    onPress: () => attempt(() => (inCircle ? remove.fromCircle(person) : notebook.setInCircle(id, true))),
  } as const;
  return (
    <View style={styles.row}>
      <Button label="Log connect" kind="main" onPress={onLog} style={styles.growing} />
      {phone ? (
        <View style={styles.icons}>
          <RoundButton label="Text" icon="chatbubble-outline" onPress={reach.text} style={styles.round} />
          <RoundButton label="Call" icon="call-outline" onPress={reach.call} style={styles.round} />
          <RoundButton {...circle} style={styles.round} />
        </View>
      ) : (
        <Button {...circle} style={styles.growing} />
      )}
      {reach.sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  growing: { flexGrow: 1, maxWidth: '100%' },
  icons: { flexDirection: 'row', gap: 6 },
  round: { width: size.touch + 2, height: size.touch + 2 },
});
