import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { colour, corner, space } from '@/theme/tokens';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch: the platform's own is a small target, and a bouncing finger flips it back. */
export function SwitchRow({ isOn, onChange, ...words }: Props): ReactNode {
  const track = (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={[styles.knob, isOn && styles.knobOn]} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row {...words} accessory={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    marginRight: space.xs,
    borderRadius: corner.pill,
    backgroundColor: colour.line,
  },
  on: { alignItems: 'flex-end', backgroundColor: colour.graphite },
  knob: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: colour.textQuiet },
  knobOn: { backgroundColor: colour.paper },
});
