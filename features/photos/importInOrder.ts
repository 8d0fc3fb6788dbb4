import { describeError, tell } from '@/components/dialogs';
import { withScreenAwake } from '@/components/keepAwake';
import { countOf } from '@/components/wording';
import { UnreadablePhotoError } from '@/lib/photo/header';
import type { PickedPhoto } from '@/lib/photo/picked';
import { releaseMedia } from '@/lib/storage/cleanUp';

export type Importer<Stored> = (photo: PickedPhoto, signal: AbortSignal) => Promise<Stored>;

const MOST_LISTED = 20;
const LONG_RUN = 10;

function reportFailures(errors: unknown[], missed: number) {
  const reasons = [...new Set(errors.map(describeError))];
  const unlisted = reasons.length - MOST_LISTED;
  const lines = [
    ...reasons.slice(0, MOST_LISTED),
    ...(unlisted > 0 ? [`And ${unlisted} more.`] : []),
  ];
  return tell(`${countOf(missed, 'file')} couldn’t be added`, lines.join('\n\n'));
}

/** In a long run the first photo has the processor to itself, so that something shows at once. */
function startImports<Stored>(
  photos: PickedPhoto[],
  start: (photo: PickedPhoto) => Promise<Stored>,
) {
  if (photos.length < LONG_RUN) return photos.map(start);
  const first = photos.slice(0, 1).map(start);
  const headStart = Promise.allSettled(first);
  return [...first, ...photos.slice(1).map((photo) => headStart.then(() => start(photo)))];
}

/**
 * Imports several photos at once and hands them over in the order picked, with null for a file that
 * can't be read. Those are named at the end. Any other failure, such as a full disk, ends the run.
 */
export async function importInOrder<Stored>(
  photos: PickedPhoto[],
  importOne: Importer<Stored>,
  signal: AbortSignal,
  take: (stored: Stored | null) => void,
) {
  const rest = new AbortController();
  const stop = AbortSignal.any([signal, rest.signal]);
  const imports = startImports(photos, (photo) => importOne(photo, stop));
  const settled = withScreenAwake(() => Promise.allSettled(imports));
  const errors: unknown[] = [];
  let taken = 0;

  function skipUnreadable(error: unknown) {
    if (!(error instanceof UnreadablePhotoError)) throw error;
    errors.push(error);
    return null;
  }

  try {
    for (const imported of imports) {
      const media = await imported.catch(skipUnreadable);
      if (signal.aborted) break;
      take(media);
      if (media) taken++;
    }
  } catch (error) {
    errors.unshift(error);
  }
  rest.abort();
  if (errors.length > 0 && !signal.aborted) void reportFailures(errors, photos.length - taken);

  const stored = (await settled).flatMap((each) =>
    each.status === 'fulfilled' ? [each.value] : [],
  );
  if (stored.length > taken) await releaseMedia(stored.slice(taken));
}
