import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colour } from '@/theme/tokens';

/** Centres and radii, in hundredths of the screen. */
const GLOWS = [
  { name: 'cream', cx: 8, cy: 4, rx: 80, ry: 34 },
  { name: 'blush', cx: 98, cy: 17, rx: 78, ry: 32 },
  { name: 'lilac', cx: 4, cy: 50, rx: 82, ry: 32 },
  { name: 'sky', cx: 100, cy: 67, rx: 76, ry: 32 },
  { name: 'sage', cx: 14, cy: 98, rx: 74, ry: 28 },
] as const;

/** The pastel ground, drawn once behind every screen. */
export const Wash = memo(function Wash(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="wash" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colour.washTop} />
            <Stop offset="1" stopColor={colour.washBottom} />
          </LinearGradient>
          {GLOWS.map(({ name }) => (
            <RadialGradient key={name} id={name}>
              <Stop offset="0" stopColor={colour[name]} stopOpacity={0.95} />
              <Stop offset="0.45" stopColor={colour[name]} stopOpacity={0.62} />
              <Stop offset="0.8" stopColor={colour[name]} stopOpacity={0.14} />
              <Stop offset="1" stopColor={colour[name]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Rect width="100" height="100" fill="url(#wash)" />
        {GLOWS.map(({ name, ...shape }) => (
          <Ellipse key={name} {...shape} fill={`url(#${name})`} />
        ))}
      </Svg>
    </View>
  );
});
