import type { Layout } from './layout';

export const single: Layout = {
  label: 'Photo',
  family: 'photo',
  cells: (_, area) => [area],
  fit: ({ frame }) => frame?.fit ?? 'fill',
  followsPhoto: true,
};

/** Shows all of the panorama that it stands beside. */
export const whole: Layout = { ...single, label: 'Whole photo', fit: () => 'fit' };
