import { clamp } from 'es-toolkit';

/** Export pixels: about 6 points on a phone. */
const REACH = 20;

interface Axis {
  /** Of the picture. */
  length: number;
  /** Of the text. */
  extent: number;
  margin: number;
  /** A further line that the text's centre snaps to. */
  middle?: number;
}

/** Where text dragged to `centre` comes to rest along one axis, and the line that holds it. */
export function snap(centre: number, { length, extent, margin, middle }: Axis) {
  const half = Math.min(extent, length) / 2;
  const stops = [
    { centre: length / 2, line: length / 2 },
    ...(middle === undefined ? [] : [{ centre: middle, line: middle }]),
    { centre: margin + half, line: margin },
    { centre: length - margin - half, line: length - margin },
  ];
  const away = (stop: { centre: number }) => Math.abs(stop.centre - centre);
  const [nearest] = stops.filter((stop) => away(stop) <= REACH).sort((a, b) => away(a) - away(b));
  return { centre: clamp(nearest?.centre ?? centre, half, length - half), line: nearest?.line };
}
