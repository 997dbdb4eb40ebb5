// Follows expo-image-picker's ImagePickerModule.swift and .kt, and expo-image-manipulator's
// ImageManipulatorModule.swift and .kt. An image here is a file that holds its own size.
import { randomUUID } from 'node:crypto';
import { CACHE, pathOf, putFile, readFile } from './fileSystem';
import { askFor, deviceState, expoModule, isAndroid, unasked } from './nativeModule';

export const camera = deviceState(() => ({
  permission: unasked(),
  /** What the user will pick or take. With null they back out. */
  nextPhoto: { width: 4000, height: 3000 },
  /** Android shuts the app down while the camera is open, and keeps the result for the next launch. */
  killsApp: false,
  pendingResult: null,
}));

export const JPEG_START = Uint8Array.of(0xff, 0xd8, 0xff);
export const imageIn = (bytes) => JSON.parse(Buffer.from(bytes.subarray(JPEG_START.length)).toString());

function save(library, image) {
  const bytes = Uint8Array.of(...JPEG_START, ...Buffer.from(JSON.stringify(image)));
  return { ...image, uri: putFile(`${CACHE}/${library}/${randomUUID()}.jpg`, bytes) };
}

async function pick() {
  if (!camera.nextPhoto) return { canceled: true, assets: null };
  const result = { canceled: false, assets: [save('ImagePicker', camera.nextPhoto)] };
  if (!camera.killsApp) return result;
  camera.pendingResult = result;
  return new Promise(() => undefined);
}

async function getPendingResultAsync() {
  const result = camera.pendingResult;
  camera.pendingResult = null;
  return result;
}

expoModule('ExponentImagePicker', {
  requestCameraPermissionsAsync: async () => askFor(camera.permission),
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
  ...(isAndroid && { getPendingResultAsync }),
});

expoModule('ExpoImageManipulator', {
  manipulate(uri) {
    let wanted = {};
    return {
      resize: (size) => void (wanted = size),
      async renderAsync() {
        const { width, height } = imageIn(readFile(pathOf(uri)));
        const scale = wanted.width / width || wanted.height / height || 1;
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        return { ...size, saveAsync: async ({ format }) => save('ImageManipulator', { ...size, format }) };
      },
    };
  },
});
