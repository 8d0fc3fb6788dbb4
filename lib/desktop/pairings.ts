import { z } from 'zod';

import { callBackend, refusalCodeOf, type Session } from '@/lib/backend/connection';
import { localRecord } from '@/lib/storage/localRecord';
import type { Pairing } from '@/protocol/desktop';

const pairingSchema = z.object({
  id: z.string(),
  deviceLabel: z.string(),
  pairedAt: z.int(),
  sharedProfileIds: z.array(z.string()),
  /** `revoking` lasts from the person's Revoke until the server confirms the deletion. */
  state: z.enum(['active', 'revoking', 'revoked']),
});
export type DesktopPairing = z.infer<typeof pairingSchema>;

export const pairings = localRecord('local:pairings', z.array(pairingSchema), []);

export const activePairings = () => pairings.get().filter(({ state }) => state === 'active');

function change(edit: (pairing: DesktopPairing) => Partial<DesktopPairing> | false) {
  const next = pairings.get().map((pairing) => ({ ...pairing, ...edit(pairing) }));
  if (JSON.stringify(next) !== JSON.stringify(pairings.get())) void pairings.set(next);
}

export const setShared = (pairingId: string, profileId: string, isShared: boolean) =>
  change(({ id, sharedProfileIds }) => {
    const others = sharedProfileIds.filter((other) => other !== profileId);
    return id === pairingId && { sharedProfileIds: isShared ? [...others, profileId] : others };
  });

export const revokePairing = (pairingId: string) =>
  change(({ id, state }) => id === pairingId && state === 'active' && { state: 'revoking' });

export const markRevoked = (pairingId: string) =>
  change(({ id }) => id === pairingId && { state: 'revoked' });

export const forgetPairing = (pairingId: string) =>
  pairings.set(pairings.get().filter(({ id }) => id !== pairingId));

/**
 * Takes the server's list as the truth, and returns the pairings that are new to this phone.
 * `before` is what the phone knew when it asked, since a revoke may have overtaken the answer.
 */
export function reconcilePairings(listed: Pairing[], before: DesktopPairing[]) {
  change(({ id }) => {
    if (!listed.some((pairing) => pairing.id === id)) return { state: 'revoked' };
    // It never ended, and may have photos waiting. The person thinks that it sees nothing.
    const wasMistaken = before.some((known) => known.id === id && known.state === 'revoked');
    return wasMistaken && { state: 'active', sharedProfileIds: [] };
  });
  const added = listed
    .filter(({ id }) => !pairings.get().some((known) => known.id === id))
    .map((pairing) => pairingSchema.parse({ ...pairing, sharedProfileIds: [], state: 'active' }));
  if (added.length > 0) void pairings.set([...pairings.get(), ...added]);
  return added;
}

interface Scope {
  pairingId?: string;
  signal?: AbortSignal;
}

/** Our server's 401 ends every pairing, and its 403 the one that the call was about. */
export async function callForDesktop<Result>(
  call: (session: Session) => Promise<Result>,
  { pairingId, signal }: Scope = {},
) {
  try {
    return await callBackend(call, signal);
  } catch (error) {
    const code = refusalCodeOf(error);
    if (code === 'unauthorised') change(() => ({ state: 'revoked' }));
    if (code === 'forbidden' && pairingId) markRevoked(pairingId);
    throw error;
  }
}
