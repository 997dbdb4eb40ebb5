import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '@/theme/textRoom';
import { space } from '@/theme/tokens';
import { Button, ButtonRow, SURFACES } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** Widths at the normal text size: of a label's longest word, and of a whole label on one line. */
const WORD = 62;
const LABEL = 102;
/** Two actions with this much room each are ordinary buttons. */
const BUTTON = 160;

/** A page's actions in one row, the first as its main one. Large text turns them into buttons. */
export function ActionTiles({ actions }: { actions: Action[] }): ReactNode {
  const { width, scale } = useTextRoom();
  const tileWidth = (width - 2 * space.margin + space.sm) / actions.length - space.sm;
  // Labels wrap all together, so that the tiles stay alike.
  const labelWidth = tileWidth < LABEL * scale ? WORD * scale : undefined;
  if (tileWidth < WORD * scale || (actions.length < 3 && tileWidth > BUTTON * scale)) {
    return (
      <ButtonRow>
        {actions.map(({ icon, ...action }, index) => (
          <Button
            key={action.label}
            {...action}
            {...(actions.length < 3 && scale === 1 && { icon })}
            kind={index === 0 ? 'main' : 'plain'}
          />
        ))}
      </ButtonRow>
    );
  }
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }, index) => {
        const [surface, tone] =
          index === 0 ? [SURFACES.main, 'onGraphite' as const] : [SURFACES.plain, 'text' as const];
        return (
          <Touchable key={label} onPress={onPress} style={[styles.tile, surface]}>
            <Icon name={icon} size={19} tone={tone} />
            <Text face="tile" tone={tone} centred style={{ maxWidth: labelWidth }}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: 7,

    borderRadius: 20,
  },
});
