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
const pictures = (condition = '') =>
  ['media', 'originals']
    .map((folder) => `<include domain="file" path="${folder}"${condition}/>`)
    .join('');

const RULE_FILES = {
  // Android 8 and older can't tell a transfer from the cloud, and reject a rule with a condition.
  'xml/backup_rules.xml': `<full-backup-content>${PLAN}</full-backup-content>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
  ${PLAN}${pictures(' requireFlags="deviceToDeviceTransfer"')}
</full-backup-content>`,
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${PLAN}</cloud-backup>
  <device-transfer>${PLAN}${pictures()}</device-transfer>
</data-extraction-rules>`,
};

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
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        mkdirSync(path.dirname(file), { recursive: true });
        writeFileSync(file, xml);
      }
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withLargerDatabase, withRuleFiles, withRulesInManifest]);
