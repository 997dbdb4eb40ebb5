import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { initials } from '@/domain/text';
import { colour, corner, TINTS, typeface } from '@/theme/tokens';

function tintOf(seed: string): string | undefined {
  const hash = Array.from(seed).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0);
  return TINTS[(hash * 7) % TINTS.length];
}

interface Props {
  name: string;
  /** Picks the colour. An id lets two people of one name differ. */
  seed?: string | undefined;
  uri?: string | null | undefined;
  size?: number | undefined;
}

export function Avatar({ name, seed = name, uri, size = 44 }: Props): ReactNode {
  const [unreadable, setUnreadable] = useState<string>();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tintOf(seed) }]}>
      {uri && uri !== unreadable ? (
        <Image
          source={{ uri }}
          onError={() => setUnreadable(uri)}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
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
  initials: { fontFamily: typeface.title.fontFamily, color: colour.text },
});
