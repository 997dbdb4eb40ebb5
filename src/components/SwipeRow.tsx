import { createContext, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colour } from '@/theme/tokens';
import { useSteadyPress } from './bounce';
import { Text } from './Text';

/** How much of the row's width a swipe gives to its action. */
const REVEALED = 96;

/** Lets the row ignore the click that ends a mouse drag. */
export const IsSwiped = createContext(false);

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
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: dragged.get() + REVEALED }] }));
  return (
    <Animated.View aria-hidden style={position}>
      <Pressable tabIndex={-1} {...useSteadyPress({ onPress })} style={styles.action}>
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
export function SwipeRow({ label = 'Delete', onDelete, children }: Props): ReactNode {
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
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
      <IsSwiped value={isSwiped}>{children}</IsSwiped>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, width: REVEALED, justifyContent: 'center', backgroundColor: colour.dangerWash },
});
