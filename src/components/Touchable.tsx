import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '@/theme/tokens';
import { useSteadyPress } from './bounce';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  /** For a button that toggles. */
  isOn?: boolean;
  children: ReactNode;
}

/** Everything that can be tapped: big enough for a thumb, shows that it is pressed, and ignores a bounce. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  isOn,
  ...rest
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...(isOn !== undefined && { 'aria-pressed': isOn, accessibilityState: { selected: isOn } })}
      {...rest}
      {...useSteadyPress(rest)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
