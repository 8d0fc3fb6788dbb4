// The server's rules in memory. The contract suite holds this and the real one to the same tests.
import { randomInt, randomUUID } from 'node:crypto';

import { BackendError } from '@/lib/backend/backend';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_LIFETIME_SECONDS,
  desktopUploadSchema,
  distinctLabel,
  manifestSchema,
  MAX_PAIRINGS,
  MAX_UPLOAD_MEGABYTES,
  MEGABYTE,
  redemptionSchema,
  remoteKeyOf,
  remoteKeySchema,
  slidesIn,
} from '@/protocol/desktop';
import { registrationSchema } from '@/protocol/device';
import { usageEventSchema } from '@/protocol/events';
import { REFUSAL_STATUS } from '@/protocol/refusals';

function refuse(code) {
  throw new BackendError('refused', `Refused (${code}).`, REFUSAL_STATUS[code], code);
}

const valid = (schema, value) => schema.safeParse(value).data ?? refuse('invalid');

const SIGNATURES = { jpeg: /^\xff\xd8\xff/, photo: /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF|.{4}ftyp)/s };

function checkImage(bytes, kind) {
  if (bytes.length > MAX_UPLOAD_MEGABYTES * MEGABYTE) refuse('too_large');
  if (!SIGNATURES[kind].test(String.fromCharCode(...bytes.subarray(0, 8)))) refuse('not_an_image');
}

export function createFakeServer() {
  const installIds = new Map();
  const codes = new Map();
  const pairings = new Map();
  const events = [];
  const uploads = [];

  const installOf = (token) => installIds.get(token) ?? refuse('unauthorised');
  const pairingsOf = (installId) => [...pairings.values()].filter((p) => p.installId === installId);
  const ownPairing = (token, id) =>
    pairingsOf(installOf(token)).find((pairing) => pairing.id === id) ?? refuse('forbidden');
  const sessionOf = (token) =>
    [...pairings.values()].find((pairing) => pairing.token === token) ?? refuse('unauthorised');
  const missingFrom = ({ manifest, slides }) => slidesIn(manifest).filter((s) => !slides.has(s));
  const waitingIn = (some) =>
    uploads.filter(({ item, bytes }) => bytes && some.some(({ id }) => id === item.pairingId));
  const inboxOf = (token) => waitingIn(pairingsOf(installOf(token)));

  const phone = {
    register(installId) {
      valid(registrationSchema, { installId });
      if ([...installIds.values()].includes(installId)) refuse('already_registered');
      const token = randomUUID();
      installIds.set(token, installId);
      return token;
    },
    sendEvent(token, event) {
      if (installOf(token) !== valid(usageEventSchema, event).installId) refuse('forbidden');
      events.push(event);
    },
    deleteEvents(token) {
      const installId = installOf(token);
      events.splice(0, Infinity, ...events.filter((event) => event.installId !== installId));
    },
    createPairingCode(token) {
      const installId = installOf(token);
      if (pairingsOf(installId).length >= MAX_PAIRINGS) refuse('too_many_pairings');
      const character = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
      const code = Array.from({ length: CODE_LENGTH }, character).join('');
      codes.set(installId, { code, expiresAt: Date.now() + CODE_LIFETIME_SECONDS * 1000 });
      return { code, expiresInSeconds: CODE_LIFETIME_SECONDS };
    },
    listPairings: (token) =>
      pairingsOf(installOf(token)).map(({ id, deviceLabel, pairedAt, manifestTag }) => ({
        id,
        deviceLabel,
        pairedAt,
        manifestTag,
      })),
    revokePairing(token, pairingId) {
      installOf(token);
      if (pairings.has(pairingId)) pairings.delete(ownPairing(token, pairingId).id);
    },
    putManifest(token, pairingId, { tag, ...manifest }) {
      const pairing = ownPairing(token, pairingId);
      pairing.manifest = valid(manifestSchema, manifest);
      pairing.manifestTag = tag;
      const listed = new Set(slidesIn(manifest));
      pairing.slides = new Map([...pairing.slides].filter(([sha256]) => listed.has(sha256)));
      return missingFrom(pairing);
    },
    uploadSlide(token, slide, jpeg) {
      installOf(token);
      const { pairingId, sha256 } = valid(remoteKeySchema, remoteKeyOf(slide));
      const pairing = ownPairing(token, pairingId);
      if (!slidesIn(pairing.manifest).includes(sha256)) refuse('not_shared');
      checkImage(jpeg, 'jpeg');
      pairing.slides.set(sha256, Uint8Array.from(jpeg));
    },
    listInbox: (token) => inboxOf(token).map(({ item }) => item),
    downloadInboxItem: (token, { id }) =>
      inboxOf(token).find(({ item }) => item.id === id)?.bytes ?? refuse('not_found'),
    acknowledgeInboxItem(token, itemId, outcome) {
      const upload = inboxOf(token).find(({ item }) => item.id === itemId);
      if (!upload) return;
      delete upload.bytes;
      const pairing = pairings.get(upload.item.pairingId);
      pairing.outcomes = { ...pairing.outcomes, [itemId]: outcome };
    },
  };

  const desktop = {
    /** Gives the desktop's token. */
    async pair(typedCode, label = 'Studio iMac') {
      const { code, deviceLabel } = valid(redemptionSchema, {
        code: typedCode,
        deviceLabel: label,
      });
      const [installId] =
        [...codes].find(([, made]) => made.code === code && made.expiresAt > Date.now()) ??
        refuse('wrong_code');
      codes.delete(installId);
      const [id, token] = [randomUUID(), randomUUID()];
      const shared = { manifest: { profiles: [] }, slides: new Map() };
      const named = { deviceLabel: distinctLabel(deviceLabel, pairingsOf(installId)) };
      pairings.set(id, { id, token, installId, pairedAt: Date.now(), ...named, ...shared });
      return token;
    },
    async view(token) {
      const pairing = sessionOf(token);
      return {
        ...pairing.manifest,
        deviceLabel: pairing.deviceLabel,
        missing: missingFrom(pairing),
        waiting: waitingIn([pairing]).map(({ item }) => item),
        outcomes: pairing.outcomes,
      };
    },
    slide: async (token, sha256) => sessionOf(token).slides.get(sha256) ?? refuse('not_found'),
    async upload(token, { bytes, ...details }) {
      const { id: pairingId, manifest } = sessionOf(token);
      const { key, profileId, name, after } = valid(desktopUploadSchema, {
        key: randomUUID().replaceAll('-', ''),
        ...details,
      });
      if (!manifest.profiles.some(({ id }) => id === profileId)) refuse('not_shared');
      checkImage(bytes, 'photo');
      const earlier = uploads.find((sent) => sent.key === key && sent.item.pairingId === pairingId);
      if (earlier) return earlier.item.id;
      const item = { id: randomUUID(), pairingId, profileId, name, after, size: bytes.length };
      uploads.push({ key, item, bytes: Uint8Array.from(bytes) });
      return item.id;
    },
    async signOut(token) {
      pairings.delete(sessionOf(token).id);
    },
  };

  return { phone, desktop, events };
}
