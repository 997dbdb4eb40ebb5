import { notifications } from '@/services/notifications';
import type { NotificationAccess } from '@/services/notifications.types';
import { openSystemSettings } from '@/services/otherApps';
import { useAttempt } from './toasts';
import { useDeviceStatus, type DeviceStatus } from './useDeviceStatus';

const EXPLANATIONS: Record<NotificationAccess, string> = {
  granted: 'Allowed',
  askable: 'Off, so no reminders will come. Tap to allow them.',
  denied: 'Off, so no reminders will come. Tap to allow them in Settings.',
  unsupported: 'A browser can’t send reminders. The phone app can.',
};

interface Access extends DeviceStatus<NotificationAccess> {
  explanation: string | undefined;
  /** Undefined where there is nothing to allow. */
  allow: (() => void) | undefined;
}

export function useNotificationAccess(): Access {
  const attempt = useAttempt();
  const { status, refresh } = useDeviceStatus('notifications', notifications.access);
  const request = status === 'askable' ? () => notifications.ask().then(refresh) : openSystemSettings;
  return {
    status,
    refresh,
    explanation: status && EXPLANATIONS[status],
    allow:
      status === 'askable' || status === 'denied' ? () => void attempt(request, 'Couldn’t ask') : undefined,
  };
}
