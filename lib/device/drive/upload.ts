// fetch reports nothing while it sends, so a file goes in pieces, each of which shows progress.
import type { Bytes } from '../fileStore';
import type { Send } from './driveRequests';

/** Every piece but the last must be a multiple of this. */
const PIECE_UNIT = 256 * 1024;
/** Far inside the limit on a stall, since a line can slow down in the middle of a piece. */
const PIECE_MS = 5000;
const RESUME_INCOMPLETE = 308;

const sizeForPace = (bytes: number, ms: number) =>
  PIECE_UNIT * Math.max(1, Math.floor((bytes * PIECE_MS) / Math.max(ms, 1) / PIECE_UNIT));

/** A resumable upload takes files past 5 MB, and makes no file until it has every byte. */
export async function upload(send: Send, metadata: object, bytes: Bytes) {
  const session = await send('/upload/drive/v3/files?uploadType=resumable', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json; charset=UTF-8' },
    body: JSON.stringify(metadata),
  });
  const { pathname, search } = new URL(session.headers.get('Location') ?? '');

  let sent = 0;
  let size = PIECE_UNIT;
  for (;;) {
    const body = bytes.slice(sent, sent + size);
    const startedAt = performance.now();
    const { status, headers } = await send(pathname + search, {
      method: 'PUT',
      headers: {
        'Content-Type': 'application/octet-stream',
        'Content-Range': `bytes ${sent}-${sent + body.length - 1}/${bytes.length}`,
      },
      body,
    });
    if (status !== RESUME_INCOMPLETE) return;

    // Drive may keep less than it was sent.
    const kept = Number(headers.get('Range')?.split('-')[1] ?? -1) + 1;
    if (!(kept > sent)) throw new Error('Google Drive stopped taking a file.');
    size = sizeForPace(kept - sent, performance.now() - startedAt);
    sent = kept;
  }
}
