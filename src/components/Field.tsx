import { useId, useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { pasteProblem } from '@/domain/pasting';
import { useTextRoom } from '@/theme/textRoom';
import { colour, corner, size, space, typeface } from '@/theme/tokens';
import { Announcement } from './Announcement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string | undefined;
  /** A field with an icon is a finder: its label stands inside it. */
  icon?: IconName;
  /** Long text wraps, and Return still submits. */
  wraps?: boolean;
  /** The label stands inside the field, where height is short. */
  isCompact?: boolean;
  /** A control at the field's end. */
  accessory?: ReactNode;
  ref?: Ref<TextInput> | undefined;
}

/** Names are kept as typed, and the keyboard must not offer the owner's own. */
export const AS_TYPED = { autoCorrect: false, spellCheck: false, autoCapitalize: 'words' } as const;

const LABEL_ROOM = 21;
const isWeb = Platform.OS === 'web';

/**
 * A layer's props arrive one render after a key. A field that was drawn with the old text in between
 * would be set back to it and lose its cursor, so for that one render it shows what was typed.
 */
function useEcho({ value, onChangeText }: TextInputProps): TextInputProps {
  const [echo, setEcho] = useState<string | null>(null);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- joins the render that the layer asks for
    if (echo !== null) setEcho(null);
  }, [echo]);
  if (value === undefined) return {};
  return {
    value: echo ?? value,
    onChangeText(text) {
      setEcho(text);
      onChangeText?.(text);
    },
  };
}

export function Field({
  label,
  error: ruleError,
  icon,
  wraps = false,
  isCompact = false,
  accessory,
  style,
  ...input
}: FieldProps): ReactNode {
  const [hasFocus, setHasFocus] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const error = refusal ?? ruleError;
  const errorId = useId();
  const labelRoom = LABEL_ROOM * useTextRoom().scale;
  const echo = useEcho(input);
  function onChangeText(text: string): void {
    const problem = pasteProblem(input.value ?? '', text);
    setRefusal(problem);
    if (!problem) (echo.onChangeText ?? input.onChangeText)?.(text);
  }

  // react-native-web knows neither `submitBehavior` nor Return in a field that wraps.
  const webProps: TextInputProps = {
    ...{ rows: 1, 'aria-invalid': Boolean(error), 'aria-describedby': error ? errorId : undefined },
    blurOnSubmit: false,
    onKeyPress(event) {
      const { key, isComposing } = event.nativeEvent as KeyboardEvent;
      if (!wraps || key !== 'Enter' || isComposing) return;
      event.preventDefault();
      input.onSubmitEditing?.(event as never);
    },
  };
  return (
    <View style={styles.field}>
      {!icon && !isCompact && (
        <Text aria-hidden face="chip" tone="textSoft">
          {label}
        </Text>
      )}
      <View style={[styles.well, icon && styles.finder, hasFocus && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} size={18} tone="textQuiet" />}
        {isCompact && (
          <Text aria-hidden face="caption" tone="textSoft" style={styles.innerLabel}>
            {label}
          </Text>
        )}
        <TextInput
          aria-label={label}
          autoComplete="off"
          placeholder={icon && label}
          placeholderTextColor={colour.textQuiet}
          selectionColor={colour.violetDot}
          multiline={wraps}
          submitBehavior={input.multiline ? 'newline' : 'submit'}
          {...(isWeb && webProps)}
          {...input}
          {...echo}
          onChangeText={onChangeText}
          onFocus={(event) => {
            setHasFocus(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setHasFocus(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            (wraps || input.multiline) && styles.growing,
            isCompact && { paddingTop: labelRoom, paddingBottom: space.xs },
            style,
          ]}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <Announcement id={errorId} message={error} isError />
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} {...rest} />
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: corner.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colour.well,
  },
  finder: { backgroundColor: colour.raised, borderColor: colour.line, borderRadius: corner.card },
  focused: { backgroundColor: colour.paper, borderColor: colour.graphite },
  innerLabel: { position: 'absolute', top: 3, left: 14, pointerEvents: 'none' },
  accessory: { marginRight: -space.md },
  wrong: { borderColor: colour.danger },
  input: {
    ...typeface.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: 11,
    color: colour.text,
  },
  growing: {
    maxHeight: 140,
    textAlignVertical: 'top',
    ...(isWeb && ({ fieldSizing: 'content' } as TextStyle)),
  },
});
