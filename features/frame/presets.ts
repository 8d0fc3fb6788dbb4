import { withTextReadable } from '@/features/editor/text/textLayers';
import { type FrameComposition, type PlacedPhoto, WHITE } from '@/lib/canvas/composition';
import type { Look } from '@/lib/plan/look';

import { withFit } from './frameEdits';

export interface Preset {
  name: string;
  fit: PlacedPhoto['fit'];
  style: Look['frame'];
}

const plain = { footPx: 0, radiusPx: 0, bgBlur: false };

export const PRESETS: Preset[] = [
  // Wider than the 34 px that the profile's tile cuts from each side, so it shows there too.
  { name: 'Thin white', fit: 'fill', style: { ...plain, paddingPx: 48, bgColor: WHITE } },
  {
    name: 'Gallery mat',
    fit: 'fit',
    style: { ...plain, paddingPx: 130, footPx: 30, bgColor: '#f4efe6' },
  },
  {
    name: 'Instant print',
    fit: 'fill',
    style: { ...plain, paddingPx: 72, footPx: 220, bgColor: '#fbfaf7' },
  },
  {
    name: 'Dark',
    fit: 'fit',
    style: { ...plain, paddingPx: 80, radiusPx: 12, bgColor: '#141414' },
  },
  {
    name: 'Blur',
    fit: 'fit',
    style: { ...plain, paddingPx: 90, radiusPx: 24, bgColor: WHITE, bgBlur: true },
  },
];

export const withPreset = (frame: FrameComposition, { style, fit }: Preset) =>
  withTextReadable(frame, withFit({ ...frame, ...style }, fit));
