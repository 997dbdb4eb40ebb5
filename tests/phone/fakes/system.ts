// Follows React Native's RCTAppState.mm and AppStateModule.kt, DeviceEventManagerModule.kt for Back, and
// RCTAccessibilityManager.mm and AccessibilityInfoModule.kt for announcements.
import { AccessibilityInfo, NativeModules, Platform } from 'react-native';
import { deviceState, emitToReactNative, isAndroid } from './nativeModule';

export const system = deviceState(() => ({
  version: isAndroid ? 35 : '18.0',
  /** What the app has asked the screen reader to say. */
  announced: [],
  /** Whether Back went unhandled, which sends the app to the background. */
  hasLeftApp: false,
}));

Object.defineProperty(Platform, 'Version', { get: () => system.version });

NativeModules.AppState = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: (report) => report({ app_state: 'active' }),
};

export function sendAppState(state) {
  // iOS passes through "inactive" on its way out.
  const states = !isAndroid && state === 'background' ? ['inactive', state] : [state];
  states.forEach((app_state) => emitToReactNative('appStateDidChange', { app_state }));
}

NativeModules.DeviceEventManager = { invokeDefaultBackPressHandler: () => void (system.hasLeftApp = true) };

export const sendBack = () => emitToReactNative('hardwareBackPress');

const announce = (message) => void system.announced.push(message);
Object.assign(AccessibilityInfo, {
  announceForAccessibility: announce,
  announceForAccessibilityWithOptions: announce,
});
