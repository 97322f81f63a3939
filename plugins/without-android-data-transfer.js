const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

/**
 * From Android 12, allowBackup=false no longer stops device-to-device transfer; these rules do.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutAndroidDataTransfer(config) {
  const withReference = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return manifestConfig;
  });

  async function copyRules(projectConfig) {
    const directory = path.join(
      projectConfig.modRequest.platformProjectRoot,
      'app/src/main/res/xml',
    );
    await cp(path.join(__dirname, `${RULES_NAME}.xml`), path.join(directory, `${RULES_NAME}.xml`));
    return projectConfig;
  }
  return withDangerousMod(withReference, ['android', copyRules]);
};
