import { useRef, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { dictationNews } from '@/domain/dictation';
import { selectedIn, spliceSpeech, type Selection } from '@/domain/spokenText';
import { useDictation } from '@/state/useDictation';
import { MicButton } from './MicButton';

export interface DictatedText {
  inputProps: Pick<TextInputProps, 'value' | 'onChangeText' | 'onSelectionChange'>;
  mic: ReactNode;
  news: string | null;
  /** Waits briefly for the last words. Call it before saving. */
  finish(): Promise<void>;
}

/** Gives one field a mic. Speech replaces what is selected, or else is added at the end. */
export function useDictatedText(value: string, onChange: (text: string) => void): DictatedText {
  const selection = useRef<Selection | null>(null);
  const before = useRef({ value, selection: null as Selection | null });
  const dictation = useDictation({
    onBegin: () => void (before.current = { value, selection: selection.current }),
    onHeard([heard = '']) {
      selection.current = null;
      onChange(spliceSpeech(before.current.value, before.current.selection, heard));
    },
  });
  return {
    inputProps: {
      value,
      onChangeText(text) {
        dictation.release();
        selection.current = null;
        onChange(text);
      },
      onSelectionChange: ({ nativeEvent }) => void (selection.current = selectedIn(nativeEvent.selection)),
    },
    mic: <MicButton dictation={dictation} />,
    news: dictationNews(dictation.state),
    finish: dictation.finish,
  };
}
