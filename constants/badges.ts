// The badges as rounded bars, so that the screen and the saved preview draw the same ones.

export type Badge = 'pin' | 'reel' | 'carousel';

/** In points. */
export const BADGE = { size: 16, margin: 7 };
/** Keeps a white badge in sight on a white photo. */
export const BADGE_HALO = { blur: 3, opacity: 0.24 };

const LIGHT = '#ffffff';
const DARK = '#666666';

/** A bar by its middle, turned clockwise about it. */
const bar = (
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  degrees = 0,
  color = LIGHT,
) => ({
  rect: { x: x - width / 2, y: y - height / 2, width, height },
  radius,
  degrees,
  color,
});

export const BADGE_SHAPES: Record<Badge, ReturnType<typeof bar>[]> = {
  carousel: [bar(6.5, 6.5, 12, 12, 3), bar(15, 10, 1.8, 11, 1), bar(10, 15, 11, 1.8, 1)],
  pin: [bar(10.3, 5.7, 6, 9, 1.5, 45), bar(7.3, 8.7, 11, 3, 1.5, 45), bar(4, 12, 1.6, 8, 0.8, 45)],
  reel: [
    bar(8, 8, 15, 15, 4.5),
    bar(6.4, 8, 2.4, 7, 1.2, 0, DARK),
    bar(8.4, 6.85, 2.4, 7, 1.2, -60, DARK),
    bar(8.4, 9.15, 2.4, 7, 1.2, 60, DARK),
  ],
};
