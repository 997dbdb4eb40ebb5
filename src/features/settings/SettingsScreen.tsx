import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Announcement } from '@/components/Announcement';
import { Choices } from '@/components/Chip';
import { InnerHeader } from '@/components/Header';
import { Page } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { SpeechObstacle } from '@/domain/dictation';
import type { ReminderChoices } from '@/domain/reminders';
import { openSystemSettings } from '@/services/otherApps';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt } from '@/state/toasts';
import { useLive } from '@/state/useLive';
import { useNotificationAccess } from '@/state/useNotificationAccess';
import { useSpeechObstacle } from '@/state/useSpeechObstacle';
import { useSubmit } from '@/state/useSubmit';
import { DataSection } from './DataSection';
import { SwitchRow } from './SwitchRow';

const showHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;
const HOURS = Array.from({ length: 24 }, (_, value) => ({ value, label: showHour(value) }));

const WHY_NO_MIC: Record<SpeechObstacle, string> = {
  browser: 'Off. Browsers send speech to a server, so dictation is only in the phone app.',
  device:
    'Off. This device can’t recognise speech without a server. On Android that takes version 13 or later.',
  language:
    'Off. Download your language for on-device speech in the system’s keyboard or voice settings, then restart the app.',
  permission: 'Off. Tap to allow the microphone in Settings.',
  switchedOff: 'Off. Turn on dictation or speech recognition in the system’s settings, then restart the app.',
};

function HourSheet({ hour, onClose }: { hour: number; onClose(): void }): ReactNode {
  const notebook = useNotebook();
  const { submit, problem } = useSubmit();
  return (
    <Sheet title="Reminder time" onClose={onClose}>
      <Announcement message={problem} isError />
      <Choices
        label="Hour"
        options={HOURS}
        value={hour}
        onChange={(picked) => submit(() => notebook.setReminderSettings({ hour: picked }).then(onClose))}
      />
    </Sheet>
  );
}

function ReminderSection(): ReactNode {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const choices = useLive('getReminderSettings').data;
  const [isChoosingHour, setIsChoosingHour] = useState(false);
  if (!choices) return null;
  const change = (changed: Partial<ReminderChoices>): void =>
    void attempt(() => notebook.setReminderSettings(changed));
  return (
    <Section label="Reminders">
      <RowGroup>
        <SwitchRow
          icon="heart-outline"
          title="Due reminders"
          subtitle="When it has been a while"
          isOn={choices.wantsDue}
          onChange={(wantsDue) => change({ wantsDue })}
        />
        <SwitchRow
          icon="gift-outline"
          title="Birthday notices"
          subtitle="A week ahead and on the day"
          isOn={choices.wantsBirthdays}
          onChange={(wantsBirthdays) => change({ wantsBirthdays })}
        />
        <Row
          icon="time-outline"
          title="Reminder time"
          subtitle={showHour(choices.hour)}
          onPress={() => setIsChoosingHour(true)}
        />
      </RowGroup>
      {isChoosingHour && <HourSheet hour={choices.hour} onClose={() => setIsChoosingHour(false)} />}
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const attempt = useAttempt();
  const access = useNotificationAccess();
  const obstacle = useSpeechObstacle().status;
  return (
    <Page>
      <InnerHeader label="Your notebook" title="Settings" />
      <RowGroup>
        <Row
          icon="qr-code-outline"
          title="My card"
          subtitle="A code for others to scan"
          onPress={() => router.push('/card')}
        />
      </RowGroup>
      <ReminderSection />
      <Section label="This device">
        <RowGroup>
          <Row
            icon="notifications-outline"
            title="Notifications"
            subtitle={access.explanation}
            onPress={access.allow}
          />
          <Row
            icon="mic-outline"
            title="Dictation"
            subtitle={
              obstacle === null ? 'On. Speech never leaves this device.' : obstacle && WHY_NO_MIC[obstacle]
            }
            onPress={obstacle === 'permission' ? () => attempt(openSystemSettings) : undefined}
          />
        </RowGroup>
      </Section>
      <DataSection />
      <Text face="caption" tone="textSoft" centred>
        No account, no server, no tracking.
      </Text>
    </Page>
  );
}
