import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentToast, useShowToast, type Toast } from '@/state/toasts';
import { colour, corner, shadow, size, space } from '@/theme/tokens';
import { Announcement } from './Announcement';
import { Text } from './Text';
import { Touchable } from './Touchable';

const GLANCE_MS = 4_000;
const DECIDE_MS = 10_000;
const DOUBLE_TAP_MS = 350;
const FINGER = 64;

/** Takes the second of two quick taps, which would land on whatever a closed sheet had covered. */
function TapShield({ x, y }: { x: number; y: number }): ReactNode {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isUp) return null;
  const place = { left: x - FINGER / 2, top: y - FINGER / 2 };
  return <View onStartShouldSetResponder={() => true} style={[styles.shield, place]} />;
}

function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const showToast = useShowToast();
  const { bottom } = useSafeAreaInsets();
  const { message, isError, action } = toast;
  useEffect(() => {
    const timer = setTimeout(() => showToast(null), toast.action || toast.isError ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast, showToast]);
  return (
    <View style={[styles.stage, { bottom: bottom + size.dock + space.xl }]}>
      <View style={styles.bar}>
        <Announcement message={message} isError={isError} tone="onGraphite" style={styles.message} />
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          >
            <Text face="button" tone="onGraphite">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const toast = useCurrentToast();
  return (
    toast && (
      <>
        <ToastBar toast={toast} />
        {toast.tappedAt && <TapShield {...toast.tappedAt} />}
      </>
    )
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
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
    // Only the action takes taps, so a toast never blocks the row under it.
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, maxWidth: size.sheet, padding: 14, pointerEvents: 'none' },
  action: { paddingHorizontal: 14, borderLeftWidth: 1, borderLeftColor: 'rgba(255, 255, 255, 0.18)' },
  shield: { position: 'absolute', width: FINGER, height: FINGER },
});
