import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string | null | undefined;
  leading?: ReactNode;
  role?: 'checkbox' | 'radio';
  isTicked: boolean;
  /** Without it the row cannot be changed. */
  onChange?: ((isTicked: boolean) => void) | undefined;
}

export function TickRow({
  title,
  subtitle,
  leading,
  role = 'checkbox',
  isTicked,
  onChange,
}: Props): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isTicked}
      aria-disabled={!onChange}
      onPress={() => onChange?.(!isTicked)}
      style={styles.row}
    >
      {leading}
      <View style={styles.words}>
        <Text face="button">{title}</Text>
        {!!subtitle && (
          <Text face="caption" tone="textSoft" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      <Icon
        name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        tone={isTicked && onChange ? 'text' : 'textQuiet'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  words: { flex: 1, gap: 1 },
});
