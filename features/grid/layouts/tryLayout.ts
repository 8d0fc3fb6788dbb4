import { colord, extend } from 'colord';
import labPlugin from 'colord/plugins/lab';

import { GRID_COLUMNS } from '@/constants/instagram';
import { toneOf } from '@/lib/photo/tone';
import { coverOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { type Arrangement, arrange, type Shade, shuffled } from './arrangements';

extend([labPlugin]);

export type LayoutName = Arrangement | 'shuffle';

/** A missing picture suits every place equally. */
const NO_TONE = { color: '#777777', lightness: 0.5 };

async function shadesOf(posts: readonly Post[]): Promise<Shade[]> {
  const tones = await Promise.all(posts.map((post) => toneOf(coverOf(post))));
  return tones.map((tone) => {
    const { color, lightness } = tone ?? NO_TONE;
    return { ...colord(color).toLab(), lightness: lightness * 100 };
  });
}

/** The planned posts' ids in the order of a layout. Nothing is changed. */
export async function layOut(layout: LayoutName, grid: readonly Post[]) {
  const planned = grid.filter((post) => post.status === 'planned');
  const ids = planned.map(({ id }) => id);
  if (layout === 'shuffle') return shuffled(ids);
  const beneath = grid.slice(planned.length, planned.length + GRID_COLUMNS);
  const shades = await Promise.all([shadesOf(planned), shadesOf(beneath)]);
  return arrange(layout, ...shades).map((index) => ids[index] as string);
}
