import type { SharedPost } from '@/protocol/desktop';

import { byId, element, setChildren } from './dom';
import { loadPictures, withPicture } from './pictures';
import { describe, openPost, setViewerPosts } from './viewer';

function tileFor(post: SharedPost) {
  const tile = element('button', {
    className: `tile ${post.status}`,
    onclick: () => openPost(post.id),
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
  setViewerPosts(posts);
  loadPictures();
}
