const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { IOSConfig, withDangerousMod } = require('expo/config-plugins');

/** @typedef {import('expo/config').ExpoConfig} ExpoConfig */

/**
 * One of this folder's native files, with the app's id and scheme filled in.
 * @param {ExpoConfig} config
 * @param {string} path
 * @returns {string}
 */
function template(config, path) {
  return readFileSync(join(__dirname, path), 'utf8')
    .replaceAll('APP_ID', config.android.package)
    .replaceAll('APP_SCHEME', config.scheme);
}

/**
 * @param {ExpoConfig} config
 * @param {string} name A file in `plugins/ios`, to compile into the app target.
 * @returns {ExpoConfig}
 */
function withSwiftFile(config, name) {
  const contents = template(config, `ios/${name}`);
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: name,
    contents,
    overwrite: true,
  });
}

/**
 * @param {ExpoConfig} config
 * @param {string} name A file in `plugins/android`.
 * @param {string} folder Where it goes, under `android/app/src`.
 * @returns {ExpoConfig}
 */
function withAndroidFile(config, name, folder) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const target = join(mod.modRequest.platformProjectRoot, 'app/src', folder, name);
      mkdirSync(dirname(target), { recursive: true });
      writeFileSync(target, template(config, `android/${name}`));
      return mod;
    },
  ]);
}

module.exports = { template, withAndroidFile, withSwiftFile };
