import type { Media } from '@/lib/canvas/composition';

import { paletteOfSample, type Tone, toneOfSample } from './sampleColors';
import { readSample } from './thumbnails';

// A picture that can't be read has no colours, just like one that is missing.
const sampleOf = (media: Media) => readSample(media).catch(() => null);

const tones = new Map<string, Tone>();

/** The main colour and the lightness of what the tile shows, or null while the file is missing. */
export async function toneOf(media: Media): Promise<Tone | null> {
  const known = tones.get(media.sha256);
  if (known) return known;
  const sample = await sampleOf(media);
  const tone = sample && toneOfSample(sample);
  if (tone) tones.set(media.sha256, tone);
  return tone;
}

/** Up to five distinct `#rrggbb` colours, the most prominent first. */
export async function paletteOf(media: Media): Promise<string[]> {
  const sample = await sampleOf(media);
  return sample ? paletteOfSample(sample) : [];
}
