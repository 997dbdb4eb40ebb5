const APP_ID = 'app.friendshipnotebook';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Friendship Notebook',
  slug: 'friendship-notebook',
  version: require('./package.json').version,
  scheme: 'friendshipnotebook',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#F3DDD6' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  experiments: { typedRoutes: true },
  plugins: [['expo-router', { sitemap: false }], 'expo-sqlite', 'expo-speech-recognition'],
};
