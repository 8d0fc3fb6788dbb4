import { z } from 'zod';

import { localRecord } from '@/lib/storage/localRecord';

const entitlementSchema = z.object({
  pro: z.boolean(),
  transactionId: z.string().optional(),
  purchasedAt: z.number().optional(),
  pendingSince: z.number().optional(),
  /** A purchase was started on this phone and has not been settled. */
  isRequested: z.boolean().optional(),
});

export const entitlement = localRecord('local:entitlement', entitlementSchema, { pro: false });

export const isPro = () => entitlement.get().pro;

export const useIsPro = () => entitlement.useValue(({ pro }) => pro);
