export type BillingStatus =
  | {
      state: 'owned';
      transactionId: string;
      purchasedAt: number;
      /** Buying found an earlier purchase, and nothing was charged. */
      wasOwned?: boolean;
    }
  | { state: 'none' | 'pending' | 'cancelled' }
  | { state: 'failed'; reason: string };

/** The store that sells Pro. No call rejects: a failure is a status, with its reason. */
export interface Billing {
  isSandbox: boolean;
  /** In the store's own words and currency, or undefined if it can't be reached. */
  price(): Promise<string | undefined>;
  buyPro(): Promise<BillingStatus>;
  /** Reads the purchase history, for which the store may ask the person to sign in. */
  restore(): Promise<BillingStatus>;
  /** What the store already knows on this phone. It never prompts. */
  status(): Promise<BillingStatus>;
  /** Reports purchases that settle on their own, such as one that a parent approves. */
  watch(listener: (status: BillingStatus) => void): () => void;
}
