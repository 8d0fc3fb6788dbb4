import type { Context } from 'hono';

import { pieceSchema } from '@/protocol/desktop';

import type { Database } from '../database/tables';
import { checkSize, declaredSize, valid } from '../http/input';
import type { Quotas } from '../quotas';
import type { Services } from '../services';
import { checkOwner, inTurn, type Session } from './pairings';
import { addPiece, MANIFEST_TARGET } from './pieces';

interface Upload<Content, Stored> {
  session: Session;
  maxSize: number;
  /** Set for a body that may come in pieces. */
  target?: string;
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
  { session, maxSize, target, ...upload }: Upload<Content, Stored>,
) {
  const { installId, pairingId } = session;
  const query = context.req.query();
  const piece = target && 'upload' in query ? valid(pieceSchema, query) : undefined;
  const size = piece?.total ?? declaredSize(context);

  async function checkWanted(connection: Database) {
    await checkOwner(connection, session);
    checkSize(size, maxSize);
    return upload.growth(connection, size);
  }
  const change = <Result>(work: (transaction: Database) => Promise<Result>, within?: Quotas) =>
    inTurn(
      db,
      installId,
      (transaction) => checkWanted(transaction).then(() => work(transaction)),
      within,
    );

  function joinPieces(bytes: Buffer) {
    if (!piece || !target) return bytes;
    // A manifest may be what makes room, so it is judged only once it is whole.
    return change(
      (transaction) => addPiece(transaction, { pairing_id: pairingId, target }, piece, bytes),
      target === MANIFEST_TARGET ? undefined : quotas,
    );
  }

  const growth = (await checkWanted(db)) - (piece?.start ?? 0);
  if (growth > 0) await quotas.check(db, installId, growth);

  return transfers.receive(context, { installId, maxSize }, async (bytes) => {
    const body = await joinPieces(bytes);
    if (!body) return context.body(null, 204);
    const content = await upload.read(body);
    return upload.answer(await change((transaction) => upload.store(transaction, content), quotas));
  });
}
