import identity from './appIdentity.json';

export const STORE_URL: string =
  process.env.EXPO_PUBLIC_STORE_URL || `https://play.google.com/store/apps/details?id=${identity.appId}`;
