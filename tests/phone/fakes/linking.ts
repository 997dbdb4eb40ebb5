// Follows React Native's RCTLinkingManager.mm and IntentModule.kt, and expo-linking's ExpoLinkingModule.swift.
import { NativeModules } from 'react-native';
import appConfig from '../../../app.config';
import { deviceState, emitToReactNative, expoModule } from './nativeModule';

export const links = deviceState(
  () => ({
    launchUrl: null,
    /** What the app has asked other apps to open. */
    opened: [],
    canOpen: true,
    failsToOpen: false,
  }),
  (state) => void (state.launchUrl = null),
);

export const sendLink = (url) => emitToReactNative('url', { url });

const manager = {
  addListener() {},
  removeListeners() {},
  getInitialURL: async () => links.launchUrl,
  canOpenURL: async () => links.canOpen,
  async openURL(url) {
    if (links.failsToOpen) throw new Error(`Unable to open URL: ${url}`);
    links.opened.push(url);
    return true;
  },
  openSettings: async () => void links.opened.push('settings'),
};
for (const name of ['LinkingManager', 'IntentAndroid']) {
  Object.defineProperty(NativeModules, name, { configurable: true, value: manager });
}

expoModule('ExpoLinking', { getLinkingURL: () => links.launchUrl, clearInitialURL() {} });
// expo-linking reads the scheme from the config that a build embeds.
expoModule('ExponentConstants', { executionEnvironment: 'bare', manifest: JSON.stringify(appConfig) });
