import { readFileSync } from 'node:fs';

import { gatherLicences, LICENCES_FILE } from '../licences';
import { packageViolations, readLockFile } from '../packages';

test('every direct dependency is listed with its job, and the lock file holds no tracker', () => {
  expect(packageViolations(readLockFile())).toEqual([]);
});

test.each(['dependencies', 'devDependencies'])('a new entry in %s fails until listed', (kind) => {
  const lock = readLockFile();
  lock.packages[''][kind]['left-pad'] = '1';
  expect(packageViolations(lock)).toEqual([expect.stringMatching(/^Unlisted.*left-pad$/)]);
});

test.each([
  '@amplitude/analytics-react-native',
  '@react-native-firebase/app',
  '@sentry/react-native',
  'expo-tracking-transparency',
  'expo-updates',
  'react-native-appsflyer',
  'react-native-fbsdk-next',
  'react-native-google-mobile-ads',
])('%s fails, however deep it sits and under any name', (name) => {
  for (const added of [
    { [`node_modules/expo/node_modules/${name}`]: {} },
    { 'node_modules/harmless': { name } },
  ]) {
    const packages = { ...readLockFile().packages, ...added };
    expect(packageViolations({ packages })).toEqual([`Tracker in the lock file: ${name}`]);
  }
});

test('the licences in the app are current (if not: npm run licences)', () => {
  expect(JSON.parse(readFileSync(LICENCES_FILE, 'utf8'))).toEqual(gatherLicences());
});

// Before 4.5.3 a stall loses a finished animation's values, and tiles snap back. Expo asks for 4.5.1.
test('Reanimated is 4.5.3 or later, and `expo install --fix` leaves it so', () => {
  const { version } = readLockFile().packages['node_modules/react-native-reanimated'];
  expect(version.localeCompare('4.5.3', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  const { expo } = JSON.parse(readFileSync('package.json', 'utf8'));
  expect(expo.install.exclude).toContain('react-native-reanimated');
});
