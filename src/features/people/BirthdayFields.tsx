import { useState, type ReactNode } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Chip';
import { FormField } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { monthName } from '@/domain/birthdays';
import type { PersonForm } from '@/domain/personForm';
import { useTextRoom } from '@/theme/textRoom';
import { colour, corner, space } from '@/theme/tokens';

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: String(index + 1),
  label: monthName(index + 1).slice(0, 3),
}));

function MonthField({ value, onChange }: { value: string; onChange(value: string): void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const name = MONTHS.find((month) => month.value === value)?.label;
  function choose(month: string): void {
    onChange(month);
    setIsOpen(false);
  }
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.month}>
        <View style={styles.words}>
          <Text face="caption" tone="textSoft">
            Birthday
          </Text>
          <Text face="input" tone={name ? 'text' : 'textQuiet'} numberOfLines={1}>
            {name ?? 'Month'}
          </Text>
        </View>
        <Icon name="chevron-down" size={15} tone="textQuiet" />
      </Touchable>
      {isOpen && (
        <Sheet title="Birthday" onClose={() => setIsOpen(false)}>
          <Choices label="Month" options={MONTHS} value={value} onChange={choose} />
          {!!value && <Button label="No month" kind="bare" onPress={() => choose('')} />}
        </Sheet>
      )}
    </>
  );
}

/** Day, month and year on one line. They stack when large text or a message needs the width. */
export function BirthdayFields({ control }: { control: Control<PersonForm> }): ReactNode {
  const month = useController({ control, name: 'birthdayMonth' }).field;
  const { errors } = useFormState({ control });
  const isStacked = useTextRoom().isCramped || !!errors.birthdayDay || !!errors.birthdayYear;
  return (
    <View role="group" aria-label="Birthday" style={[styles.line, !isStacked && styles.across]}>
      <View style={!isStacked && { flex: 5 }}>
        <MonthField value={month.value} onChange={month.onChange} />
      </View>
      <View style={!isStacked && { flex: 3 }}>
        <FormField isCompact control={control} name="birthdayDay" label="Day" inputMode="numeric" />
      </View>
      <View style={!isStacked && { flex: 5 }}>
        <FormField
          isCompact
          control={control}
          name="birthdayYear"
          label="Year"
          placeholder="optional"
          inputMode="numeric"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  line: { gap: 6 },
  across: { flexDirection: 'row' },
  month: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: 15,
    paddingRight: space.sm,
    borderRadius: corner.field,
    backgroundColor: colour.well,
  },
});
