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

/** Refuses a body that is too large, before reading it if it declares its size. */
export async function limitBody(context: Context, maxSize: number) {
  const refuse = () => {
    const limit = maxSize < MEGABYTE ? `${maxSize / KILOBYTE} KB` : `${maxSize / MEGABYTE} MB`;
    throw new Refusal('too_large', `This is larger than the limit of ${limit}.`);
  };
  if (declaredSize(context) > maxSize) refuse();
  // Hono's limiter turns every body into a web stream, which costs more than storing an event.
  if (context.req.header('Transfer-Encoding')) {
    await bodyLimit({ maxSize, onError: refuse })(context, async () => {});
  }
}

export async function readJson<Value>(
  context: Context,
  schema: z.ZodType<Value>,
  maxSize = KILOBYTE,
) {
  await limitBody(context, maxSize);
  const json: unknown = await context.req.json().catch(() => {
    throw new Refusal('invalid', 'The body is not JSON.');
  });
  return valid(schema, json);
}

export const bearerToken = (context: Context) =>
  /^Bearer (\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1] ?? '';
