import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt } from '@/state/toasts';
import { useLive } from '@/state/useLive';

const openSettings = (): void => router.navigate('/settings');

/** One quiet line, once the notebook has moved well past its last export. */
export function ExportReminder(): ReactNode {
  const notebook = useNotebook();
  const attempt = useAttempt();
  if (!useLive('isExportDue').data) return null;
  return (
    <View style={styles.line}>
      <Touchable onPress={openSettings} style={styles.words}>
        <Text face="caption" tone="textSoft">
          Your recent changes are only on this device. Export a copy in Settings.
        </Text>
      </Touchable>
      <RoundButton
        label="Dismiss"
        icon="close"
        kind="bare"
        onPress={() => attempt(() => notebook.putOffExport())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
