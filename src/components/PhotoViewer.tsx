import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colour, space } from '@/theme/tokens';
import { RoundButton } from './Button';
import { Layer } from './layers/Layer';

interface Props {
  label: string;
  uri: string;
  onClose(): void;
}

/** A whole photo, as large as the screen allows. */
export function PhotoViewer({ label, uri, onClose }: Props): ReactNode {
  const { top, right, bottom } = useSafeAreaInsets();
  return (
    <Layer label={label} onDismiss={onClose}>
      <View style={[styles.stage, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}>
        <RoundButton
          label="Close"
          icon="close"
          onPress={onClose}
          style={[styles.close, { marginRight: right + space.margin }]}
        />
        <Image accessible aria-label={label} source={{ uri }} resizeMode="contain" style={styles.photo} />
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: space.lg, backgroundColor: colour.sheet },
  close: { alignSelf: 'flex-end' },
  photo: { flex: 1 },
});
