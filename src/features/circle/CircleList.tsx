import { useMemo, useState, type ReactNode } from 'react';
import { TabHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import type { ListProps } from '@/components/SplitView';
import { rankCircle } from '@/domain/circle';
import { capitalise } from '@/domain/text';
import { ConnectSheet } from '@/entities/people/ConnectSheet';
import { useToday } from '@/state/useClock';
import { useLive } from '@/state/useLive';
import { useNotificationAccess } from '@/state/useNotificationAccess';
import { ComingBirthdays } from './ComingBirthdays';
import { FriendRow } from './FriendRow';

export function CircleList({ selectedId, onOpen }: ListProps): ReactNode {
  const today = useToday();
  const members = useLive('listCircle', today);
  const [loggingId, setLoggingId] = useState<string | null>(null);
  const access = useNotificationAccess();
  const missesReminders =
    access.status === 'denied' ||
    (access.status !== undefined && access.status !== 'granted' && !!members.data?.length);
  const ranked = useMemo(() => members.data && rankCircle(members.data, today), [members.data, today]);
  return (
    <ListPage
      live={members}
      items={ranked}
      headingOf={({ status }) => capitalise(status)}
      renderRow={(friend) => (
        <FriendRow
          friend={friend}
          today={today}
          isSelected={friend.id === selectedId}
          onPress={() => onOpen(friend.id)}
          onLog={() => setLoggingId(friend.id)}
        />
      )}
      empty={
        <Notice
          icon="heart-outline"
          title="Your circle is for the people you want to keep close."
          body="Open someone from People and tap the heart, “Add to circle”. You’ll get a gentle nudge when it has been a while."
        />
      }
    >
      <TabHeader label="Keeping up" title="Circle" />
      {missesReminders && (
        <RowGroup>
          <Row
            isProse
            icon="notifications-off-outline"
            title="Notifications"
            subtitle={access.explanation}
            onPress={access.allow}
          />
        </RowGroup>
      )}
      <ComingBirthdays friends={members.data ?? []} today={today} onOpen={onOpen} />
      {loggingId && (
        <ConnectSheet personId={loggingId} initialType="call" onClose={() => setLoggingId(null)} />
      )}
    </ListPage>
  );
}
