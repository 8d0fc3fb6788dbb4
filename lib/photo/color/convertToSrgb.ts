import { type ColorSpace, HDR_PEAK, type Triple } from './colorSpace';

/** Plain data, so that it can cross to a worklet. */
export interface Conversion extends Omit<ColorSpace, 'curves'> {
  /** For each channel, the linear light of each stored level. */
  lights: Triple<Float32Array>;
  /** The sRGB level of each even step of light from 0 to 1. */
  levels: Uint8Array;
}

/**
 * Converts RGBA pixels in place. Alpha is left alone, and must not be premultiplied. Samples of
 * more than 8 bits are read from `deepSamples`, which is laid out the same way.
 */
export function convertToSrgb(
  rgba: Uint8Array | Uint8ClampedArray,
  conversion: Conversion,
  deepSamples?: Uint16Array,
) {
  'worklet';
  const { lights, levels, primaries, hdr } = conversion;
  const [reds, greens, blues] = lights;
  const [[rr, rg, rb], [gr, gg, gb], [br, bg, bb]] = primaries;
  const samples = deepSamples ?? rgba;
  const top = levels.length - 1;

  /** Paper white lands at half of full light, and highlights roll off into the other half. */
  function hdrGain(red: number, green: number, blue: number) {
    const luminance = 0.2627 * red + 0.678 * green + 0.0593 * blue;
    const toScreen = hdr === 'hlg' ? (luminance / HDR_PEAK) ** 0.2 : 1;
    const over = Math.max(Math.max(red, green, blue) * toScreen - 1, 0);
    const rolledOff = over / (1 + over - over / (HDR_PEAK - 1));
    return (toScreen * (1 + rolledOff)) / (2 * (1 + over));
  }

  for (let at = 0, end = rgba.length; at < end; at += 4) {
    const red = reds[samples[at] ?? 0] ?? 0;
    const green = greens[samples[at + 1] ?? 0] ?? 0;
    const blue = blues[samples[at + 2] ?? 0] ?? 0;
    const scale = hdr ? top * hdrGain(red, green, blue) : top;
    const r = ((rr * red + gr * green + br * blue) * scale + 0.5) | 0;
    const g = ((rg * red + gg * green + bg * blue) * scale + 0.5) | 0;
    const b = ((rb * red + gb * green + bb * blue) * scale + 0.5) | 0;
    rgba[at] = levels[r < 0 ? 0 : r > top ? top : r] ?? 0;
    rgba[at + 1] = levels[g < 0 ? 0 : g > top ? top : g] ?? 0;
    rgba[at + 2] = levels[b < 0 ? 0 : b > top ? top : b] ?? 0;
  }
}
