import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, corner, graphiteFill, shadow, size, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonKind = 'main' | 'plain' | 'bare' | 'danger';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
}

const TONES: Record<ButtonKind, Tone> = {
  main: 'onGraphite',
  plain: 'text',
  bare: 'textSoft',
  danger: 'danger',
};

export function Button({
  label,
  icon,
  kind = 'plain',
  style,
  ...rest
}: Props & { icon?: IconName }): ReactNode {
  return (
    <Touchable {...rest} style={[styles.pill, SURFACES[kind], style]}>
      {icon && <Icon name={icon} size={18} tone={TONES[kind]} />}
      <Text face="button" tone={TONES[kind]} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function RoundButton({
  label,
  icon,
  kind = 'plain',
  style,
  ...rest
}: Props & { icon: IconName }): ReactNode {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.round, SURFACES[kind], style]}>
      <Icon name={icon} size={21} tone={TONES[kind]} />
    </Touchable>
  );
}

/** Buttons side by side, wrapping when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, index) => (
        <View key={index} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

export const SURFACES = StyleSheet.create({
  main: { ...graphiteFill, boxShadow: shadow.action },
  plain: {
    backgroundColor: colour.raised,
    borderWidth: 1,
    borderColor: colour.edge,
    boxShadow: shadow.control,
  },
  bare: {},
  danger: { backgroundColor: colour.dangerWash, borderWidth: 1, borderColor: colour.edge },
});

const styles = StyleSheet.create({
  pill: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.panel,
  },
  round: { width: size.touch, height: size.touch, alignItems: 'center', borderRadius: corner.pill },
  label: { flexShrink: 1, minWidth: 0 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
