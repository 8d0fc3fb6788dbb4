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
  const touch = {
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
    /** The first move goes out with the touch, so a slow machine can't make a hold of it. */
    slide: (from, to, steps) =>
      Promise.all([touch.down(...[from].flat()), touch.moveTo(to, steps)]),
  };
  return touch;
}

/** By the page's own timers, so that the app's shorter ones have fired however busy it is. */
const rest = (page, ms) => page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), ms);

export async function drag(page, from, to, { holdMs } = {}) {
  const touch = await touchScreen(page);
  if (holdMs) {
    await touch.down(from);
    await rest(page, holdMs);
    await touch.moveTo(to);
  } else await touch.slide(from, to);
  await rest(page, 100);
  await touch.up();
}

export async function pinch(page, { x, y }, fromGap, toGap) {
  const pair = (gap) => [-1, 1].map((side) => ({ x: x + (side * gap) / 2, y }));
  const touch = await touchScreen(page);
  await touch.slide(pair(fromGap), pair(toGap));
  await touch.up();
}

/**
 * Two taps or clicks on a control's spot, whatever is there by the second. They carry their own
 * times, 150 ms apart, so a slow machine can't pull them apart.
 */
export async function doubleTap(control, pointer = 'touch') {
  await control.click({ trial: true });
  const { x, y } = await centreOf(control);
  const page = control.page();
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000 - 0.15;
  const send = (isDown, point, timestamp) =>
    pointer === 'touch'
      ? session.send('Input.dispatchTouchEvent', {
          type: isDown ? 'touchStart' : 'touchEnd',
          touchPoints: isDown ? [point] : [],
          timestamp,
        })
      : session.send('Input.dispatchMouseEvent', {
          type: isDown ? 'mousePressed' : 'mouseReleased',
          button: 'left',
          clickCount: 1,
          ...point,
          timestamp,
        });
  for (const turn of [0, 1]) {
    const point = { x: x + 3 * turn, y: y + 2 * turn };
    for (const isDown of [true, false]) await send(isDown, point, start + 0.15 * turn);
  }
  await page.getByTestId('tap-shield').waitFor({ state: 'detached' });
}
