import plist from '@expo/plist';
import { type AndroidConfig, XML } from 'expo/config-plugins';

import { ANDROID_PERMISSIONS, COLLECTED_DATA, IOS_ENTITLEMENTS, IOS_PERMISSIONS } from './allowed';
import type { BuildFile } from './nativeProjects';
import { differences } from './packages';
import { isTracker } from './trackers';

interface PrivacyManifest {
  NSPrivacyTracking?: boolean;
  NSPrivacyTrackingDomains?: string[];
  NSPrivacyCollectedDataTypes?: {
    NSPrivacyCollectedDataType: string;
    NSPrivacyCollectedDataTypeTracking: boolean;
  }[];
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
}

const named = (files: BuildFile[], ending: string) =>
  files.filter((file) => file.path.endsWith(ending));

const plistsIn = <Content = Record<string, unknown>>(files: BuildFile[], ending: string) =>
  named(files, ending).map(({ text }) => plist.parse(text) as Content);

const unique = (names: string[]) => [...new Set(names)];

async function permissionsIn(files: BuildFile[]) {
  const manifests = await Promise.all(
    named(files, 'AndroidManifest.xml').map(({ text }) => XML.parseXMLAsync(text)),
  );
  return (manifests as unknown as AndroidConfig.Manifest.AndroidManifest[])
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map(({ $ }) => $ as Record<string, string | undefined>);
}

/** As Gradle merges them: the app's own entry for a permission overrides the libraries'. */
async function androidViolations(app: BuildFile[], libraries: BuildFile[]) {
  const entries = [...(await permissionsIn(libraries)), ...(await permissionsIn(app))];
  const merged = [...new Map(entries.map((entry) => [entry['android:name'], entry])).values()]
    .filter((entry) => entry['tools:node'] !== 'remove')
    .map((entry) =>
      [entry['android:name'], entry['android:maxSdkVersion']].filter(Boolean).join(' up to API '),
    );
  return differences('Android permission', merged, Object.keys(ANDROID_PERMISSIONS));
}

function iosViolations(app: BuildFile[]) {
  const keys = plistsIn(app, 'Info.plist').flatMap(Object.keys);
  return [
    ...differences(
      'iOS permission',
      keys.filter((key) => key.includes('UsageDescription')),
      Object.keys(IOS_PERMISSIONS),
    ),
    ...differences(
      'iOS entitlement',
      plistsIn(app, '.entitlements').flatMap(Object.keys),
      Object.keys(IOS_ENTITLEMENTS),
    ),
    ...keys
      .filter((key) => /SKAdNetwork|AdAttribution|Advertising|^GAD|UbiquitousContainers/.test(key))
      .map((key) => `Forbidden in Info.plist: ${key}`),
    ...plistsIn(app, 'Expo.plist')
      .filter(({ EXUpdatesEnabled }) => EXUpdatesEnabled)
      .map(() => 'An update service is on'),
  ];
}

const tracks = (manifest: PrivacyManifest) =>
  manifest.NSPrivacyTracking ||
  manifest.NSPrivacyTrackingDomains?.length ||
  manifest.NSPrivacyCollectedDataTypes?.some((data) => data.NSPrivacyCollectedDataTypeTracking);

const reasonsIn = ({ NSPrivacyAccessedAPITypes = [] }: PrivacyManifest) =>
  NSPrivacyAccessedAPITypes.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );

function privacyManifestViolations(app: BuildFile[], libraries: BuildFile[]) {
  const [own = {}] = plistsIn<PrivacyManifest>(app, '.xcprivacy');
  const all = [own, ...plistsIn<PrivacyManifest>(libraries, '.xcprivacy')];
  const collected = all
    .flatMap((manifest) => manifest.NSPrivacyCollectedDataTypes ?? [])
    .map((data) => data.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''));
  return [
    ...all.filter(tracks).map(() => 'A privacy manifest declares tracking'),
    ...differences('collected data', unique(collected), Object.keys(COLLECTED_DATA)),
    ...unique(all.flatMap(reasonsIn))
      .filter((reason) => !reasonsIn(own).includes(reason))
      .map((reason) => `Undeclared API reason: ${reason}`),
  ];
}

/** Maven coordinates, plugins, pods and system frameworks are all quoted, one line each. */
const DECLARATION =
  /^.*\b(\w*[iI]mplementation|api|classpath|runtimeOnly|plugin|id|module|dependency|pod|\w*frameworks?)\b.*$/gm;

export const nativeDependenciesIn = (files: BuildFile[]) =>
  unique(
    files
      .filter((file) => /(gradle|kts|toml|podspec|Podfile)$/.test(file.path))
      .flatMap(({ text }) => text.match(DECLARATION) ?? [])
      .flatMap((line) => line.match(/(?<=["'])[\w.:/-]+/g) ?? []),
  );

export const nativeViolations = async (app: BuildFile[], libraries: BuildFile[]) => [
  ...(await androidViolations(app, libraries)),
  ...iosViolations(app),
  ...privacyManifestViolations(app, libraries),
  ...nativeDependenciesIn([...app, ...libraries])
    .filter(isTracker)
    .map((name) => `Native tracker: ${name}`),
];
