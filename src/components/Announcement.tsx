import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, type TextProps } from 'react-native';
import { Text, type Tone } from './Text';

interface Props extends Pick<TextProps, 'id' | 'style' | 'numberOfLines'> {
  message: string | null | undefined;
  isError?: boolean | undefined;
  tone?: Tone;
  /** A line that moves about the screen is spoken once for each of these. */
  occasion?: object;
}

const spoken = new WeakSet<object>();

/** A line that screen readers speak as it appears. */
export function Announcement({ message, isError, tone, occasion, ...rest }: Props): ReactNode {
  useEffect(() => {
    // iOS has no live regions, and Android ignores one on text.
    if (!message || Platform.OS === 'web' || (occasion && spoken.has(occasion))) return;
    if (occasion) spoken.add(occasion);
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, occasion]);
  if (!message) return null;
  return (
    <Text
      {...rest}
      face="chip"
      tone={tone ?? (isError ? 'danger' : 'textSoft')}
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? 'assertive' : 'polite'}
    >
      {message}
    </Text>
  );
}
