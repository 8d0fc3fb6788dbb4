import { withoutPrivateData } from '@/protocol/photoFile';
import { cameraJpeg } from '@/testing/photoFiles';

import { cleanOldOriginals } from '../oldOriginals';

let mockPhone;
function mockStep() {
  if (mockPhone.stepsLeft-- === 0) throw new Error('Crashed');
}

jest.mock('../localRecord', () => ({
  localRecord: () => ({ get: () => mockPhone.isDone, set: (value) => (mockPhone.isDone = value) }),
}));
jest.mock('@/lib/device/files', () => ({
  files: {
    list: async () => [...mockPhone.disk.keys()],
    read: async (_, name) => mockPhone.disk.get(name) ?? null,
    async write(_, name, bytes) {
      mockPhone.disk.delete(name);
      mockStep();
      mockPhone.disk.set(name, bytes);
    },
    async remove(_, [name]) {
      mockStep();
      mockPhone.disk.delete(name);
    },
  },
}));

function launch(stepsLeft) {
  mockPhone.stepsLeft = stepsLeft;
  return cleanOldOriginals(async () => {});
}

test.each([0, 1, 2])('old originals are cleaned once, despite a crash at step %i', async (step) => {
  const [photo, odd] = [await cameraJpeg(6), Buffer.from('Not a known kind of file')];
  mockPhone = { disk: new Map(Object.entries({ photo, odd })) };
  await expect(launch(step)).rejects.toThrow('Crashed');
  await expect(launch(0)).rejects.toThrow('Crashed');
  await launch(Infinity);
  await launch(0);
  expect(Object.fromEntries(mockPhone.disk)).toEqual({ photo: withoutPrivateData(photo), odd });
});
