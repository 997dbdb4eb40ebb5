import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, corner, graphiteFill, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName | undefined;
  endIcon?: IconName;
  isOn?: boolean;
  /** Not set yet, and one tap away. */
  isOffer?: boolean;
}

export function Chip({ label, icon, endIcon, isOn = false, isOffer = false, ...rest }: Props): ReactNode {
  const tone = isOn ? 'onGraphite' : isOffer ? 'textSoft' : 'text';
  const face = (
    <View style={[styles.chip, isOn && styles.on, isOffer && styles.offer]}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <Text face="chip" tone={tone} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={15} tone="textSoft" />}
    </View>
  );
  if (!rest.onPress) return <View style={[styles.slot, styles.still]}>{face}</View>;
  return (
    <Touchable {...rest} style={styles.slot}>
      {face}
    </Touchable>
  );
}

export function RemovableChip(props: { label: string; icon?: IconName; onRemove(): void }): ReactNode {
  const { label, icon, onRemove } = props;
  return <Chip label={label} icon={icon} endIcon="close" aria-label={`Remove ${label}`} onPress={onRemove} />;
}

export function Chips({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.chips}>{children}</View>;
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few, as chips. */
export function Choices<Value>({ label, options, value, onChange }: ChoicesProps<Value>): ReactNode {
  return (
    <View>
      <Text face="chip" tone="textSoft">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            isOn={option.value === value}
            label={option.label}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  slot: { maxWidth: '100%', paddingVertical: 3 },
  still: { paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colour.line,
    backgroundColor: colour.raised,
  },
  on: { ...graphiteFill, borderColor: colour.graphite },
  offer: { backgroundColor: 'transparent', borderStyle: 'dashed', borderColor: colour.textQuiet },
  label: { flexShrink: 1, minWidth: 0 },
});
