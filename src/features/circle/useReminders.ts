import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { notifications } from '@/services/notifications';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt } from '@/state/toasts';
import { useAppPresence } from '@/state/useAppPresence';
import { useToday } from '@/state/useClock';
import { useNotificationAccess } from '@/state/useNotificationAccess';
import { createReminderPlanner } from './reminderPlanning';

/** Planning waits this long after a write, so that the screen has the database first. */
const AFTER_WRITE_MS = 600;

/** Keeps the reminders planned, and opens what a tapped one is about. */
export function useReminders(): void {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const access = useNotificationAccess();
  const today = useToday();
  const [planner] = useState(() => createReminderPlanner(notebook, access.refresh));
  const plan = (): void => void attempt(planner, 'Couldn’t set the reminders');
  const planLater = useEffectEvent(plan);

  useEffect(() => planLater(), [access.status, today]);
  useAppPresence(plan);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = notebook.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => planLater(), AFTER_WRITE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [notebook]);

  useEffect(
    () =>
      // Navigating would put this person in place of another's open page, and lose its edits.
      notifications.onOpen((personId) =>
        personId ? router.push(`/person?id=${personId}`) : router.navigate('/circle'),
      ),
    [],
  );
}
