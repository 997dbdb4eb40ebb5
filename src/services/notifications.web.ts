import type { Notifications } from './notifications.types';

const nothing = (): Promise<void> => Promise.resolve();

/** A page cannot schedule a notification for after it closes. */
export const notifications: Notifications = {
  access: () => Promise.resolve('unsupported'),
  ask: nothing,
  schedule: nothing,
  clear: nothing,
  onOpen: () => () => undefined,
};
