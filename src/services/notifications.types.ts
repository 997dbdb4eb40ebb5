import type { Reminder } from '@/domain/reminders';

/** `askable` is not granted, but the system would still show its prompt. */
export type NotificationAccess = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface Notifications {
  access(): Promise<NotificationAccess>;
  ask(): Promise<void>;
  /** Makes exactly these pending, but leaves alone any that is `underWay`. */
  schedule(reminders: Reminder[], underWay: string[]): Promise<void>;
  /** Removes the pending and the delivered. */
  clear(): Promise<void>;
  /** Reports each tapped reminder once, the one that launched the app too. */
  onOpen(listener: (personId: string | null) => void): () => void;
}
