import type { IncomingDocument } from '@/lib/device/documentTypes';
import type { Bytes } from '@/lib/device/fileStore';

const BLOCK_BYTES = 2e6;
/** Enough for each file of a round to be in a block of its own. */
const MOST_BLOCKS = 8;

/** A read costs much the same whatever its length, and a ZIP is read in several small ones a file. */
export function inBlocks(document: IncomingDocument, blockBytes = BLOCK_BYTES) {
  /** The one that was used longest ago comes first. */
  const blocks = new Map<number, Promise<Bytes>>();

  function blockAt(start: number) {
    const block = blocks.get(start) ?? document.read(start, blockBytes);
    blocks.delete(start);
    blocks.set(start, block);
    const [oldest = start] = blocks.keys();
    if (blocks.size > MOST_BLOCKS) blocks.delete(oldest);
    return block;
  }

  return async (offset: number, length: number) => {
    const within = offset % blockBytes;
    if (within + length > blockBytes) return document.read(offset, length);
    // A copy: the ZIP library keeps each file's header, and a view would keep its whole block.
    return (await blockAt(offset - within)).slice(within, within + length);
  };
}
