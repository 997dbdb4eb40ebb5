const { withAppDelegate, withEntitlementsPlist } = require('expo/config-plugins');
const { withAndroidFile, withSwiftFile } = require('./nativeFiles');

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]+\{\n/;
const EXCLUDE = '    excludeNotebookFromBackup()\n';

/**
 * No push, no iCloud backup, and no network in Android's release build.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPrivacy(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  config = withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate has no launch method to turn backup off in.');
    if (!contents.includes(EXCLUDE)) mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE}`);
    return mod;
  });
  config = withSwiftFile(config, 'BackupExclusion.swift');
  return withAndroidFile(config, 'AndroidManifest.xml', 'release');
};
