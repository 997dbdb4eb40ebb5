import { readFileSync } from 'node:fs';

const source = (path) => readFileSync(`node_modules/expo-speech-recognition/${path}`, 'utf8');

test('iOS fails instead of sending audio away when there is no on-device model', () => {
  const swift = source('ios/ExpoSpeechRecognizer.swift');
  const guard = swift.search(
    /requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{\s+errorHandler\(.+\s+reset\(.+\s+return/,
  );
  expect(guard).toBeGreaterThan(0);
  expect(guard).toBeLessThan(swift.indexOf('Self.prepareRequest('));
  expect(swift).not.toMatch(/if recognizer\.supportsOnDeviceRecognition/);
});

test('Android writes no transcript to the system log', () => {
  const kotlin = source('android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt');
  expect(kotlin.match(/\bLog\.\w\(.*/g)).toEqual([expect.stringContaining('Found service for package')]);
});

test('iOS keeps the icon shortcut that a scene hands over before JavaScript listens', () => {
  const swift = readFileSync('node_modules/expo-quick-actions/ios/AppDelegate.swift', 'utf8');
  expect(swift).toMatch(/performActionFor shortcutItem[^}]+initialAction = shortcutItem/);
});

test('Android puts white behind a transparent photo, and builds the library from its patched source', () => {
  const read = (path) => readFileSync(`node_modules/expo-image-manipulator/${path}`, 'utf8');
  const kotlin = read('android/src/main/java/expo/modules/imagemanipulator/ImageManipulatorModule.kt');
  expect(kotlin).toMatch(/val resultBitmap = [^}]+drawColor\(Color\.WHITE, PorterDuff\.Mode\.DST_OVER\)/);
  expect(JSON.parse(read('expo-module.config.json')).android).not.toHaveProperty('publication');
});
