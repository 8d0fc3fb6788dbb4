// A slide needs the pairing's token, so the page fetches it, once it nears the screen.
import { fetchSlide } from './api';
import { element } from './dom';

let missing = new Set<string>();

async function load(frame: HTMLElement) {
  const { slide = '', alt } = frame.dataset;
  if (missing.has(slide)) return;
  frame.classList.add('asked');
  try {
    const src = URL.createObjectURL(await fetchSlide(slide));
    const image = element('img', { src, alt, onload: () => URL.revokeObjectURL(src) });
    frame.prepend(image);
  } catch {
    // The next refresh tries again, and says so if the server is away.
    frame.classList.remove('asked');
  }
}

const nearScreen = new IntersectionObserver(
  (entries) => {
    for (const { target, isIntersecting } of entries) {
      if (!isIntersecting || !(target instanceof HTMLElement)) continue;
      nearScreen.unobserve(target);
      void load(target);
    }
  },
  { rootMargin: '800px' },
);

export function withPicture<Frame extends HTMLElement>(frame: Frame, slide: string, alt = '') {
  frame.classList.add('picture');
  Object.assign(frame.dataset, { slide, alt });
  return frame;
}

export function setMissingSlides(slides: string[]) {
  missing = new Set(slides);
}

/** Call after the page changes. */
export function loadPictures() {
  nearScreen.disconnect();
  for (const frame of document.querySelectorAll<HTMLElement>('.picture:not(.asked)')) {
    frame.classList.toggle('missing', missing.has(frame.dataset.slide ?? ''));
    nearScreen.observe(frame);
  }
}
