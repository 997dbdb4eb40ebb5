// Follows React Native's RCTAppState.mm and AppStateModule.kt, and DeviceEventManagerModule.kt for Back.
import { NativeModules, Platform } from 'react-native';
import { deviceState, emitToReactNative, isAndroid } from './nativeModule';

export const system = deviceState(() => ({
  version: isAndroid ? 35 : '18.0',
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
