import type { ReactNode } from 'react';
import { RoundButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row, type RowProps } from '@/components/Row';
import { Status, type Dot } from '@/components/Status';
import { Text } from '@/components/Text';
import { comingBirthday, showNextBirthday } from '@/domain/birthdays';
import { explainStillDue, type CircleStatus, type Friend } from '@/domain/circle';
import type { CalendarDate } from '@/domain/model';
import { snippet } from '@/domain/snippet';
import { PersonAvatar } from '@/entities/people/PersonRow';
import { useTextRoom } from '@/theme/textRoom';

const DOTS: Record<CircleStatus, Dot> = { due: 'amberDot', 'coming up': 'violetDot', recent: 'greenDot' };

interface Props extends Pick<RowProps, 'isSelected' | 'onPress'> {
  friend: Friend & { status: CircleStatus };
  today: CalendarDate;
  onLog(): void;
}

export function FriendRow({ friend, today, onLog, ...row }: Props): ReactNode {
  const { isCramped } = useTextRoom();
  const birthday = showNextBirthday(friend, today);
  const isBirthdayNear = comingBirthday(friend, today) !== null;
  const stillDue = explainStillDue(friend, today);
  const log = { 'aria-label': `Log a call with ${friend.name}`, onPress: onLog };
  return (
    <Row
      {...row}
      title={friend.name}
      subtitle={friend.stuck ? `“${snippet(friend.stuck, [])}”` : friend.detail}
      leading={<PersonAvatar person={friend} />}
      accessory={
        isCramped ? (
          <RoundButton {...log} label={log['aria-label']} icon="checkmark" />
        ) : (
          <Chip {...log} label="Log" />
        )
      }
    >
      <Status dot={DOTS[friend.status]} label={friend.status} />
      {!!birthday && (
        <Text face={isBirthdayNear ? 'chip' : 'caption'} tone={isBirthdayNear ? 'text' : 'textSoft'}>
          {birthday}
        </Text>
      )}
      {!!stillDue && (
        <Text face="caption" tone="textSoft">
          {stillDue}
        </Text>
      )}
    </Row>
  );
}
