import { getLocales } from 'expo-localization';

/** The region whose phone numbers need no country code on this device. */
export function deviceRegion(): string | null {
  return getLocales()[0].regionCode;
}
