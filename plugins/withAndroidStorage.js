// Gives the plan room on Android, and says what of it the system's backup takes.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// Only what is included is taken, so the secure store and its device token never are. The cloud
// backup has no room for pictures: past 25 MB Android would skip it whole.
const PLAN = '<include domain="database" path="."/>';
const PICTURES = '<include domain="file" path="media"/>';

const RULES = [
  {
    // Android 11 and older.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${PLAN}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${PLAN}</cloud-backup>
  <device-transfer>${PLAN}${PICTURES}</device-transfer>
</data-extraction-rules>`,
  },
];

// AsyncStorage stops at 6 MB unless told otherwise.
const withLargerDatabase = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return mod;
  });

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const { name, xml } of RULES) writeFileSync(path.join(folder, `${name}.xml`), xml);
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withLargerDatabase, withRuleFiles, withRulesInManifest]);
