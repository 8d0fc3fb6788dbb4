import { delay } from 'es-toolkit';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { ask, describeError } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { notify } from '@/components/Toast';
import { copyText } from '@/lib/device/clipboard';

import { checkBold, checkDisplayP3, checkOrientation, checkSeams } from './pictureChecks';
import { checkCloud, checkWrites } from './storageChecks';

/** Resolves to what it found, and rejects with what is wrong. */
type Check = (signal: AbortSignal) => Promise<string>;

const CHECKS: [string, Check][] = [
  ['Orientation', checkOrientation],
  ['Display P3 to sRGB', checkDisplayP3],
  ['Seams', checkSeams],
  ['Bold', checkBold],
  ['Crash-safe write', checkWrites],
  ['Cloud round trip', checkCloud],
];
const FRAME_MS = 16;

/** Also times the longest stretch for which JavaScript could not have answered a tap. */
async function timed(check: () => Promise<string>) {
  const startedAt = performance.now();
  let tickedAt = startedAt;
  let longestPause = 0;
  function tick() {
    longestPause = Math.max(longestPause, performance.now() - tickedAt);
    tickedAt = performance.now();
  }

  const ticking = setInterval(tick, FRAME_MS);
  const outcome = await check().then(
    (found) => ({ isPassed: true, found }),
    (error: unknown) => ({ isPassed: false, found: describeError(error) }),
  );
  clearInterval(ticking);
  tick();
  const time = `${Math.round(tickedAt - startedAt)} ms, longest pause ${Math.round(longestPause)} ms`;
  return { ...outcome, time };
}

/** Runs the real native paths on pictures of its own, and offers the report to copy. */
export async function checkDevice() {
  const results = await runJob('Checking this device', async ({ signal, onProgress }) => {
    const done = [];
    for (const [name, check] of CHECKS) {
      await delay(FRAME_MS, { signal });
      done.push({ name, ...(await timed(() => check(signal))) });
      onProgress(done.length / CHECKS.length);
    }
    return done;
  });
  if (!results) return;

  const report = [
    `Feed Planner ${Constants.expoConfig?.version}, development build, ${Platform.OS} ${Platform.Version}`,
    ...results.map(
      ({ name, isPassed, time, found }) =>
        `${name}: ${isPassed ? 'passed' : 'FAILED'} in ${time}. ${found}`,
    ),
  ].join('\n\n');
  const wantsCopy = await ask({
    title: `${results.filter(({ isPassed }) => isPassed).length} of ${results.length} checks passed`,
    message: report,
    choices: [
      { label: 'Copy report', value: true },
      { label: 'Close', value: false, kind: 'quiet' },
    ],
  });
  if (!wantsCopy) return;
  await copyText(report);
  notify('Report copied');
}
