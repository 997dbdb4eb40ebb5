import { useMemo, type ReactNode } from 'react';
import { TabHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import type { ListProps } from '@/components/SplitView';
import { Status, type Dot } from '@/components/Status';
import { showNextBirthday } from '@/domain/birthdays';
import { rankCircle, type CircleStatus } from '@/domain/circle';
import { PersonAvatar } from '@/entities/people/PersonRow';
import { useToday } from '@/state/useClock';
import { useLive } from '@/state/useLive';
import { useNotificationAccess } from '@/state/useNotificationAccess';

const DOTS: Record<CircleStatus, Dot> = { due: 'amberDot', 'coming up': 'violetDot', recent: 'greenDot' };

export function CircleList({ selectedId, onOpen }: ListProps): ReactNode {
  const members = useLive('listCircle');
  const today = useToday();
  const access = useNotificationAccess();
  const missesReminders =
    access.status === 'denied' ||
    (access.status !== undefined && access.status !== 'granted' && !!members.data?.length);
  const ranked = useMemo(() => members.data && rankCircle(members.data, today), [members.data, today]);
  return (
    <ListPage
      live={members}
      items={ranked}
      renderRow={(member) => (
        <Row
          title={member.name}
          subtitle={showNextBirthday(member, today)}
          leading={<PersonAvatar person={member} />}
          isSelected={member.id === selectedId}
          onPress={() => onOpen(member.id)}
        >
          <Status dot={DOTS[member.status]} label={member.status} />
        </Row>
      )}
      empty={
        <Notice
          icon="heart-outline"
          title="Your circle is for the people you want to keep close."
          body="Open someone from People and tap “Add to circle”. You’ll get a gentle nudge when it has been a while."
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
    </ListPage>
  );
}
