import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** The database holds only this of a token or a code. */
export const hashOf = (secret: string) => hash('sha256', secret);
