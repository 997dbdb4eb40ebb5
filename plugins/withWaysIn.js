const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withAndroidFile, withSwiftFile } = require('./nativeFiles');

const TILE = {
  $: {
    'android:name': '.AddPersonTile',
    'android:label': 'Add person',
    'android:icon': '@drawable/ic_add_person',
    'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
    'android:exported': 'true',
  },
  'intent-filter': [{ action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] }],
};

const APP_ACTIONS = { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } };

/**
 * The elements with this one added, once however often prebuild runs.
 * @template {{ $: Record<string, string> }} Element
 * @param {Element[] | undefined} elements
 * @param {Element} element
 * @returns {Element[]}
 */
function including(elements = [], element) {
  return [...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']), element];
}

/**
 * Siri, Android's quick-settings tile and its App Action. Each only opens the `/capture` link.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWaysIn(config) {
  config = withSwiftFile(config, 'AddPersonIntent.swift');
  config = withAndroidFile(
    config,
    'AddPersonTile.kt',
    `main/java/${config.android.package.replaceAll('.', '/')}`,
  );
  config = withAndroidFile(config, 'ic_add_person.xml', 'main/res/drawable');
  config = withAndroidFile(config, 'shortcuts.xml', 'main/res/xml');
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    application.service = including(application.service, TILE);
    activity['meta-data'] = including(activity['meta-data'], APP_ACTIONS);
    return mod;
  });
};
