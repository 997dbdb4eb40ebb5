import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { TextRule } from '@/domain/limits';
import { useSubmit } from '@/state/useSubmit';
import { Button, type ButtonKind } from './Button';
import { FormField } from './Field';
import { FormSheet } from './FormSheet';

interface Props {
  title: string;
  label: string;
  rule: TextRule;
  initial?: string | undefined;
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
  onSave,
  onDelete,
  children,
  ...sheet
}: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: initial },
    resolver: zodResolver(z.object({ text: rule })),
  });
  const { submit, problem } = useSubmit();
  const finish = (action: () => Promise<unknown>): Promise<void> =>
    submit(() => action().then(sheet.onClose));
  const save = handleSubmit(({ text }) => finish(() => onSave(text)));
  return (
    <FormSheet
      {...sheet}
      onSubmit={save}
      isDirty={formState.isDirty}
      problem={problem}
      extraButton={onDelete && <Button label="Delete" kind="danger" onPress={() => finish(onDelete)} />}
    >
      <FormField control={control} name="text" label={label} autoFocus wraps onSubmitEditing={() => save()} />
      {children}
    </FormSheet>
  );
}
