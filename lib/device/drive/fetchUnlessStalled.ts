import { sumBy } from 'es-toolkit';

import type { Bytes } from '../fileStore';

export interface Reply {
  status: number;
  headers: Headers;
  bytes: Bytes;
}

function joined(chunks: Uint8Array[]) {
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

/** Reads a whole reply, however slowly it comes. Rejects once nothing has come for `stallMs`. */
export async function fetchUnlessStalled(
  url: string,
  init: RequestInit,
  stallMs: number,
): Promise<Reply> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), stallMs);
  }

  try {
    restartTimer();
    const { status, headers, body } = await fetch(url, { ...init, signal: controller.signal });
    const reader = body?.getReader();
    const chunks: Uint8Array[] = [];
    while (reader) {
      restartTimer();
      const { done, value } = await reader.read();
      if (done) break;
      chunks.push(value);
    }
    return { status, headers, bytes: joined(chunks) };
  } finally {
    clearTimeout(timer);
  }
}
