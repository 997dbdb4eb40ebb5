import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, type TextProps } from 'react-native';
import { Text, type Tone } from './Text';

interface Props extends Pick<TextProps, 'id' | 'style' | 'numberOfLines'> {
  message: string | null | undefined;
  isError?: boolean | undefined;
  tone?: Tone;
}

/** A line that screen readers speak as it appears. */
export function Announcement({ message, isError, tone, ...rest }: Props): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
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
