import { createHash, randomUUID } from 'node:crypto';

const hashOf = (algorithm, data) => createHash(algorithm.replace('-', '')).update(data);

export { randomUUID };
export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const digest = async (algorithm, data) =>
  new Uint8Array(hashOf(algorithm, data).digest()).buffer;
