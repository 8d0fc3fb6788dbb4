// The first release kept originals as they were picked, location and all.
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { files } from '@/lib/device/files';
import type { Bytes } from '@/lib/device/fileStore';
import { withoutPrivateData } from '@/protocol/photoFile';

import { localRecord } from './localRecord';

const SPARE = '.spare';
const areClean = localRecord('local:originalsClean', z.boolean(), false);

/** A file that can't be taken apart may still slice, so it is kept as it is. */
const cleaned = (bytes: Bytes) => attempt(() => withoutPrivateData(bytes))[1];

/** A phone replaces a file by deleting it first, so a spare copy stands by until that is over. */
async function clean(name: string) {
  const spare = await files.read('originals', name + SPARE);
  const bytes = spare ?? (await files.read('originals', name).then((old) => old && cleaned(old)));
  if (!bytes) return;
  if (!spare) await files.write('originals', name + SPARE, bytes);
  await files.write('originals', name, bytes);
  await files.remove('originals', [name + SPARE]);
}

/** Cleans each under the name that it has. After a crash, calling it again finishes the work. */
export async function cleanOldOriginals(giveWay: () => Promise<unknown>) {
  const stored = areClean.get() ? [] : await files.list('originals');
  for (const name of new Set(stored.map((each) => each.replace(SPARE, '')))) {
    await giveWay();
    await clean(name);
  }
  if (stored.length > 0) await areClean.set(true);
}
