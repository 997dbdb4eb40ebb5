import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { TextRule } from '@/domain/limits';
import { useKeptForm } from '@/state/useKeptForm';
import { useSubmit } from '@/state/useSubmit';
import { Button, type ButtonKind } from './Button';
import { Field } from './Field';
import { FormSheet } from './FormSheet';
import { useDictatedText } from './useDictatedText';

interface Props {
  title: string;
  label: string;
  rule: TextRule;
  initial?: string | undefined;
  /** With this, the words come back after the app is shut down. */
  draftKey?: string | undefined;
  canDictate?: boolean;
  submitLabel?: string;
  submitKind?: ButtonKind;
  onSave(text: string): Promise<unknown>;
  onDelete?: (() => Promise<unknown>) | undefined;
  onClose(): void;
  children?: ReactNode;
}

/** A sheet that asks for one line of text. */
export function TextSheet({
  label,
  rule,
  initial = '',
  draftKey,
  canDictate = false,
  onClose,
  onSave,
  onDelete,
  children,
  ...sheet
}: Props): ReactNode {
  const form = useForm({ defaultValues: { text: initial }, resolver: zodResolver(z.object({ text: rule })) });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const { ref, value, onChange } = field;
  const { news, close } = useKeptForm(form, draftKey, onClose);
  const dictated = useDictatedText(value, onChange);
  const { submit, problem } = useSubmit();

  const finish = (action: () => Promise<unknown>): Promise<void> => submit(() => action().then(close));
  const save = (): Promise<void> =>
    dictated.finish().then(() => form.handleSubmit(({ text }) => finish(() => onSave(text)))());
  return (
    <FormSheet
      {...sheet}
      onSubmit={save}
      onClose={close}
      isDirty={form.formState.isDirty}
      problem={problem}
      news={dictated.news ?? news}
      mic={canDictate && dictated.mic}
      extraButton={onDelete && <Button label="Delete" kind="danger" onPress={() => finish(onDelete)} />}
    >
      <Field
        {...dictated.inputProps}
        ref={ref}
        label={label}
        error={fieldState.error?.message}
        autoFocus
        wraps
        onSubmitEditing={save}
      />
      {children}
    </FormSheet>
  );
}
