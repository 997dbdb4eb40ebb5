import { useSpeechObstacle } from '@/features/capture/useDictation';

/** The work that belongs to no screen. */
export function Background(): null {
  // Known ahead, so that the mic does not appear late and move the buttons.
  useSpeechObstacle();
  return null;
}
