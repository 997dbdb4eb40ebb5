import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { RoundButton } from '@/components/Button';
import { Chip, Chips, RemovableChip } from '@/components/Chip';
import { FormField } from '@/components/Field';
import { Text } from '@/components/Text';
import { TickRow } from '@/components/TickRow';
import { RHYTHMS } from '@/domain/circle';
import { tagLabel } from '@/domain/limits';
import type { PersonForm } from '@/domain/personForm';
import { figure, uniqueKey } from '@/domain/text';
import { ChoosePlace } from '@/entities/places/ChoosePlace';
import { ON_PAGE } from '@/storage/profile';
import { TagSuggestions } from './TagSheet';

interface Props {
  control: Control<PersonForm>;
}

/** Only the newest few get a chip. The rest are kept as they are. */
function Others({ of }: { of: unknown[] }): ReactNode {
  const count = of.length - ON_PAGE;
  return count > 0 && <Text face="caption" tone="textSoft">{`and ${figure(count)} more`}</Text>;
}

export function TagFields({ control }: Props): ReactNode {
  const tags = useController({ control, name: 'tags' }).field;
  const typed = useController({ control, name: 'newTag' }).field;
  const label = tagLabel.safeParse(typed.value).data;
  const without = (tag: string): string[] =>
    tags.value.filter((other) => uniqueKey(other) !== uniqueKey(tag));
  function add(tag: string | undefined): void {
    if (!tag) return;
    tags.onChange([...without(tag), tag]);
    typed.onChange('');
  }
  return (
    <View>
      <FormField
        isCompact
        control={control}
        name="newTag"
        label="Something you share"
        onSubmitEditing={() => add(label)}
        accessory={
          <RoundButton label="Add tag" icon="add" kind="bare" disabled={!label} onPress={() => add(label)} />
        }
      />
      {!!label && <TagSuggestions held={tags.value} typed={label} onPick={add} />}
      <Chips>
        {tags.value.slice(-ON_PAGE).map((tag) => (
          <RemovableChip key={tag} label={tag} onRemove={() => tags.onChange(without(tag))} />
        ))}
        <Others of={tags.value} />
      </Chips>
    </View>
  );
}

export function PlaceFields({ control }: Props): ReactNode {
  const places = useController({ control, name: 'places' }).field;
  const without = (name: string): typeof places.value =>
    places.value.filter((place) => uniqueKey(place.name) !== uniqueKey(name));
  return (
    <Chips>
      {places.value.slice(-ON_PAGE).map(({ name }) => (
        <RemovableChip
          key={name}
          icon="location-outline"
          label={name}
          onRemove={() => places.onChange(without(name))}
        />
      ))}
      <Others of={places.value} />
      <ChoosePlace onPick={(place) => places.onChange([...without(place.name), place])} />
    </Chips>
  );
}

export function RhythmFields({ control }: Props): ReactNode {
  const inCircle = useController({ control, name: 'inCircle' }).field;
  const rhythm = useController({ control, name: 'rhythmDays' }).field;
  const [wantsCustom, setWantsCustom] = useState(false);
  const isCustom = wantsCustom || !RHYTHMS.some(({ days }) => String(days) === rhythm.value);
  const option = (label: string, isOn: boolean, days?: number): ReactNode => (
    <Chip
      key={label}
      role="radio"
      aria-checked={isOn}
      isOn={isOn}
      label={label}
      onPress={() => {
        setWantsCustom(days === undefined);
        if (days) rhythm.onChange(String(days));
      }}
    />
  );
  return (
    <View>
      <TickRow title="In my circle" isTicked={inCircle.value} onChange={inCircle.onChange} />
      {inCircle.value && (
        <View role="radiogroup" aria-label="Rhythm">
          <Chips>
            {RHYTHMS.map(({ days, label }) =>
              option(label, !isCustom && String(days) === rhythm.value, days),
            )}
            {option('Custom', isCustom)}
          </Chips>
        </View>
      )}
      {inCircle.value && isCustom && (
        <FormField
          isCompact
          control={control}
          name="rhythmDays"
          label="Days between connects"
          inputMode="numeric"
          onFocus={() => setWantsCustom(true)}
        />
      )}
    </View>
  );
}
