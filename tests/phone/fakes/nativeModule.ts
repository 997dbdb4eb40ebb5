import { DeviceEventEmitter, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** Each fake's `reset` makes the phone new; its `kill` drops what lives only as long as the app's process. */
export const lifeCycle = { resets: [], kills: [] };

/** The state of one part of the phone, which a test reads and sets. It outlives the app's process. */
export function deviceState(initial, onKill = (_state) => undefined) {
  const state = initial();
  lifeCycle.resets.push(() => Object.assign(state, initial()));
  lifeCycle.kills.push(() => onKill(state));
  return state;
}

export const expoModules = {};

/** Registers an Expo module where the libraries' own JavaScript looks for it. */
export function expoModule(name, members, events = []) {
  const module = new globalThis.expo.NativeModule();
  Object.defineProperties(module, Object.getOwnPropertyDescriptors(members));
  module.__expo_module_name__ = name;
  lifeCycle.kills.push(() => events.forEach((event) => module.removeAllListeners(event)));
  return (expoModules[name] = globalThis.expo.modules[name] = module);
}

export const emitToReactNative = (event, payload?) => DeviceEventEmitter.emit(event, payload);

export const nativeError = (code, message) => Object.assign(new Error(message), { code });

/** A permission that has not been asked for. `answer` is what the user will say. */
export const unasked = () => ({ status: 'undetermined', answer: 'granted', timesAsked: 0 });

/** Follows expo-modules-core's EXPermissionsService.m and PermissionsService.kt. Android asks twice. */
export function permissionResponse({ status, timesAsked }) {
  const canAskAgain = status !== 'denied' || (isAndroid && timesAsked === 1);
  return { status, canAskAgain, granted: status === 'granted', expires: 'never' };
}

export function askFor(permission) {
  if (permission.status !== 'granted' && permissionResponse(permission).canAskAgain) {
    permission.timesAsked++;
    permission.status = permission.answer;
  }
  return permissionResponse(permission);
}
