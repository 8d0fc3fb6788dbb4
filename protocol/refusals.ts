import { z } from 'zod';

/** Every reason for which the server says no, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid: 400,
  /** No token, or one that the server doesn't know. */
  unauthorised: 401,
  /** Another install's, or a pairing that was revoked or has expired. */
  forbidden: 403,
  not_found: 404,
  /** A pairing code that is mistyped, used or too old. */
  wrong_code: 404,
  already_registered: 409,
  /** The pairing's manifest doesn't list this slide or profile. */
  not_shared: 409,
  too_many_pairings: 409,
  /** The pieces before this one are not all there. */
  piece_missing: 409,
  too_large: 413,
  over_quota: 413,
  not_an_image: 415,
  rate_limited: 429,
  server_error: 500,
  /** Too many bytes are on their way at once. */
  busy: 503,
  server_full: 507,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** The body of every refusal. Its message is written to be shown to a person. */
export const refusalSchema = z.object({
  error: z.enum(Object.keys(REFUSAL_STATUS)),
  message: z.string(),
});

/** The `WWW-Authenticate` of our 401 and 403, which tells them from a proxy's in the same words. */
export const OWN_CHALLENGE = 'Bearer realm="Feed Planner"';

export const deniesAccess = (status: number) => status === 401 || status === 403;
