import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import type { Billing, BillingStatus } from './billingTypes';

const PRODUCT_ID = process.env.EXPO_PUBLIC_PRO_PRODUCT_ID || 'feedplanner.pro';
/** Android can answer a request with nothing just before the event that says why. */
const EVENT_WAIT_MS = 2000;

const OFFLINE = 'The store can’t be reached. Check your connection and try again.';
const UNAVAILABLE =
  'Purchases aren’t available on this phone. Check that you are signed in to its store.';
const NOT_ON_SALE = 'The store doesn’t offer Pro at the moment.';
const REASONS: Record<string, string> = {
  [ErrorCode.NetworkError]: OFFLINE,
  [ErrorCode.ServiceTimeout]: OFFLINE,
  [ErrorCode.ServiceDisconnected]: OFFLINE,
  [ErrorCode.ServiceError]: OFFLINE,
  [ErrorCode.QueryProduct]: OFFLINE,
  [ErrorCode.SyncError]: OFFLINE,
  [ErrorCode.InitConnection]: UNAVAILABLE,
  [ErrorCode.BillingUnavailable]: UNAVAILABLE,
  [ErrorCode.IapNotAvailable]: UNAVAILABLE,
  [ErrorCode.ItemUnavailable]: NOT_ON_SALE,
  [ErrorCode.SkuNotFound]: NOT_ON_SALE,
  // On iOS a failed restore loses its code, and its message is written for developers.
  ERR_UNEXPECTED: 'The store didn’t answer. Check your connection, and sign in if it asks.',
};

const codeOf = (error: unknown) => String(Object(error).code);

function statusOfError(error: unknown): BillingStatus {
  const code = codeOf(error);
  if (code === ErrorCode.UserCancelled) return { state: 'cancelled' };
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return { state: 'pending' };
  return { state: 'failed', reason: REASONS[code] ?? String(Object(error).message ?? error) };
}

function settle(purchases: Purchase[]): BillingStatus {
  const ours = purchases.filter(
    (purchase) =>
      purchase.productId === PRODUCT_ID &&
      !('revocationDateIOS' in purchase && purchase.revocationDateIOS),
  );
  const purchase = ours.find(({ purchaseState }) => purchaseState === 'purchased');
  if (!purchase) {
    return { state: ours.some((one) => one.purchaseState === 'pending') ? 'pending' : 'none' };
  }
  // Google refunds what stays unfinished for three days. If this fails, the next status() retries.
  if (!('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)) {
    finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
  }
  return { state: 'owned', transactionId: purchase.id, purchasedAt: purchase.transactionDate };
}

// Connecting again is harmless, and Google Play drops its connection when it updates itself.
const connected = (work: () => Promise<BillingStatus>) =>
  initConnection().then(work).catch(statusOfError);

const readHistory = async () => settle(await getAvailablePurchases());

const fetchProduct = async () => (await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' }))?.[0];

function watch(listener: (status: BillingStatus) => void) {
  const subscription = purchaseUpdatedListener((purchase) => listener(settle([purchase])));
  return () => subscription.remove();
}

/** The outcome comes as the request's answer, as an event, or as both. The first one counts. */
function requestPro() {
  const stops: (() => void)[] = [];
  return new Promise<BillingStatus>((resolve, reject) => {
    const answer = (status: BillingStatus) => status.state !== 'none' && resolve(status);
    stops.push(watch(answer), purchaseErrorListener(reject).remove);
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
    }).then((purchases) => {
      const timer = setTimeout(resolve, EVENT_WAIT_MS, { state: 'none' });
      stops.push(() => clearTimeout(timer));
      answer(settle([purchases ?? []].flat()));
    }, reject);
  }).finally(() => stops.forEach((stop) => stop()));
}

async function buyPro(): Promise<BillingStatus> {
  // Apple answers a second purchase as it does the first, so look before asking.
  const earlier = await readHistory();
  if (earlier.state === 'owned') return { ...earlier, wasOwned: true };
  if (!(await fetchProduct())) return { state: 'failed', reason: NOT_ON_SALE };
  try {
    return await requestPro();
  } catch (error) {
    if (codeOf(error) !== ErrorCode.AlreadyOwned) throw error;
    const found = await readHistory();
    if (found.state === 'none') throw error;
    return found.state === 'owned' ? { ...found, wasOwned: true } : found;
  }
}

export const billing: Billing = {
  isSandbox: false,
  price: () =>
    initConnection()
      .then(fetchProduct)
      .then(
        (product) => product?.displayPrice,
        () => undefined,
      ),
  buyPro: () => connected(buyPro),
  restore: () => connected(() => restorePurchases().then(readHistory)),
  status: () => connected(readHistory),
  watch,
};
