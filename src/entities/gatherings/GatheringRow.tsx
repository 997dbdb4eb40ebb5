import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from '@/components/Row';
import { Status } from '@/components/Status';
import { Text } from '@/components/Text';
import { daysOf } from '@/domain/gatherings';
import { showDays } from '@/domain/occasion';
import { countPeople } from '@/domain/text';
import { Faces } from '@/entities/people/Faces';
import { useToday } from '@/state/useClock';
import type { Face } from '@/storage/faces';
import type { CountedGathering } from '@/storage/gatherings';
import { space } from '@/theme/tokens';

interface Props extends Pick<RowProps, 'onPress' | 'isSelected'> {
  gathering: CountedGathering & { faces?: Face[] };
}

export function GatheringRow({ gathering, ...row }: Props): ReactNode {
  const { name, placeName, peopleCount, faces = [], endedAt } = gathering;
  const facts = [showDays(daysOf(gathering), useToday()), placeName];
  return (
    <Row {...row} title={name} subtitle={facts.filter(Boolean).join(' · ')}>
      {endedAt === null && <Status dot="greenDot" label="Happening now" />}
      <View style={styles.people}>
        {faces.length > 0 && <Faces people={faces} size={36} />}
        <Text face="chip" tone="textSoft">
          {countPeople(peopleCount)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  people: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xs,
  },
});
