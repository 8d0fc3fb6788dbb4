/**
 * For a browser. Once a touch on the element moves, keeps its further moves from React and its
 * responder system, which walk the whole tree for each. Returns the way to stop.
 */
export function keepMovesFromReact(element: HTMLElement, types: ('touchmove' | 'pointermove')[]) {
  const stop = (event: Event) => event.stopPropagation();
  const options = { capture: true, passive: true };
  const begin = () => types.forEach((type) => window.addEventListener(type, stop, options));
  const end = () => types.forEach((type) => window.removeEventListener(type, stop, options));

  const listening = new AbortController();
  const { signal } = listening;
  element.addEventListener('touchmove', begin, { signal, passive: true });
  for (const type of ['touchend', 'touchcancel']) {
    window.addEventListener(type, end, { signal, capture: true });
  }
  return () => {
    listening.abort();
    end();
  };
}
