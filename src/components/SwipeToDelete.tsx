import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colour } from '@/theme/tokens';
import { Text } from './Text';

const ACTION_WIDTH = 96;

function Action({
  label,
  dragged,
  onPress,
}: {
  label: string;
  dragged: SharedValue<number>;
  onPress(): void;
}): ReactNode {
  // Rows are translucent, so the action slides in beside the row instead of lying under it.
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: dragged.get() + ACTION_WIDTH }] }));
  return (
    <Animated.View aria-hidden style={position}>
      <Pressable tabIndex={-1} onPress={onPress} style={styles.action}>
        <Text face="button" tone="danger" maxFontSizeMultiplier={1.3} centred>
          {label}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

interface Props {
  label?: string;
  onDelete(): void;
  children: ReactNode;
}

/** A shortcut only: whatever uses it also offers a button that needs no gesture. */
export function SwipeToDelete({ label = 'Delete', onDelete, children }: Props): ReactNode {
  // Otherwise letting go of a mouse drag would click the row.
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      overshootRight={false}
      renderRightActions={(_progress, dragged, { close }) => (
        <Action
          label={label}
          dragged={dragged}
          onPress={() => {
            close();
            onDelete();
          }}
        />
      )}
    >
      <View style={isSwiped && styles.untouchable}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  action: { flex: 1, width: ACTION_WIDTH, justifyContent: 'center', backgroundColor: colour.dangerWash },
});
