// Steps that work on the fake and the real backend alike: `{ backend, desktop }`.
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { flatPicture } from './pictures';

export const hashNamed = (name) => createHash('sha256').update(name).digest('hex');

export const jpegOf = async (colour) =>
  new Uint8Array(await flatPicture(colour, 40, 50).jpeg().toBuffer());

/** Has about this many bytes, none of which is metadata. */
export async function jpegOfSize(size) {
  const jpeg = await jpegOf('red');
  const filler = Buffer.from(randomBytes(size / 2).toString('hex'));
  return Buffer.concat([jpeg.subarray(0, -2), filler, jpeg.subarray(-2)]);
}

/** A profile with a planned post for each list of slide hashes. */
export const sharedProfile = (id, ...slideLists) => ({
  id,
  handle: `${id}.feed`,
  posts: slideLists.map((slides, index) => ({ id: `${id}-${index}`, status: 'planned', slides })),
});

export const profileOfSize = (id, postCount) =>
  sharedProfile(id, ...Array.from({ length: postCount }, (_, index) => [hashNamed(id + index)]));

export async function newPhone({ backend }) {
  const installId = randomUUID();
  const token = await backend.register(installId);
  const event = (name) => ({ name, installId, timestamp: new Date().toISOString() });
  return { installId, token, event, send: (name) => backend.sendEvent(token, event(name)) };
}

/** Pairs one more desktop with the phone, and shares these profiles with it. */
export async function newPairing({ backend, desktop }, phone, ...profiles) {
  const { code } = await backend.createPairingCode(phone.token);
  const label = randomUUID();
  const desktopToken = await desktop.pair(code, label);
  const { id } = (await backend.listPairings(phone.token)).find((p) => p.deviceLabel === label);
  await backend.putManifest(phone.token, id, { profiles });
  return { pairingId: id, desktopToken };
}
