import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { REFUSAL_STATUS, type RefusalCode } from '@/protocol/refusals';

export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly headers?: Record<string, string>,
  ) {
    super(message);
  }
}

export function answerError(error: Error, context: Context): Response {
  if (error instanceof HTTPException) return error.getResponse();
  if (error instanceof Refusal) {
    const { code, message, headers } = error;
    return context.json({ error: code, message }, REFUSAL_STATUS[code], headers);
  }
  // Only the stack: a database error's other fields quote the values of the row.
  if (!context.req.raw.signal.aborted) console.error(error.stack);
  return answerError(new Refusal('server_error', 'The server failed. Try again.'), context);
}
