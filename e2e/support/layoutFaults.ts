/** Lists the controls smaller than a thumb, whatever is cut off, and the words that break. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const CONTROLS =
      'button, input:not([type="file"]), textarea, [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"], [role="slider"]';
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (node) =>
          node.checkVisibility({ opacityProperty: true }) && !node.closest('[aria-hidden="true"]'),
      );
    const nameOf = (node) => node.ariaLabel ?? node.textContent;

    function isCutOff(node) {
      const range = document.createRange();
      range.selectNodeContents(node);
      const own = (node.matches('input, textarea') ? node : range).getBoundingClientRect();
      const scrolls = { x: false, y: false };
      for (let parent = node; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const box = parent.getBoundingClientRect();
        const spills = {
          x: own.left < box.left - 2 || own.right > box.right + 2,
          y: own.top < box.top - 3 || own.bottom > box.bottom + 3,
        };
        for (const [axis, overflow] of Object.entries({ x: overflowX, y: overflowY })) {
          scrolls[axis] ||= /auto|scroll/.test(overflow);
          const clips = parent.matches(CONTROLS) || overflow !== 'visible';
          if (!scrolls[axis] && spills[axis] && clips) return true;
        }
      }
      return false;
    }

    const brokenWords = (node) =>
      [...node.childNodes]
        .filter((child) => child instanceof Text)
        .flatMap((child) =>
          // Not addresses, ids and long names, which may be wider than any screen.
          [...child.data.matchAll(/(?<=^|\s)\p{L}{2,10}(?=[\s.,]|$)/gu)].filter((word) => {
            const range = document.createRange();
            range.setStart(child, word.index);
            range.setEnd(child, word.index + word[0].length);
            return range.getClientRects().length > 1;
          }),
        );

    // Text that ends in an ellipsis by design is the person's own, shown whole elsewhere.
    const texts = shown(':is(div, h1)[dir="auto"]').filter(
      (node) => node.textContent && getComputedStyle(node).textOverflow !== 'ellipsis',
    );
    return [
      ...shown(CONTROLS)
        .filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44)
        .map((node) => `too small: ${nameOf(node)}`),
      ...[...texts, ...shown('input, textarea')]
        .filter(isCutOff)
        .map((node) => `cut off: ${nameOf(node)}`),
      ...texts.flatMap(brokenWords).map(([word]) => `broken: ${word}`),
    ];
  });
