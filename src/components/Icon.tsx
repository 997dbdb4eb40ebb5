import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { colour, ICON_FAMILY } from '@/theme/tokens';
import glyphs from './iconGlyphs.json';
import type { Tone } from './Text';

/** To use another of the Ionicons, write its name and run `node scripts/icons.mjs`. */
export type IconName = keyof typeof glyphs;

export function Icon({
  name,
  size = 20,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: ICON_FAMILY, fontSize: size, color: colour[tone] }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
