import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { RoundButton } from '@/components/Button';
import { Chip, Chips, Choices, RemovableChip } from '@/components/Chip';
import { FormField } from '@/components/Field';
import { Section } from '@/components/Section';
import { monthName } from '@/domain/birthdays';
import { RHYTHMS } from '@/domain/circle';
import { tagLabel } from '@/domain/limits';
import type { PersonForm } from '@/domain/personForm';
import { uniqueKey } from '@/domain/text';
import { space } from '@/theme/tokens';

interface Props {
  control: Control<PersonForm>;
}

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: String(index + 1),
  label: monthName(index + 1).slice(0, 3),
}));

export function BirthdayFields({ control }: Props): ReactNode {
  const month = useController({ control, name: 'birthdayMonth', rules: { deps: 'birthdayDay' } }).field;
  return (
    <Section label="Birthday">
      <View style={{ gap: space.sm }}>
        <FormField control={control} name="birthdayDay" label="Day" inputMode="numeric" />
        <Choices
          label="Month"
          options={MONTHS}
          value={month.value}
          onChange={(value) => month.onChange(value === month.value ? '' : value)}
        />
        <FormField control={control} name="birthdayYear" label="Year (optional)" inputMode="numeric" />
      </View>
    </Section>
  );
}

export function TagFields({ control }: Props): ReactNode {
  const tags = useController({ control, name: 'tags' }).field;
  const typed = useController({ control, name: 'newTag' }).field;
  const label = tagLabel.safeParse(typed.value).data;
  const without = (tag: string): string[] =>
    tags.value.filter((other) => uniqueKey(other) !== uniqueKey(tag));
  function add(): void {
    if (!label) return;
    tags.onChange([...without(label), label]);
    typed.onChange('');
  }
  return (
    <Section label="Common ground">
      <Chips>
        {tags.value.map((tag) => (
          <RemovableChip key={tag} label={tag} onRemove={() => tags.onChange(without(tag))} />
        ))}
      </Chips>
      <FormField
        control={control}
        name="newTag"
        label="Something you share"
        onSubmitEditing={add}
        accessory={<RoundButton label="Add tag" icon="add" kind="bare" disabled={!label} onPress={add} />}
      />
    </Section>
  );
}

const CUSTOM = 'custom';
const RHYTHM_OPTIONS = [
  ...RHYTHMS.map(({ days, label }) => ({ value: String(days), label })),
  { value: CUSTOM, label: 'Custom' },
];

export function RhythmFields({ control }: Props): ReactNode {
  const inCircle = useController({ control, name: 'inCircle' }).field;
  const rhythm = useController({ control, name: 'rhythmDays' }).field;
  const [isCustom, setIsCustom] = useState(!RHYTHM_OPTIONS.some(({ value }) => value === rhythm.value));
  return (
    <Section label="Circle">
      <Chips>
        <Chip
          role="checkbox"
          aria-checked={inCircle.value}
          isOn={inCircle.value}
          icon={inCircle.value ? 'heart' : 'heart-outline'}
          label="In my circle"
          onPress={() => inCircle.onChange(!inCircle.value)}
        />
      </Chips>
      {inCircle.value && (
        <Choices
          label="Rhythm"
          options={RHYTHM_OPTIONS}
          value={isCustom ? CUSTOM : rhythm.value}
          onChange={(value) => {
            setIsCustom(value === CUSTOM);
            if (value !== CUSTOM) rhythm.onChange(value);
          }}
        />
      )}
      {inCircle.value && isCustom && (
        <FormField control={control} name="rhythmDays" label="Days between connects" inputMode="numeric" />
      )}
    </Section>
  );
}
