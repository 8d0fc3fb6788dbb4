import { delay } from 'es-toolkit';

import { cloud } from '@/lib/device/cloud';
import type { CloudFolder } from '@/lib/device/cloudTypes';
import { newId, sha256Of } from '@/lib/device/crypto';
import { files } from '@/lib/device/files';
import type { Bytes } from '@/lib/device/fileStore';
import { rehearseCrashes } from '@/lib/device/rehearseCrashes';

const UPLOAD_WAIT_S = 90;

/** About 1 MB, which Drive takes in more than one piece. */
async function uniqueFile() {
  const bytes = new TextEncoder().encode(newId().repeat(30_000));
  const hash = await sha256Of(bytes);
  const isSame = async (copy: Bytes | null) => copy !== null && (await sha256Of(copy)) === hash;
  return { name: `${hash}.check`, bytes, isSame };
}

export async function checkWrites() {
  const { name, bytes, isSame } = await uniqueFile();
  try {
    await files.write('media', name, bytes.slice(0, 1));
    await files.write('media', name, bytes);
    if (!(await isSame(await files.read('media', name))))
      throw new Error('A file was not replaced whole.');
  } finally {
    await files.remove('media', [name]);
  }
  const stops = await rehearseCrashes();
  return `A file is replaced whole, and records stay whole when stopped at each of ${stops} points.`;
}

/** iCloud would otherwise pass by reading back the phone's own copy. */
async function awaitUpload(folder: CloudFolder, signal: AbortSignal) {
  for (let waited = 0; await folder.countUnsent?.(); waited++) {
    if (waited === UPLOAD_WAIT_S)
      throw new Error(`Files were still waiting to go after ${waited} s.`);
    await delay(1000, { signal });
  }
}

export async function checkCloud(signal: AbortSignal) {
  const folder = await cloud?.open();
  if (!cloud || !folder) throw new Error('Sign in to the cloud, then check again.');
  const { name, bytes, isSame } = await uniqueFile();
  try {
    await folder.write('media', name, bytes);
    await awaitUpload(folder, signal);
    if (!(await folder.list('media')).includes(name)) throw new Error('The file was not listed.');
    if (!(await isSame(await folder.read('media', name))))
      throw new Error('The file didn’t come back as it went.');
  } finally {
    await folder.remove('media', name);
  }
  return `${cloud.name} took 1 MB, listed it and gave it back.`;
}
