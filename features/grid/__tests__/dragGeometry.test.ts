import fc from 'fast-check';

import { edgeScroll, hoveredSlot } from '../drag/dragGeometry';
import { cornerOf, slotAfterMove, slotAt, slotSizeFor } from '../tiles/slots';

const frame = {
  size: { width: 100, height: 150 },
  span: { first: 30, last: 59 },
  from: 40,
  count: 1,
  held: 0,
  banners: [],
  top: 0,
  grip: { x: 50, y: 75 },
  startY: 300,
  windowHeight: 600,
};
const afterSeconds = (drag, fingerY, scroll, seconds) => {
  for (let at = 0; at < seconds * 60; at++) scroll = edgeScroll(drag, fingerY, scroll, 1 / 60);
  return scroll;
};

test('three 3:4 tiles and their two gaps fill the width', () => {
  expect(slotSizeFor(392)).toEqual({ width: 131, height: 174 });
});

test('the tiles stand where the drop will put them', () => {
  fc.assert(
    fc.property(fc.nat(14), fc.nat(14), fc.constantFrom(1, 3, 6), (from, to, count) => {
      const dropped = Array.from({ length: 20 }, (_, index) => index);
      dropped.splice(to, 0, ...dropped.splice(from, count));
      dropped.forEach((index, slot) =>
        expect(slotAfterMove(index, { from, to, count })).toBe(slot),
      );
    }),
    { seed: 1 },
  );
});

test('the slot under the middle of the tile is chosen, within its section', () => {
  expect(hoveredSlot(frame, { x: 150, y: 200 }, 1500)).toBe(34);
  expect(hoveredSlot({ ...frame, top: 150 }, { x: 150, y: 200 }, 1500)).toBe(31);
  expect(hoveredSlot(frame, { x: 900, y: 200 }, 1500)).toBe(35);
  expect(hoveredSlot(frame, { x: 150, y: -50 }, 0)).toBe(30);
  expect(hoveredSlot(frame, { x: 150, y: 500 }, 9000)).toBe(59);
});

test('nothing drops inside a banner, and a banner drops at the start of a row', () => {
  const at = (slot) => ({ x: (slot % 3) * 100 + 50, y: Math.floor(slot / 3) * 150 + 75 });
  const drops = (drag, slots) => slots.map((slot) => hoveredSlot(drag, at(slot), 0));
  const beside = { ...frame, banners: [{ first: 33, last: 35 }] };
  expect(drops(beside, [32, 33, 34, 35, 36])).toEqual([32, 33, 33, 36, 36]);
  const banner = { ...frame, count: 6, held: 4 };
  expect(drops(banner, [44, 43, 45, 50, 90])).toEqual([40, 39, 42, 45, 54]);
});

test('an edge scrolls, faster when deeper, as far as the end of the section', () => {
  expect(afterSeconds(frame, 320, 2000, 1)).toBe(2000);
  expect(afterSeconds(frame, 595, 2000, 0.2)).toBeGreaterThan(afterSeconds(frame, 550, 2000, 0.2));
  expect(afterSeconds(frame, 595, 2000, 5)).toBe(2400);
  expect(afterSeconds(frame, 5, 2000, 5)).toBe(1500);
});

test('a tile lifted at an edge scrolls nothing until it moves on', () => {
  expect(afterSeconds({ ...frame, startY: 570 }, 572, 2000, 1)).toBe(2000);
});

test('all that these call can run on the UI thread too', () => {
  for (const worklet of [edgeScroll, hoveredSlot, cornerOf, slotAt]) {
    const called = Object.values(worklet.__closure).filter((value) => typeof value === 'function');
    for (const each of [worklet, ...called]) expect(each.__workletHash).toBeDefined();
  }
});
