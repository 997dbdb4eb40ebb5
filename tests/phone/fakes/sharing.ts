// Follows expo-sharing's SharingModule.swift and SharingModule.kt, which resolve alike on cancel and on success.
import { pathOf, readFile } from './fileSystem';
import { deviceState, expoModule } from './nativeModule';

export const shareSheet = deviceState(() => ({ shared: [] }));

expoModule('ExpoSharing', {
  async shareAsync(uri, options) {
    shareSheet.shared.push({ uri, ...options, bytes: readFile(pathOf(uri)) });
    return null;
  },
});
