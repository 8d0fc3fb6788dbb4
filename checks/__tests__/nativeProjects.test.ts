import {
  appendFileSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { buildFilesIn, copyProject, libraryBuildFiles, prebuild } from '../nativeProjects';
import { nativeDependenciesIn, nativeViolations } from '../nativeRules';

const root = mkdtempSync(path.join(os.tmpdir(), 'feed-planner-native-'));
const generated = (file) => readFileSync(path.join(root, 'real', file), 'utf8');

const CARELESS_EDITS = `
config.android.blockedPermissions = [];
config.android.permissions = ['ACCESS_FINE_LOCATION', 'com.google.android.gms.permission.AD_ID'];
config.ios.infoPlist = {
  NSUserTrackingUsageDescription: 'For better ads',
  NSMicrophoneUsageDescription: 'To listen',
  SKAdNetworkItems: [{ SKAdNetworkIdentifier: 'example.skadnetwork' }],
};
config.ios.entitlements['aps-environment'] = 'production';
config.ios.privacyManifests.NSPrivacyTracking = true;
config.ios.privacyManifests.NSPrivacyCollectedDataTypes.shift();
config.plugins = config.plugins.filter(([name]) => name !== 'expo-image-picker');
config.updates = { enabled: true, url: 'https://updates.example' };
`;

function generate(name, edits = '') {
  const folder = path.join(root, name);
  copyProject(folder);
  appendFileSync(path.join(folder, 'app.config.ts'), edits);
  return prebuild(folder);
}

let app, carelessApp, libraries;

beforeAll(async () => {
  const generating = Promise.all([generate('real'), generate('careless', CARELESS_EDITS)]);
  libraries = libraryBuildFiles();
  [app, carelessApp] = await generating;
}, 180_000);

afterAll(() => rmSync(root, { recursive: true, force: true }));

test('the native projects ask for exactly what is listed, and hold no tracker', async () => {
  expect(await nativeViolations(app, libraries)).toEqual([]);
  expect(nativeDependenciesIn(libraries)).toEqual(
    expect.arrayContaining(['openiap', 'com.google.android.gms:play-services-auth:']),
  );
});

test('a careless configuration fails on every count', async () => {
  expect(await nativeViolations(carelessApp, libraries)).toEqual(
    expect.arrayContaining([
      'Unlisted Android permission: com.google.android.gms.permission.AD_ID',
      'Unlisted Android permission: android.permission.ACCESS_FINE_LOCATION',
      'Unlisted Android permission: android.permission.RECORD_AUDIO',
      // Only the picker's own manifest asks for this one.
      'Unlisted Android permission: android.permission.CAMERA',
      'Unlisted iOS permission: NSUserTrackingUsageDescription',
      'Unlisted iOS permission: NSCameraUsageDescription',
      'Unlisted iOS permission: NSMicrophoneUsageDescription',
      'Unlisted iOS entitlement: aps-environment',
      'Forbidden in Info.plist: SKAdNetworkItems',
      'A privacy manifest declares tracking',
      'Absent collected data: DeviceID',
      'An update service is on',
    ]),
  );
});

test('a library that brings permissions, trackers or collection of its own fails', async () => {
  const library = path.join(root, 'library');
  const files = {
    'android/src/main/AndroidManifest.xml':
      '<manifest><uses-permission android:name="android.permission.READ_CONTACTS"/></manifest>',
    'android/build.gradle':
      'dependencies {\n  implementation("com.google.android.gms:play-services-ads:24.0.0")\n}',
    'Library.podspec': `s.dependency 'FirebaseAnalytics'\ns.weak_frameworks = 'UIKit', 'AdSupport'`,
    'ios/PrivacyInfo.xcprivacy': plist.build({
      NSPrivacyTrackingDomains: ['ads.example'],
      NSPrivacyCollectedDataTypes: [
        { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCoarseLocation' },
      ],
      NSPrivacyAccessedAPITypes: [
        { NSPrivacyAccessedAPIType: 'Keyboards', NSPrivacyAccessedAPITypeReasons: ['54BD.1'] },
      ],
    }),
  };
  for (const [file, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(library, file)), { recursive: true });
    writeFileSync(path.join(library, file), text);
  }
  expect((await nativeViolations(app, [...libraries, ...buildFilesIn(library)])).sort()).toEqual([
    'A privacy manifest declares tracking',
    'Native tracker: AdSupport',
    'Native tracker: FirebaseAnalytics',
    'Native tracker: com.google.android.gms:play-services-ads:24.0.0',
    'Undeclared API reason: Keyboards 54BD.1',
    'Unlisted Android permission: android.permission.READ_CONTACTS',
    'Unlisted collected data: CoarseLocation',
  ]);
});

test('a release drops the development client’s local-network prompt', () => {
  expect(generated('ios/FeedPlanner.xcodeproj/project.pbxproj')).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
});

test('the plan has room and is backed up, and the device token is not', () => {
  expect(generated('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
  expect(plist.parse(generated('ios/FeedPlanner/Info.plist'))).toMatchObject({
    RCTAsyncStorageExcludeFromBackup: false,
  });
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    const [, name] = new RegExp(`${attribute}="@(xml/\\w+)"`).exec(manifest);
    const rules = generated(`android/app/src/main/res/${name}.xml`);
    expect(rules).toContain('<include domain="database"');
    expect(rules).not.toMatch(/sharedpref|root/);
  }
});

test('from Android 9 on, pictures go in a phone-to-phone transfer, and never in the cloud backup', async () => {
  const rulesIn = async (name) =>
    Object.values(await XML.parseXMLAsync(generated(`android/app/src/main/res/${name}.xml`)))[0];
  const taken = ({ include }) => include.map(({ $ }) => Object.values($).join(' '));
  const [plan, ...pictures] = ['database .', 'file media', 'file originals'];

  expect(taken(await rulesIn('xml/backup_rules'))).toEqual([plan]);
  expect(taken(await rulesIn('xml-v28/backup_rules'))).toEqual([
    plan,
    ...pictures.map((rule) => `${rule} deviceToDeviceTransfer`),
  ]);
  const sinceAndroid12 = await rulesIn('xml/data_extraction_rules');
  expect(taken(sinceAndroid12['cloud-backup'][0])).toEqual([plan]);
  expect(taken(sinceAndroid12['device-transfer'][0])).toEqual([plan, ...pictures]);
});

test('the iPhone app starts from a scene, as Xcode 27 requires', () => {
  const { UIApplicationSceneManifest } = plist.parse(generated('ios/FeedPlanner/Info.plist'));
  expect(UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  const appDelegate = generated('ios/FeedPlanner/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toMatch(/UIWindow\(frame|startReactNative/);
});
