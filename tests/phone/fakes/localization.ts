// Follows expo-localization's LocalizationModule.swift and LocalizationModule.kt. A region can be null.
import { deviceState, expoModule } from './nativeModule';

export const locale = deviceState(() => ({ languageTag: 'en-US', regionCode: 'US' }));

expoModule('ExpoLocalization', {
  getLocales: () => [{ ...locale, languageCode: locale.languageTag.split('-')[0] }],
});
