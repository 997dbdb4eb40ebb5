import { randomUUID } from 'node:crypto';
import { Dimensions } from 'react-native';
import './device';
import './fakes/datePicker';
import { expoModules, lifeCycle } from './fakes/nativeModule';

// React Native's preset replaces these whole. The real ones run here, over the fakes.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

// These draw and animate on the UI thread, so they take their makers' own mocks.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// It would look for a development server.
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');

// jest-expo would answer with its own empty mocks first.
const core = jest.requireMock('expo-modules-core');
const { requireNativeModule: find, requireOptionalNativeModule: findOptional } = core;
core.requireNativeModule = (name) => expoModules[name] ?? find(name);
core.requireOptionalNativeModule = (name) => expoModules[name] ?? findOptional(name);
globalThis.expo.uuidv4 = randomUUID;

// The preset's window is 750 points wide, which is a tablet.
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });

afterEach(() => [...lifeCycle.kills, ...lifeCycle.resets].forEach((step) => step()));
