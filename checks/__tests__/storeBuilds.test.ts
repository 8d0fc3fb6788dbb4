// Reads the phone bundles that `npm test` exports into dist/phone before it runs jest.
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const SANDBOX_MARK = 'sandbox-store:history';
const SIGN_IN = '@react-native-google-signin/google-signin';

function bundleOf(platform) {
  const { fileMetadata } = JSON.parse(readFileSync('dist/phone/metadata.json', 'utf8'));
  return readFileSync(`dist/phone/${fileMetadata[platform].bundle}`, 'utf8');
}

const linkedOn = (platform, command) =>
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );

test.each(['ios', 'android'])(
  'the %s bundle has the real store and not the sandbox',
  (platform) => {
    expect(readFileSync('lib/device/fakeBilling.ts', 'utf8')).toContain(SANDBOX_MARK);
    const bundle = bundleOf(platform);
    expect([SANDBOX_MARK, 'purchase-updated'].map((text) => bundle.includes(text))).toEqual([
      false,
      true,
    ]);
  },
);

const HERMES_BUILD = { darwin: 'osx-bin', linux: process.arch === 'x64' && 'linux64-bin' }[
  process.platform
];

// The bundles are exported as text, since Hermes has no compiler for Linux on Arm.
(HERMES_BUILD ? test : test.skip).each(['ios', 'android'])('Hermes compiles for %s', (platform) => {
  const compiler = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD}/hermesc`;
  // Never /dev/null: the compiler replaces its output by a rename, and root may do that to a device.
  const flags = ['-w', '-O0', '-emit-binary', '-out', `dist/phone/${platform}.hbc`, '-'];
  const { status, stderr } = spawnSync(compiler, flags, { input: bundleOf(platform) });
  expect([status, String(stderr)]).toEqual([0, '']);
});

test.each([
  ['ios', false],
  ['android', true],
])('Google sign-in is in the %s app: %s', (platform, isIncluded) => {
  const linked = linkedOn(platform, 'react-native-config') + linkedOn(platform, 'resolve');
  expect(linked.includes(SIGN_IN)).toBe(isIncluded);
  expect(bundleOf(platform).includes('RNGoogleSignin')).toBe(isIncluded);
});

test('the iPhone app links the iCloud module, which defines all that the app calls', () => {
  expect(linkedOn('apple', 'resolve')).toMatch(/"podName":"ICloudIndex".*ICloudIndexModule/);
  const swift = readFileSync('modules/icloud-index/ios/ICloudIndexModule.swift', 'utf8');
  const caller = readFileSync('lib/device/iCloudIndex.ts', 'utf8');
  const defined = swift.match(/(?<=\b(Name|Events|AsyncFunction)\(")\w+/g);
  const called = caller.match(/(?<=>\('|\.addListener\('|=> index\.)\w+/g);
  expect(called.sort()).toEqual(defined.sort());
});

test.each([
  ['features/deviceCheck/DeviceCheckSection.tsx', 'Check this device'],
  ['features/deviceCheck/checkDevice.ts', 'Checking this device'],
  ['features/deviceCheck/pictureChecks.ts', 'All eight import upright'],
  ['lib/device/rehearseCrashes.ts', 'local:rehearsal:'],
])('neither release bundle has %s', (file, mark) => {
  expect(readFileSync(file, 'utf8')).toContain(mark);
  expect(['ios', 'android'].filter((platform) => bundleOf(platform).includes(mark))).toEqual([]);
});
