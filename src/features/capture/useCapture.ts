import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { FieldProps } from '@/components/Field';
import type { CaptureEvent, CaptureState } from '@/domain/captureState';
import { readCaptureLink, type CaptureLink } from '@/domain/captureLink';
import { needsReading } from '@/domain/captureOffers';
import type { Field, Reader, Target } from '@/domain/draftSpeech';
import { LIMITS } from '@/domain/lengths';
import { captureForm, problemWith } from '@/domain/limits';
import { selectedIn } from '@/domain/spokenText';
import { figure, tidyLine } from '@/domain/text';
import { useDictation, type Dictation } from '@/state/useDictation';
import { useCaptureState, type CaptureStart } from './useCaptureState';
import { useIsUnread } from './useIsUnread';
import { useReader } from './useReader';
import { useSaving, type Saving } from './useSaving';

export interface CaptureSession extends Saving {
  state: CaptureState;
  problem: string | null;
  reader: Reader;
  dictation: Dictation;
  /** A tap that changes only the filing, and so lets dictation go on. */
  file(event: CaptureEvent): void;
  /** A tap that changes the words. The focus goes to `field`, or back to where it was. */
  mend(event: CaptureEvent, field?: Field): void;
  focus(field?: Field): void;
  fieldProps(field: Field): Partial<FieldProps>;
}

const LINK_TOO_LONG = `That link has more than ${figure(LIMITS.link)} characters, so it wasn’t used.`;
const NO_LINK: CaptureLink = { name: undefined, detail: undefined, text: undefined };

/** Calls back with each link's words. They are then taken off the route, so that the same link can come again. */
function useLinks(onLink: (link: NonNullable<ReturnType<typeof readCaptureLink>>) => void): void {
  const { name, detail, text } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams(params: CaptureLink): void }>();
  const follow = useEffectEvent(() => {
    const link = readCaptureLink({ name, detail, text });
    if (!link) return;
    navigation.setParams(NO_LINK);
    onLink(link);
  });
  const key = JSON.stringify([name, detail, text]);
  useEffect(() => follow(), [key]);
}

/** Joins the capture reducer to the fields, the microphone, links and storage. */
export function useCapture(
  start: CaptureStart,
  inputs: Record<Field, RefObject<TextInput | null>>,
): CaptureSession {
  const { reader, current: getReader, load } = useReader();
  const store = useCaptureState(start, getReader);
  const { state, send } = store;
  const isUnread = useIsUnread(state);
  const target = useRef<Target>({ field: 'name', selection: null });
  const focus = (field: Field = target.current.field): void => inputs[field].current?.focus();
  const forgetSelection = (): void => void (target.current = { ...target.current, selection: null });

  const dictation = useDictation({
    prepare: load,
    onBegin: () => send({ type: 'micOn', target: target.current }),
    onHeard(readings) {
      forgetSelection();
      send({ type: 'heard', readings });
    },
  });
  const saving = useSaving(store, dictation, { focus, clearName: () => inputs.name.current?.clear() });

  function changeWords(event: CaptureEvent): void {
    dictation.release();
    forgetSelection();
    send(event);
  }

  const isWorthReading = needsReading(state.draft);
  const loadReader = useEffectEvent(load);
  useEffect(() => void (isWorthReading && loadReader()), [isWorthReading]);

  useLinks(async (link) => {
    if (link === 'tooLong') return send({ type: 'failed', problem: LINK_TOO_LONG });
    if (link.text) await load();
    changeWords({ type: 'linked', link });
  });

  function fieldProps(field: Field): Partial<FieldProps> {
    const value = state.draft[field];
    // An empty name is wrong only on saving; an over-long one is wrong at once.
    const isChecked = state.wasRefused || tidyLine(value) !== '';
    return {
      ref: inputs[field],
      value,
      error: isChecked ? problemWith(captureForm.shape[field], value) : undefined,
      onChangeText: (text) =>
        changeWords(
          field === 'name' && isUnread() ? { type: 'typedUnread', text } : { type: 'typed', field, text },
        ),
      onFocus() {
        if (target.current.field === field) return;
        target.current = { field, selection: null };
        dictation.focusMoved();
      },
      onSelectionChange({ nativeEvent: { selection } }) {
        if (target.current.field === field) {
          target.current = { field, selection: selectedIn(selection) };
        }
      },
    };
  }

  return {
    ...saving,
    state,
    problem: state.problem ?? store.keepingProblem,
    reader,
    dictation,
    focus,
    fieldProps,
    file(event) {
      send(event);
      focus();
    },
    mend(event, field) {
      changeWords(event);
      focus(field);
    },
  };
}
