export async function centreOf(locator) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touches, through the browser's own input pipeline. Points are one a finger. */
export async function touchScreen(page) {
  const session = await page.context().newCDPSession(page);
  let fingers = [];
  const send = (type, points) => {
    fingers = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
  return {
    down: (...points) => send('touchStart', points),
    up: () => send('touchEnd', []),
    async moveTo(targets, steps = 12) {
      const starts = fingers;
      for (let step = 1; step <= steps; step++) {
        const between = (from, to) => from + ((to - from) * step) / steps;
        await send(
          'touchMove',
          [targets].flat().map(({ x, y }, finger) => ({
            x: between(starts[finger].x, x),
            y: between(starts[finger].y, y),
          })),
        );
      }
    },
  };
}

export async function drag(page, from, to, { holdMs = 0 } = {}) {
  const touch = await touchScreen(page);
  await touch.down(from);
  await page.waitForTimeout(holdMs);
  await touch.moveTo(to);
  await page.waitForTimeout(100);
  await touch.up();
}

export async function pinch(page, { x, y }, fromGap, toGap) {
  const pair = (gap) => [-1, 1].map((side) => ({ x: x + (side * gap) / 2, y }));
  const touch = await touchScreen(page);
  await touch.down(...pair(fromGap));
  await touch.moveTo(pair(toGap));
  await touch.up();
}
