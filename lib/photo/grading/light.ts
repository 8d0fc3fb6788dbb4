// Measuring the light in a few hundred pixels of a photo.
import { range } from 'es-toolkit';

import { type Channel, lightOf, STOPS } from './grade';
import type { Rgb } from './presets';

/** In steps of the sliders. */
export type Light = Record<keyof typeof STOPS, number>;

export const RANK_COUNT = 48;
export const DARKEST = 12;
export const BRIGHTEST = 248;

/** A level that is clipped, or lost in noise, says nothing about the light. */
export const isTelling = (level: number) => level >= DARKEST && level <= BRIGHTEST;

export const perChannel = <Value>(value: (channel: Channel) => Value) =>
  [value(0), value(1), value(2)] as const;

export const perLight = (value: (name: keyof Light) => number): Light => ({
  exposure: value('exposure'),
  warmth: value('warmth'),
  tint: value('tint'),
});

export const dot = (a: Rgb, b: Rgb) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const coloursIn = (rgba: Uint8Array): Rgb[] =>
  range(0, rgba.length, 4).map((at) => perChannel((channel) => rgba[at + channel] ?? 0));

/** How far a level is below white. */
export const stopsOf = (level: number) => Math.log2(lightOf(Math.max(level, 1) / 255));

/** Reads one slider out of three channels' stops, whatever the two others add to them. */
function readerOf(own: Rgb, a: Rgb, b: Rgb) {
  const normal: Rgb = [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
  ];
  return perChannel((channel) => (100 * normal[channel]) / dot(own, normal));
}

const READERS = {
  exposure: readerOf(STOPS.exposure, STOPS.warmth, STOPS.tint),
  warmth: readerOf(STOPS.warmth, STOPS.tint, STOPS.exposure),
  tint: readerOf(STOPS.tint, STOPS.exposure, STOPS.warmth),
};

/** The sliders that give each channel so many stops. */
export const lightFor = (stops: Rgb) => perLight((name) => dot(stops, READERS[name]));

/** The pixels' values along a direction in colour, at even ranks from the lowest. */
export function ranksAlong(pixels: Rgb[], direction: Rgb) {
  const values = new Float32Array(pixels.map((pixel) => dot(pixel, direction))).sort();
  return range(RANK_COUNT).map(
    (rank) => values[Math.floor(((rank + 0.5) / RANK_COUNT) * values.length)] ?? 0,
  );
}
