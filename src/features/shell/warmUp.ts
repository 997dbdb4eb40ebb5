import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { captureForm } from '@/domain/limits';

/** Naming an import evaluates its module. What capture needs comes first. */
const STEPS = [
  () => [Animated.View, useAnimatedStyle, withSpring],
  () => [Gesture, GestureDetector],
  () => captureForm.safeParse({}),
  () => Swipeable,
  () => [useForm, zodResolver],
];
const AFTER_LAUNCH_MS = 400;
const BETWEEN_STEPS_MS = 60;

/** Evaluates the heavy libraries once the first screen is up, so that the first tap does not. Gives a way to stop. */
export function warmUp(): () => void {
  const timers = STEPS.map((step, index) => setTimeout(step, AFTER_LAUNCH_MS + index * BETWEEN_STEPS_MS));
  return () => timers.forEach(clearTimeout);
}
