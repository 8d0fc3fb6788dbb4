import { create } from 'zustand';

import type { Media } from '@/lib/canvas/composition';
import { sha256Of } from '@/lib/device/crypto';
import { files } from '@/lib/device/files';
import type { Bytes } from '@/lib/device/fileStore';

export const fileNameOf = ({ sha256, format }: Pick<Media, 'sha256' | 'format'>) =>
  `${sha256}.${format}`;

// Changed in place: a copy for each file would slow a large restore more and more.
const arrivals = new Map<string, number>();
/** How often each hash has been stored since launch, so that a placeholder notices its file. */
export const useMediaArrivals = create(() => ({
  countOf: (sha256: string) => arrivals.get(sha256) ?? 0,
}));

let storesBegun = 0;
export const countStoresBegun = () => storesBegun;

/** Stores an encoded picture under its hash. Do this before committing the post that shows it. */
export async function saveMedia(bytes: Bytes, picture: Omit<Media, 'sha256'>): Promise<Media> {
  storesBegun++;
  const { format, width, height } = picture;
  const media = { sha256: await sha256Of(bytes), format, width, height };
  if (!(await hasMedia(media))) await files.write('media', fileNameOf(media), bytes);
  arrivals.set(media.sha256, (arrivals.get(media.sha256) ?? 0) + 1);
  useMediaArrivals.setState({});
  return media;
}

export const hasMedia = (media: Media) => files.has('media', fileNameOf(media));

/** Both give null when the file is missing. */
export const readMedia = (media: Media) => files.read('media', fileNameOf(media));
export const mediaUri = (media: Media) => files.uri('media', fileNameOf(media));
