import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcement } from '@/components/Announcement';
import { Avatar } from '@/components/Avatar';
import { RoundButton } from '@/components/Button';
import { Chip, Chips } from '@/components/Chip';
import type { Person } from '@/domain/model';
import { PersonAvatar } from '@/entities/people/PersonRow';
import { photoFiles } from '@/services/photoFiles';
import { pickPhoto } from '@/services/photoPicker';
import { useSubmit } from '@/state/useSubmit';
import { space } from '@/theme/tokens';

/** Null keeps the stored photo; a null `uri` removes it. */
export type PhotoChoice = { uri: string | null } | null;

/** A picked photo is a temporary file, which goes when it is replaced or the form closes. */
export function usePhotoChoice(): [PhotoChoice, (choice: PhotoChoice) => void] {
  const [choice, setChoice] = useState<PhotoChoice>(null);
  const uri = choice?.uri;
  useEffect(() => (uri ? () => photoFiles.discardTemporary(uri) : undefined), [uri]);
  return [choice, setChoice];
}

interface Props {
  person: Person;
  choice: PhotoChoice;
  onChoose(choice: PhotoChoice): void;
}

const SIZE = 52;

export function PhotoField({ person, choice, onChoose }: Props): ReactNode {
  const { submit, problem } = useSubmit();
  const pick = (source: 'camera' | 'library'): Promise<void> =>
    submit(async () => {
      const uri = await pickPhoto(source, person.id);
      if (uri) onChoose({ uri });
    }, 'Couldn’t get that photo');
  return (
    <View style={styles.field}>
      {choice ? (
        <Avatar name={person.name} uri={choice.uri} size={SIZE} />
      ) : (
        <PersonAvatar person={person} size={SIZE} />
      )}
      <View style={styles.actions}>
        <Chips>
          <Chip label="Choose photo" onPress={() => pick('library')} />
          <RoundButton icon="camera-outline" label="Take photo" kind="bare" onPress={() => pick('camera')} />
          {!!(choice ? choice.uri : person.photoUri) && (
            <RoundButton
              icon="trash-outline"
              label="Remove photo"
              kind="bare"
              onPress={() => onChoose({ uri: null })}
            />
          )}
        </Chips>
        <Announcement message={problem} isError />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  actions: { flex: 1 },
});
