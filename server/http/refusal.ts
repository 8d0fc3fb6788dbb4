import type { Context } from 'hono';

import { deniesAccess, OWN_CHALLENGE, REFUSAL_STATUS, type RefusalCode } from '@/protocol/refusals';

import { refusalPage, wantsPage } from './refusalPage';

export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly headers?: Record<string, string>,
  ) {
    super(message);
  }
}

export function answerError(error: Error, context: Context): Response | Promise<Response> {
  if (error instanceof Refusal) {
    const { code, message } = error;
    const status = REFUSAL_STATUS[code];
    const headers = {
      ...(deniesAccess(status) && { 'WWW-Authenticate': OWN_CHALLENGE }),
      ...error.headers,
    };
    return wantsPage(context)
      ? context.html(refusalPage(status, message), status, headers)
      : context.json({ error: code, message }, status, headers);
  }
  // Only the stack: a database error's other fields quote the values of the row.
  if (!context.req.raw.signal.aborted) console.error(error.stack);
  return answerError(new Refusal('server_error', 'The server failed. Try again.'), context);
}
