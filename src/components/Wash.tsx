import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Defs, Ellipse, G, LinearGradient, Mask, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colour } from '@/theme/tokens';

/** Centres and radii, in hundredths of the screen. */
const GLOWS = [
  { name: 'cream', cx: 8, cy: 4, rx: 80, ry: 34 },
  { name: 'blush', cx: 98, cy: 17, rx: 78, ry: 32 },
  { name: 'lilac', cx: 4, cy: 50, rx: 82, ry: 32 },
  { name: 'sky', cx: 100, cy: 67, rx: 76, ry: 32 },
  { name: 'sage', cx: 14, cy: 98, rx: 74, ry: 28 },
] as const;

/** The ground, in a square of 100 that stands for the screen. `id` keeps two drawings apart. */
function Ground({ id }: { id: string }): ReactNode {
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colour.washTop} />
          <Stop offset="1" stopColor={colour.washBottom} />
        </LinearGradient>
        {GLOWS.map(({ name }) => (
          <RadialGradient key={name} id={`${id}-${name}`}>
            <Stop offset="0" stopColor={colour[name]} stopOpacity={0.95} />
            <Stop offset="0.45" stopColor={colour[name]} stopOpacity={0.62} />
            <Stop offset="0.8" stopColor={colour[name]} stopOpacity={0.14} />
            <Stop offset="1" stopColor={colour[name]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width="100" height="100" fill={`url(#${id})`} />
      {GLOWS.map(({ name, ...shape }) => (
        <Ellipse key={name} {...shape} fill={`url(#${id}-${name})`} />
      ))}
    </>
  );
}

/** The pastel ground, drawn once behind every screen. */
export const Wash = memo(function Wash(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Ground id="wash" />
      </Svg>
    </View>
  );
});

const FADE_HEIGHT = 36;

/** The foot of the same ground, laid over the page: solid for `solidHeight`, and fading out above that. */
export const WashFoot = memo(function WashFoot({ solidHeight }: { solidHeight: number }): ReactNode {
  const id = useId().replace(/\W/g, '');
  const height = solidHeight + FADE_HEIGHT;
  const screenHeight = useSafeAreaFrame().height;
  // Zero until it has been measured.
  if (screenHeight === 0) return null;
  const share = (100 * height) / screenHeight;
  const strip = { x: 0, y: 100 - share, width: 100, height: share };
  return (
    <View aria-hidden style={[styles.foot, { height }]}>
      <Svg width="100%" height="100%" viewBox={`0 ${strip.y} 100 ${share}`} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`${id}-fade`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colour.paper} stopOpacity={0} />
            <Stop offset={FADE_HEIGHT / height} stopColor={colour.paper} />
          </LinearGradient>
          <Mask id={`${id}-mask`} maskUnits="userSpaceOnUse" {...strip}>
            <Rect {...strip} fill={`url(#${id}-fade)`} />
          </Mask>
        </Defs>
        <G mask={`url(#${id}-mask)`}>
          <Ground id={id} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
