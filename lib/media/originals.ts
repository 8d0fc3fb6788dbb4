import type { Original } from '@/lib/canvas/composition';
import { sha256Of } from '@/lib/device/crypto';
import { files } from '@/lib/device/files';
import type { Bytes } from '@/lib/device/fileStore';
import { withoutPrivateData } from '@/protocol/photoFile';

/**
 * Keeps a picked file without its location or camera data. It is named by the hash of the file as
 * picked, so that picking it again is recognised: the stored bytes don't hash to their name.
 */
export async function saveOriginal(bytes: Bytes, size: Omit<Original, 'sha256'>, asPicked = bytes) {
  const original: Original = { sha256: await sha256Of(asPicked), ...size };
  if (!(await originalUri(original))) {
    await files.write('originals', original.sha256, withoutPrivateData(bytes));
  }
  return original;
}

/** Both give null when the file is missing, as it is on every phone but the one that picked it. */
export const readOriginal = ({ sha256 }: Original) => files.read('originals', sha256);
export const originalUri = ({ sha256 }: Original) => files.uri('originals', sha256);
