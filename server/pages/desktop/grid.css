.profile {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
  padding: 6px 0 22px;
  overflow-wrap: anywhere;
}
#grid {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 2px;
}

.tile {
  position: relative;
  aspect-ratio: 3 / 4;
  padding: 8px;
  background: var(--stone);
  content-visibility: auto;
}
.tile:focus-visible {
  z-index: 1;
}
.tile img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.tile:hover img {
  filter: brightness(0.92);
}
.tile.planned::after,
.slide-count {
  position: absolute;
  top: 10px;
  border-radius: 12px;
}
.tile.planned::after {
  content: '';
  left: 10px;
  width: 12px;
  height: 12px;
  border: 2px solid var(--onCharcoal);
  background: var(--coral);
}
.slide-count {
  right: 10px;
  padding: 1px 8px;
  background: var(--charcoal);
  color: var(--onCharcoal);
  font-size: 0.75rem;
  font-weight: 600;
}
.picture:not(:has(img))::before {
  content: 'Loading…';
  color: var(--text);
  font-size: 0.8125rem;
}
.picture.missing:not(:has(img))::before {
  content: 'On its way from your phone';
}

#viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  border: 0;
  padding: 0;
  color-scheme: dark;
  background: var(--page);
}
#viewer[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
}
#viewer form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 20px;
}
.steps {
  display: grid;
  grid-template-columns: 110px minmax(0, 220px) 110px;
  place-content: center;
  align-items: center;
  gap: 8px;
  padding: 12px 12px 20px;
  text-align: center;
}
/* Slides touch, so that a panorama shows whole. */
#slides {
  --height: calc(100dvh - 220px);
  --width: max(280px, (100vw - 40px) / min(var(--count), 3));
  display: flex;
  align-items: center;
  justify-content: safe center;
  padding: 0 20px;
  outline-offset: -2px;
  overflow-x: auto;
}
#slides .picture {
  flex: none;
  display: grid;
  place-items: center;
  counter-increment: slide;
}
#slides .picture::after {
  content: counter(slide) / '';
  padding-top: 10px;
  color: var(--secondary);
  font-size: 0.8125rem;
}
#slides [aria-current='true']::after {
  color: var(--ink);
  font-weight: 600;
  text-decoration: underline 2px;
  text-underline-offset: 4px;
}
#slides .picture:only-child::after {
  content: none;
}
#slides .picture:not(:has(img)) {
  width: min(var(--width), var(--height) * 0.8);
  aspect-ratio: 4 / 5;
}
#slides img {
  max-height: var(--height);
  max-width: var(--width);
}
