import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { Refusal } from '@/domain/refusal';
import { photoFiles } from './photoFiles';
import { recallSubject, rememberSubject } from './photoSubject';

const LONGEST_SIDE = 1024;
const QUALITY = 0.8;

/** Always encodes afresh, which also drops the place where the photo was taken. */
async function shrink(original: string): Promise<string> {
  try {
    const context = ImageManipulator.manipulate(original);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > LONGEST_SIDE) {
      context.resize(width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    }
    // JPEG has no transparency, which a browser writes as black. iOS writes white, and Android is patched to.
    if (Platform.OS === 'web') {
      const shrunk = await context.renderAsync();
      context.extent({ width: shrunk.width, height: shrunk.height, backgroundColor: 'white' });
    }
    return (await (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: QUALITY }))
      .uri;
  } catch {
    throw new Refusal('That file couldn’t be read as a photo. Try a JPEG or PNG.');
  } finally {
    photoFiles.discardTemporary(original);
  }
}

/** A temporary JPEG of at most 1024 px, or null if the user backed out. */
export async function pickPhoto(source: 'camera' | 'library', personId: string): Promise<string | null> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Refusal('Allow Camera in Settings to take photos.');
  }
  rememberSubject(personId);
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const picked = (await launch({ mediaTypes: ['images'] })).assets?.[0];
  return picked ? shrink(picked.uri) : null;
}

/** The photo that was being taken when Android shut the app down to make room for the camera. */
export async function recoverPhoto(): Promise<{ personId: string; uri: string } | null> {
  if (Platform.OS !== 'android') return null;
  const pending = await ImagePicker.getPendingResultAsync();
  const picked = pending && 'assets' in pending ? pending.assets?.[0] : undefined;
  const personId = picked && recallSubject();
  return picked && personId ? { personId, uri: await shrink(picked.uri) } : null;
}
