import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToasts, type Toast } from '@/state/toasts';
import { colour, corner, shadow, size, space } from '@/theme/tokens';
import { Announcement } from './Announcement';
import { KeyboardSpace } from './KeyboardSpace';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ToastBar({ toast, isBrief }: { toast: Toast; isBrief: boolean }): ReactNode {
  const { message, isError, action } = toast;
  return (
    <View style={[styles.bar, isBrief && styles.solid]}>
      <View style={styles.message}>
        <Announcement
          message={message}
          occasion={toast}
          isError={isError}
          tone="onGraphite"
          numberOfLines={isError ? 0 : isBrief ? 2 : 4}
        />
      </View>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text face="button" tone="onGraphite" centred>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** `isBrief` is for where they share the screen with a sheet. */
export function Toasts({ isBrief = false }: { isBrief?: boolean }): ReactNode {
  const { notice, undo } = useToasts();
  if (!notice && !undo) return null;
  return (
    <View style={styles.column}>
      {notice && <ToastBar toast={notice} isBrief={isBrief} />}
      {undo && <ToastBar toast={undo} isBrief={isBrief} />}
    </View>
  );
}

/** Above the dock, and above the keyboard when that is up. */
export function PageToasts(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.window}>
      <KeyboardSpace>
        <View style={[styles.stage, { paddingBottom: bottom + size.dock + space.lg }]}>
          <Toasts />
        </View>
      </KeyboardSpace>
    </View>
  );
}

// Only the action takes taps, so a toast never blocks the row under it.
const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  column: {
    width: '100%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.card,
    backgroundColor: colour.graphite,
    boxShadow: shadow.floating,
    pointerEvents: 'box-none',
  },
  // Beside a sheet, a tap that fell through would close it.
  solid: { pointerEvents: 'auto' },
  message: { flexShrink: 1, minWidth: 0, maxWidth: size.sheet, padding: 14, pointerEvents: 'none' },
  action: {
    maxWidth: 170,
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderLeftColor: 'rgba(255, 255, 255, 0.18)',
  },
});
