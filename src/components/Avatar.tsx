import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { initials } from '@/domain/text';
import { colour, corner, typeface } from '@/theme/tokens';

const TINTS = [colour.cream, colour.blush, colour.lilac, colour.sky, colour.sage];

interface Props {
  name: string;
  uri?: string | null | undefined;
  size?: number | undefined;
}

export function Avatar({ name, uri, size = 44 }: Props): ReactNode {
  const tint = TINTS[Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TINTS.length];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.36 }]}>
          {initials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colour.edge,
  },
  initials: { fontFamily: typeface.title.fontFamily, color: colour.textSoft },
});
