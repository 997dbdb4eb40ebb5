import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colour, corner, graphiteFill, shadow, size, space, typeface } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { WashFoot } from './Wash';

interface DockTab {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress(): void;
}

interface Props {
  tabs: DockTab[];
  actionLabel: string;
  onAction(): void;
}

const ACTION_SIZE = 56;

export function Dock({ tabs, actionLabel, onAction }: Props): ReactNode {
  const bottom = Math.max(useSafeAreaInsets().bottom, space.md);
  const solidHeight = bottom + size.dock;
  return (
    <>
      <WashFoot solidHeight={solidHeight} />
      {/* What has faded out takes no taps either. */}
      <View collapsable={false} style={[styles.shield, { height: solidHeight }]} />
      <View style={[styles.stage, { bottom }]}>
        <View role="tablist" style={styles.bar}>
          {tabs.map(({ label, icon, isSelected, onPress }, index) => (
            <Touchable
              key={label}
              role="tab"
              aria-selected={isSelected}
              onPress={onPress}
              style={[
                styles.tab,
                isSelected && styles.selected,
                index === tabs.length / 2 && styles.afterAction,
              ]}
            >
              <Icon name={icon} size={22} tone={isSelected ? 'text' : 'textQuiet'} />
              <Text allowFontScaling={false} style={[styles.label, isSelected && { color: colour.text }]}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
        <Touchable aria-label={actionLabel} onPress={onAction} style={styles.action}>
          <Icon name="add" size={30} tone="onGraphite" />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 440,
    height: size.dock,
    flexDirection: 'row',
    padding: 5,
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: colour.paper,
    backgroundColor: colour.dock,
    boxShadow: shadow.floating,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, borderRadius: corner.card },
  selected: { backgroundColor: colour.well },
  afterAction: { marginLeft: ACTION_SIZE + space.sm },
  // Like the system's own tab bars, these labels keep their size.
  label: { fontFamily: typeface.chip.fontFamily, fontSize: 11, letterSpacing: -0.3, color: colour.textQuiet },
  action: {
    position: 'absolute',
    width: ACTION_SIZE,
    height: ACTION_SIZE,
    alignItems: 'center',
    borderRadius: corner.pill,
    ...graphiteFill,
    boxShadow: shadow.action,
  },
});
