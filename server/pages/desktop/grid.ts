import type { SharedPost } from '@/protocol/desktop';

import { byId, countOf, element, setChildren } from './dom';
import { loadPictures, withPicture } from './pictures';

const viewer = byId<HTMLDialogElement>('viewer');

const describe = ({ status, slides }: SharedPost) =>
  `${status === 'planned' ? 'Planned' : 'Posted'} · ${countOf(slides.length, 'slide')}`;

function openPost(post: SharedPost) {
  const strip = byId('slides');
  byId('viewer-title').textContent = describe(post);
  strip.style.setProperty('--count', String(post.slides.length));
  strip.replaceChildren(
    ...post.slides.map((slide, index) =>
      withPicture(element('div', {}), slide, `Slide ${index + 1}`),
    ),
  );
  viewer.dataset.post = post.id;
  viewer.showModal();
  strip.scrollLeft = 0;
  loadPictures();
}

function tileFor(post: SharedPost) {
  const tile = element('button', {
    className: `tile ${post.status}`,
    onclick: () => openPost(post),
  });
  tile.dataset.post = post.id;
  if (post.slides.length > 1) {
    tile.append(element('span', { className: 'slide-count' }, String(post.slides.length)));
  }
  return withPicture(tile, post.slides[0] ?? '');
}

/** A post that hasn't changed keeps its tile, and so its picture. */
let tiles = new Map<string, HTMLElement>();

export function showGrid(posts: SharedPost[]) {
  tiles = new Map(
    posts.map((post, index) => {
      const key = JSON.stringify(post);
      const tile = tiles.get(key) ?? tileFor(post);
      tile.ariaLabel = `Post ${index + 1}: ${describe(post)}`;
      return [key, tile];
    }),
  );
  setChildren(byId('grid'), [...tiles.values()]);
  if (!posts.some(({ id }) => id === viewer.dataset.post)) {
    viewer.close();
    byId('slides').replaceChildren();
  }
  loadPictures();
}
