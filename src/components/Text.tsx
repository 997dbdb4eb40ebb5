import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colour, TITLE_SCALE_LIMIT, typeface } from '@/theme/tokens';

export type Tone = 'text' | 'textSoft' | 'textQuiet' | 'onGraphite' | 'danger';

interface Props extends TextProps {
  face?: keyof typeof typeface;
  tone?: Tone;
  centred?: boolean;
}

export function Text({ face = 'body', tone = 'text', centred = false, style, ...rest }: Props): ReactNode {
  // Right-to-left names keep their direction and still line up with their neighbours.
  const textAlign = centred ? 'center' : 'left';
  return (
    <NativeText
      maxFontSizeMultiplier={
        face === 'title' || face === 'heading' || face === 'label' ? TITLE_SCALE_LIMIT : 0
      }
      {...rest}
      style={[typeface[face], { color: colour[tone], textAlign }, style]}
    />
  );
}
