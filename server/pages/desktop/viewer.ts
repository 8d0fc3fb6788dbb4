// One post's slides side by side. Next and Previous go slide by slide, and on into the next post.
import type { SharedPost } from '@/protocol/desktop';

import { byId, countOf, element } from './dom';
import { loadPictures, withPicture } from './pictures';

const viewer = byId<HTMLDialogElement>('viewer');
const strip = byId('slides');
const KEY_STEPS: Partial<Record<string, 1 | -1>> = { ArrowLeft: -1, ArrowRight: 1 };

interface Place {
  post: SharedPost;
  slide: number;
}

let posts: SharedPost[] = [];
let place: Place | undefined;

export const describe = ({ status, slides }: SharedPost) =>
  `${status === 'planned' ? 'Planned' : 'Posted'} · ${countOf(slides.length, 'slide')}`;

function beside({ post, slide }: Place, step: 1 | -1): Place | undefined {
  if (post.slides[slide + step]) return { post, slide: slide + step };
  const next = posts[posts.indexOf(post) + step];
  return next && { post: next, slide: step === 1 ? 0 : next.slides.length - 1 };
}

function show(next: Place) {
  const { post, slide } = next;
  if (place?.post.slides.join() !== post.slides.join()) {
    strip.style.setProperty('--count', String(post.slides.length));
    strip.replaceChildren(
      ...post.slides.map((hash, index) =>
        withPicture(element('div', {}), hash, `Slide ${index + 1}`),
      ),
    );
  }
  place = next;
  byId('viewer-title').textContent = describe(post);
  byId('viewer-place').textContent =
    `Post ${posts.indexOf(post) + 1} of ${posts.length}` +
    (post.slides.length > 1 ? ` · slide ${slide + 1} of ${post.slides.length}` : '');
  // Not `disabled`, which would drop the focus, and the arrow keys with it.
  byId('previous').ariaDisabled = String(!beside(next, -1));
  byId('next').ariaDisabled = String(!beside(next, 1));
  [...strip.children].forEach((frame, index) => (frame.ariaCurrent = String(index === slide)));
  loadPictures();
}

const centre = () =>
  strip.children[place?.slide ?? 0]?.scrollIntoView({ inline: 'center', block: 'nearest' });

function go(next: Place | undefined) {
  if (!next) return;
  show(next);
  centre();
}

export function openPost(id: string) {
  const post = posts.find((each) => each.id === id);
  if (!post) return;
  viewer.showModal();
  go({ post, slide: 0 });
}

/** The open post follows the phone too, so a slide that is no longer shared leaves the screen. */
export function setViewerPosts(latest: SharedPost[]) {
  posts = latest;
  const post = posts.find(({ id }) => id === place?.post.id);
  if (post && place) return show({ post, slide: Math.min(place.slide, post.slides.length - 1) });
  place = undefined;
  viewer.close();
  strip.replaceChildren();
}

const move = (step: 1 | -1) => go(place && beside(place, step));

byId('previous').onclick = () => move(-1);
byId('next').onclick = () => move(1);
viewer.onkeydown = (event) => {
  const step = KEY_STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  move(step);
};
