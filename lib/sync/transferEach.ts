import { chunk } from 'es-toolkit';

const TRANSFERS_AT_ONCE = 4;

/** A failure is thrown once its batch has ended, so that no transfer outlives its sync. */
export async function transferEach<Item>(items: Item[], transfer: (item: Item) => Promise<void>) {
  for (const batch of chunk(items, TRANSFERS_AT_ONCE)) {
    const transfers = batch.map(transfer);
    await Promise.allSettled(transfers);
    await Promise.all(transfers);
  }
}
