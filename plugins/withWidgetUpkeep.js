const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withSettingsGradle, withXcodeProject } = require('expo/config-plugins');
const { template } = require('./nativeFiles');

const TARGET = 'ExpoWidgetsTarget';
const MANIFEST = `${TARGET}/PrivacyInfo.xcprivacy`;
const LINK = 'expoAutolinking.useExpoModules()';
const EXCLUDE = "expoAutolinking.exclude = ['expo-widgets']\n";

/**
 * What expo-widgets leaves undone. Its extension reads UserDefaults, which Apple wants declared in each
 * bundle, and it would link Glance and WorkManager into Android, where the app has no widget.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWidgetUpkeep(config) {
  config = withSettingsGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LINK))
      throw new Error('settings.gradle has no autolinking to leave the widget out of.');
    if (!contents.includes(EXCLUDE)) mod.modResults.contents = contents.replace(LINK, EXCLUDE + LINK);
    return mod;
  });
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    writeFileSync(
      join(mod.modRequest.platformProjectRoot, MANIFEST),
      template(config, 'ios/PrivacyInfo.xcprivacy'),
    );
    const [id, target] = Object.entries(project.pbxNativeTargetSection()).find(([, { name }]) =>
      name?.includes(TARGET),
    );
    if (!target.buildPhases.some(({ comment }) => comment === 'Resources')) {
      project.addBuildPhase([MANIFEST], 'PBXResourcesBuildPhase', 'Resources', id);
    }
    return mod;
  });
};
