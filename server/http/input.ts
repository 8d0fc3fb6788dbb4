import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';

import { MEGABYTE } from '@/protocol/desktop';

import { Refusal } from './refusal';

const KILOBYTE = 1024;

export function valid<Value>(schema: z.ZodType<Value>, input: unknown) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const faults = error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Refusal('invalid', faults.join('; '));
}

export const declaredSize = (context: Context) => Number(context.req.header('Content-Length') ?? 0);

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid', 'The body is not JSON.');
  }
}

function tooLarge(maxSize: number) {
  const limit = maxSize < MEGABYTE ? `${maxSize / KILOBYTE} KB` : `${maxSize / MEGABYTE} MB`;
  return new Refusal('too_large', `This is larger than the limit of ${limit}.`);
}

export function checkSize(size: number, maxSize: number) {
  if (size > maxSize) throw tooLarge(maxSize);
}

/** For small bodies. A large one goes through `transfers`. */
export async function readJson<Value>(context: Context, schema: z.ZodType<Value>) {
  checkSize(declaredSize(context), KILOBYTE);
  // Hono's limiter turns every body into a web stream, which costs more than storing an event.
  if (context.req.header('Transfer-Encoding')) {
    const onError = () => Promise.reject(tooLarge(KILOBYTE));
    await bodyLimit({ maxSize: KILOBYTE, onError })(context, async () => {});
  }
  return valid(schema, parseJson(await context.req.text()));
}

export const bearerToken = (context: Context) =>
  /^Bearer (\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1] ?? '';
