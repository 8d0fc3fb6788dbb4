import fc from 'fast-check';
import { range } from 'es-toolkit';

import { inBlocks } from '../inBlocks';

const bytes = Uint8Array.from(range(205));
const slice = async (offset, length) => bytes.slice(offset, offset + length);

test('any reads give what the file holds, up to its end', async () => {
  const anyReads = fc.array(fc.tuple(fc.nat(220), fc.nat(14)), { size: 'medium' });
  await fc.assert(
    fc.asyncProperty(anyReads, async (reads) => {
      const readAll = (read) => Promise.all(reads.map((span) => read(...span)));
      expect(await readAll(inBlocks({ read: slice }, 10))).toEqual(await readAll(slice));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('neighbours share a read, and old blocks are let go', async () => {
  const document = { read: jest.fn(slice) };
  const read = inBlocks(document, 10);
  for (const offset of [...range(200), 0]) await read(offset, 1);
  expect(document.read).toHaveBeenCalledTimes(21);
  expect((await read(3, 2)).buffer.byteLength).toBe(2);
});
