import type { Context } from 'hono';

import { pieceSchema } from '@/protocol/desktop';

import type { Database } from '../database/tables';
import { checkSize, declaredSize, valid } from '../http/input';
import type { Services } from '../services';
import { checkOwner, inTurn, type Session } from './pairings';
import { addPiece } from './pieces';

interface Upload<Content, Stored> {
  session: Session;
  maxSize: number;
  takesPieces?: boolean;
  /** The least that a body of this size would add. Refuses one that isn't wanted. */
  growth(db: Database, size: number): Promise<number>;
  read(body: Buffer): Content | Promise<Content>;
  store(db: Database, content: Content): Promise<Stored>;
  answer(stored: Stored): Response | Promise<Response>;
}

/** Stores the request's body whole or not at all. Whatever can be refused unread is. */
export async function receiveUpload<Content, Stored>(
  context: Context,
  { db, quotas, transfers }: Services,
  { session, maxSize, ...upload }: Upload<Content, Stored>,
) {
  const { installId, pairingId } = session;
  const query = context.req.query();
  const piece = upload.takesPieces && 'upload' in query ? valid(pieceSchema, query) : undefined;
  const size = piece?.total ?? declaredSize(context);

  async function checkWanted(connection: Database) {
    await checkOwner(connection, session);
    checkSize(size, maxSize);
    return upload.growth(connection, size);
  }
  const ifWanted =
    <Result>(change: (transaction: Database) => Promise<Result>) =>
    (transaction: Database) =>
      checkWanted(transaction).then(() => change(transaction));

  const growth = (await checkWanted(db)) - (piece?.start ?? 0);
  if (growth > 0) await quotas.check(db, installId, growth);

  return transfers.receive(context, { installId, maxSize }, async (bytes) => {
    const join = piece && ifWanted((transaction) => addPiece(transaction, pairingId, piece, bytes));
    const body = join ? await inTurn(db, installId, join) : bytes;
    if (!body) return context.body(null, 204);
    const content = await upload.read(body);
    const store = ifWanted((transaction) => upload.store(transaction, content));
    return upload.answer(await inTurn(db, installId, store, quotas));
  });
}
