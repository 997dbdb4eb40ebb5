import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feel(outcome: 'success' | 'miss'): void {
  const { Success, Warning } = NotificationFeedbackType;
  // Some devices have no motor, and the action itself has succeeded either way.
  notificationAsync(outcome === 'success' ? Success : Warning).catch(() => undefined);
}
