import { createQueue } from '@/domain/queue';
import { planReminders, type Timetable } from '@/domain/reminders';
import { notifications } from '@/services/notifications';
import type { Notebook } from '@/storage/notebook';

/** Brings the pending notifications in line with the notebook, each time it is called. */
export function createReminderPlanner(notebook: Notebook, onAsked: () => void): () => Promise<void> {
  const enqueue = createQueue();
  let hadMembers: boolean | undefined;
  let lastInputs = '';

  return () =>
    enqueue(async () => {
      if ((await notifications.access()) === 'unsupported') return;
      const members = await notebook.listCircle();
      const isFirstMember = hadMembers === false && members.length > 0;
      hadMembers = members.length > 0;
      if (isFirstMember && (await notifications.access()) === 'askable') {
        await notifications.ask();
        onAsked();
      }

      const isAllowed = (await notifications.access()) === 'granted';
      const choices = await notebook.getReminderSettings();
      const now = new Date();
      const previous = await notebook.getTimetable();
      // Most writes, a capture among them, change none of this. The timetable goes with a replaced notebook.
      const inputsWith = (timetable: Timetable): string =>
        JSON.stringify([isAllowed, choices, now.toDateString(), now.getTimezoneOffset(), members, timetable]);
      if (inputsWith(previous) === lastInputs) return;

      // Planning that fails partway has already undone the last plan.
      lastInputs = '';
      const plan = planReminders(isAllowed ? members : [], now, choices, previous);
      await notifications.schedule(plan.reminders, plan.underWay);
      await notebook.keepTimetable(plan.timetable);
      lastInputs = inputsWith(plan.timetable);
    });
}
