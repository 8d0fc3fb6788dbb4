import { MIN_PIECE_SIZE } from '@/protocol/desktop';

import { BackendError } from './backend';
import type { Bytes } from '../device/fileStore';

/** Eight of a call's 15 seconds at 256 kbit/s. */
const FIRST_PIECE_SIZE = 256 * 1024;
const AIM_MS = 5000;

/** Sends a body in as many calls as the link needs, judging by how fast the last one went. */
export function createPieceSender() {
  let pieceSize = FIRST_PIECE_SIZE;
  let uploadCount = 0;

  async function timed<Result>(size: number, call: Promise<Result>) {
    const startedAt = Date.now();
    try {
      const result = await call;
      const fitting = Math.floor((size * AIM_MS) / Math.max(1, Date.now() - startedAt));
      // A small call's time is mostly its round trip.
      if (size >= MIN_PIECE_SIZE) pieceSize = Math.max(MIN_PIECE_SIZE, fitting);
      return result;
    } catch (error) {
      if (error instanceof BackendError && error.kind === 'timeout') pieceSize = MIN_PIECE_SIZE;
      throw error;
    }
  }

  type Send<Result> = (query: string, bytes: Bytes) => Promise<Result>;

  return async <Result>(body: Bytes, sendPiece: Send<void>, sendLast: Send<Result>) => {
    const upload = `${Date.now()}-${uploadCount++}`;
    let start = 0;
    const query = () => `?upload=${upload}&start=${start}&total=${body.length}`;
    while (body.length - start > pieceSize) {
      const bytes = body.slice(start, start + pieceSize);
      await timed(bytes.length, sendPiece(query(), bytes));
      start += bytes.length;
    }
    const rest = body.slice(start);
    return timed(rest.length, sendLast(start > 0 ? query() : '', rest));
  };
}
