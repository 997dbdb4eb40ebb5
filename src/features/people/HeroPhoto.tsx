import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PhotoViewer } from '@/components/PhotoViewer';
import { Touchable } from '@/components/Touchable';
import type { Person } from '@/domain/model';
import { PersonAvatar } from '@/entities/people/PersonRow';
import { photoFiles } from '@/services/photoFiles';
import { pickPhoto } from '@/services/photoPicker';
import { useNotebook } from '@/state/NotebookProvider';
import { replacePhoto } from '@/state/photoKeeping';
import { useAttempt } from '@/state/toasts';
import { useSubmit } from '@/state/useSubmit';
import { colour, corner, shadow } from '@/theme/tokens';

interface Props {
  name: string;
  /** Undefined while it is being found. */
  uri: string | undefined;
  onUnreadable(): void;
}

const TALLEST = 256;

/** The photo, inset in the hero. A tap shows it whole. */
export function HeroPhoto({ name, uri, onUnreadable }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  // A short screen keeps room for the words.
  const minHeight = Math.min(TALLEST, useWindowDimensions().height * 0.32);
  const label = `Photo of ${name}`;
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={[styles.inset, { minHeight }]}>
        {!!uri && <Image source={{ uri }} onError={onUnreadable} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {isOpen && !!uri && <PhotoViewer label={label} uri={uri} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Initials, which one tap replaces with a photo. */
export function AddPhoto({ person }: { person: Person }): ReactNode {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const { submit } = useSubmit();
  async function add(): Promise<void> {
    const uri = await pickPhoto('library', person.id);
    if (!uri) return;
    try {
      await replacePhoto(person.photoUri, uri, (name) => notebook.setPhoto(person.id, name));
    } finally {
      photoFiles.discardTemporary(uri);
    }
  }
  return (
    <View>
      <PersonAvatar person={{ ...person, photoUri: null }} size={76} />
      {/* Laid over the initials, which are no part of its name. */}
      <Touchable
        aria-label="Add photo"
        onPress={() => submit(() => attempt(add, 'Couldn’t add that photo'))}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.badge}>
          <Icon name="camera-outline" size={15} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {
    flexGrow: 1,
    flexBasis: 240,

    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: colour.well,
  },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: colour.paper,
    boxShadow: shadow.control,
  },
});
