import type { ReactNode } from 'react';
import { RoundButton } from '@/components/Button';
import { AS_TYPED, Field } from '@/components/Field';

interface Props {
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({ query, onChange, autoFocus = false }: Props): ReactNode {
  return (
    <Field
      {...AS_TYPED}
      icon="search-outline"
      label="Search everything"
      enterKeyHint="search"
      submitBehavior="blurAndSubmit"
      autoFocus={autoFocus}
      value={query}
      onChangeText={onChange}
      accessory={
        query !== '' && <RoundButton label="Clear" icon="close" kind="bare" onPress={() => onChange('')} />
      }
    />
  );
}
