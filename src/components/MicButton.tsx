import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { isListening } from '@/domain/dictation';
import type { Dictation } from '@/state/useDictation';
import { colour, corner, shadow, size } from '@/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Each bar's share of the level. */
const BARS = [0.5, 0.85, 1, 0.6];
const QUIET = 6;
const RANGE = 22;

function Bar({ level, share }: { level: SharedValue<number>; share: number }): ReactNode {
  const height = useAnimatedStyle(() => ({
    height: withTiming(QUIET + RANGE * share * level.get(), { duration: 100 }),
  }));
  return <Animated.View testID="level-bar" style={[styles.bar, height]} />;
}

/** Draws nothing where there is no on-device dictation. */
export function MicButton({ dictation, onPress }: { dictation: Dictation; onPress?(): void }): ReactNode {
  const { state, level, isAvailable, pressMic } = dictation;
  if (!isAvailable) return null;
  const isOn = isListening(state);
  return (
    <Touchable
      aria-label="Dictate"
      isOn={isOn}
      onPress={() => {
        onPress?.();
        void pressMic();
      }}
      style={[styles.mic, isOn && styles.listening]}
    >
      {isOn ? (
        BARS.map((share) => <Bar key={share} level={level} share={share} />)
      ) : (
        <Icon name="mic-outline" size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mic: {
    width: size.button + 4,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    borderRadius: corner.panel,
    backgroundColor: colour.lilac,
    boxShadow: shadow.control,
  },
  listening: { backgroundColor: colour.graphite },
  bar: { width: 4, borderRadius: 2, backgroundColor: colour.onGraphite },
});
