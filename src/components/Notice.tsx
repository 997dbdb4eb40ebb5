import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { ButtonRow } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './Row';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string | undefined;
  /** Buttons: what to do next. */
  children?: ReactNode;
}

/** An empty, missing or failed state. */
export function Notice({ icon, title, body, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconTile name={icon} />
      </View>
      <Text face="cardTitle" centred>
        {title}
      </Text>
      {!!body && (
        <Text tone="textSoft" centred>
          {body}
        </Text>
      )}
      {children && <ButtonRow>{children}</ButtonRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl },
  icon: { alignItems: 'center' },
});
