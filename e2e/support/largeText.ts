// A browser has no large-text setting that the app can read, so this plays a phone's.

function enlargeAsShown(scale) {
  /** React Native's cap is a prop, which never reaches the page. */
  function capOf(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? scale;
  }
  const done = new WeakSet();
  new MutationObserver(() => {
    const fresh = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')]
      .filter((node) => !done.has(node) && done.add(node))
      .map((node) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(node);
        return { node, fontFamily, fontSize, lineHeight };
      })
      // Icons are text too, and keep their size.
      .filter(({ fontFamily }) => fontFamily.includes('Pretendard'));
    for (const { node, fontSize, lineHeight } of fresh) {
      const factor = Math.min(scale, capOf(node));
      node.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') node.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

export async function enlargeText(page, scale) {
  await page.addInitScript(enlargeAsShown, scale);
  await page.route('**/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('{fontScale:1,', `{fontScale:${scale},`);
    await route.fulfill({ response, body });
  });
}
