import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Bytes } from './fileStore';

export const newId = () => randomUUID();

export async function sha256Of(bytes: Bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
