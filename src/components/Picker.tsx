import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Announcement } from './Announcement';
import { AS_TYPED, Field } from './Field';
import { RowGroup } from './Row';
import { Text } from './Text';

/** A picker shows this many and finds the rest by typing. */
export const PICKER_LIMIT = 12;

interface Props {
  label: string;
  query: string;
  onQuery(query: string): void;
  onSubmit?(): void;
  problem: string | null | undefined;
  /** Shown in place of the rows when there are none. */
  empty: string | false;
  children: ReactNode;
}

/** The inside of a sheet that finds one thing as you type. */
export function Picker({ label, query, onQuery, onSubmit, problem, empty, children }: Props): ReactNode {
  return (
    <View style={styles.picker}>
      <Field
        {...AS_TYPED}
        autoFocus
        icon="search-outline"
        label={label}
        value={query}
        onChangeText={onQuery}
        onSubmitEditing={onSubmit}
      />
      <Announcement message={problem} isError />
      {empty ? <Text tone="textSoft">{empty}</Text> : <RowGroup>{children}</RowGroup>}
    </View>
  );
}

// A fixed height keeps the field still while the rows under it change.
const styles = StyleSheet.create({ picker: { gap: space.sm, minHeight: 340 } });
