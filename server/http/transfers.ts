// A large body waits on disk for as long as the network takes, and is in memory only while the
// server itself works on it. So no number of slow or stalled callers makes memory grow.
import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import path from 'node:path';
import { finished } from 'node:stream';

import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import pLimit from 'p-limit';

import { MEGABYTE } from '@/protocol/desktop';

import { checkSize } from './input';
import { Refusal } from './refusal';

const BODIES_IN_MEMORY = 2;
const ON_DISK_FOR_ONE = 256 * MEGABYTE;
const ON_DISK_FOR_ALL = 2048 * MEGABYTE;
const CHUNK_SIZE = 64 * 1024;

export function createTransfers(folder: string) {
  const inMemory = pLimit(BODIES_IN_MEMORY);
  const heldByInstall = new Map<string, number>();
  let heldByAll = 0;

  function hold(installId: string, size: number) {
    const held = (heldByInstall.get(installId) ?? 0) + size;
    if (held > ON_DISK_FOR_ONE || heldByAll + size > ON_DISK_FOR_ALL) {
      const message = 'Too many pictures are on their way at once. Try again in a minute.';
      throw new Refusal('busy', message, { 'Retry-After': '60' });
    }
    heldByAll += size;
    if (held > 0) heldByInstall.set(installId, held);
    else heldByInstall.delete(installId);
  }

  /** A file without a name, so that not even a crash leaves it behind. */
  async function openSpool(installId: string) {
    const name = path.join(folder, `feed-planner-${randomUUID()}`);
    const file = await open(name, 'ax+', 0o600);
    await unlink(name);
    let size = 0;
    return {
      async append(bytes: Buffer, maxSize = Infinity) {
        checkSize(size + bytes.length, maxSize);
        hold(installId, bytes.length);
        size += bytes.length;
        await file.appendFile(bytes);
        return size;
      },
      async read(position = 0, length = size) {
        const buffer = Buffer.alloc(Math.min(length, size - position));
        await file.read({ buffer, position });
        return buffer;
      },
      close() {
        hold(installId, -size);
        return file.close();
      },
    };
  }

  return {
    /** Hands over the request's body once all of it has arrived. */
    async receive<Result>(
      context: Context,
      { installId, maxSize }: { installId: string; maxSize: number },
      take: (body: Buffer) => Promise<Result>,
    ) {
      const { incoming } = context.env as HttpBindings;
      const spool = await openSpool(installId);
      try {
        for await (const chunk of incoming.iterator({ destroyOnReturn: false })) {
          await spool.append(chunk, maxSize);
        }
        return await inMemory(async () => take(await spool.read()));
      } finally {
        // A sender reads a refusal only after it has sent the rest.
        incoming.resume();
        await spool.close();
      }
    },

    async send(
      context: Context,
      { installId, type }: { installId: string; type: string },
      load: () => Promise<Buffer>,
    ) {
      const { outgoing } = context.env as HttpBindings;
      const spool = await openSpool(installId);
      const size = await inMemory(async () => spool.append(await load())).finally(() =>
        finished(outgoing, () => spool.close().catch(console.error)),
      );
      let position = 0;
      async function pull(stream: ReadableStreamDefaultController) {
        if (position >= size || outgoing.destroyed) return stream.close();
        stream.enqueue(await spool.read(position, CHUNK_SIZE));
        position += CHUNK_SIZE;
      }
      return context.body(new ReadableStream({ pull }, { highWaterMark: 0 }), 200, {
        'Content-Type': type,
        'Content-Length': String(size),
      });
    },
  };
}

export type Transfers = ReturnType<typeof createTransfers>;
