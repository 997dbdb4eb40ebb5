import { router } from 'expo-router';
import { useEffect } from 'react';
import { useReminders } from '@/features/circle/useReminders';
import { usePhotoRecovery } from '@/features/people/usePhotoRecovery';
import { onIconShortcut } from '@/services/iconShortcut';
import { zips } from '@/services/zips';
import { useNotebook } from '@/state/NotebookProvider';
import { sweepPhotos } from '@/state/photoKeeping';
import { useSpeechObstacle } from '@/state/useSpeechObstacle';
import { installCaptureWidget } from '@/widgets/captureWidget';

/** Long enough for the first capture to be over. */
const SWEEP_AFTER_MS = 20_000;

/** A chore that fails is tried again at the next launch, and is nothing to tell the user. */
function chore(task: () => unknown): void {
  Promise.resolve()
    .then(task)
    .catch(() => undefined);
}

/** The work that belongs to no screen. */
export function Background(): null {
  const notebook = useNotebook();
  // Known ahead, so that the mic does not appear late and move the buttons.
  useSpeechObstacle();
  useReminders();
  usePhotoRecovery();
  useEffect(() => onIconShortcut(() => router.navigate('/capture')), []);
  useEffect(() => {
    chore(installCaptureWidget);
    chore(zips.clearLeftovers);
    const timer = setTimeout(() => chore(() => sweepPhotos(notebook)), SWEEP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [notebook]);
  return null;
}
