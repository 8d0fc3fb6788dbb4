import { type Background, type Composition, type Frame, WHITE } from './composition';

interface FramePreset {
  name: string;
  frame?: Frame;
  background: Background;
}

/** The whole photo, on white: nothing is cropped until the person asks. */
export const PLAIN_FRAME: Frame = { paddingPx: 72, footPx: 0, radiusPx: 0, fit: 'fit' };

const preset = (name: string, frame: Partial<Frame>, color: string, isBlurred?: boolean) => ({
  name,
  frame: { ...PLAIN_FRAME, ...frame },
  background: { color, isBlurred },
});

export const FRAME_PRESETS: FramePreset[] = [
  { name: 'None', background: { color: WHITE } },
  // Wider than the 34 px that the profile's tile cuts from each side, so it shows there too.
  preset('Thin white', { paddingPx: 48, fit: 'fill' }, WHITE),
  preset('Gallery mat', { paddingPx: 130, footPx: 30 }, '#f4efe6'),
  preset('Instant print', { footPx: 220, fit: 'fill' }, '#fbfaf7'),
  preset('Dark', { paddingPx: 80, radiusPx: 12 }, '#141414'),
  preset('Blur', { paddingPx: 90, radiusPx: 24 }, WHITE, true),
];

export const withFramePreset = (
  composition: Composition,
  { frame, background }: FramePreset,
): Composition => ({
  ...composition,
  frame,
  background: { ...background, photo: composition.background.photo },
});
