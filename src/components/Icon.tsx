import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colour } from '@/theme/tokens';
import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

export function Icon({
  name,
  size = 20,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colour[tone]} />;
}
