import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Face } from '@/storage/faces';
import { colour, corner } from '@/theme/tokens';
import { PersonAvatar } from './PersonRow';

/** A few people at a glance, as overlapping discs. */
export function Faces({ people, size }: { people: Face[]; size: number }): ReactNode {
  return (
    <View testID="faces" style={styles.row}>
      {people.map((person, index) => (
        <View key={person.id} style={[styles.ring, index > 0 && { marginLeft: -size / 8 }]}>
          <PersonAvatar person={person} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  ring: { padding: 1, borderRadius: corner.pill, backgroundColor: colour.paper },
});
