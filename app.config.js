const { appId, scheme } = require('./src/services/appIdentity.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Friendship Notebook',
  slug: 'friendship-notebook',
  version: require('./package.json').version,
  scheme,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['tel', 'sms'] },
    privacyManifests: {
      // The app hands the widget its face through the App Group's UserDefaults.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#F3DDD6' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  experiments: { typedRoutes: true },
  plugins: [
    // The first listed is applied last, so it sees what every other plugin has added.
    './plugins/withPrivacy',
    './plugins/withWaysIn',
    './plugins/withDialling',
    './plugins/withWidgetUpkeep',
    // iOS 27 stops an app at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    ['expo-notifications', { icon: './assets/icon-notification.png', color: '#2E2A37' }],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'The microphone lets you say a name instead of typing it. Speech stays on this device.',
        speechRecognitionPermission:
          'Your speech is turned into text on this device and is never sent anywhere.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo to remember someone by. It stays on this device.',
        cameraPermission: 'Take a photo to remember someone by. It stays on this device.',
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Contacts are read only when you save someone to them, so that no duplicate is made.',
      },
    ],
    ['expo-quick-actions', { iosActions: [{ id: 'capture', title: 'Add person', icon: 'add' }] }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: [
          {
            name: 'AddPerson',
            displayName: 'Add person',
            description: 'Note a name in one tap.',
            supportedFamilies: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
          },
        ],
      },
    ],
  ],
};
