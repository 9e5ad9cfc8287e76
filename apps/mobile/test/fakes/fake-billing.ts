import type {
  Billing,
  BillingAccount,
  StoreResult,
} from '../../src/infrastructure/billing/billing';
import {
  buildStoreResult,
  fetchSubscription,
  submitReceipt,
} from '../../src/infrastructure/billing/billing-api';
import { serverBilling } from '../../src/infrastructure/billing/server-billing';

export type FakeReceiptState = 'active' | 'canceled' | 'past_due' | 'on_hold' | 'lapsed';
export type FakeStoreResponse =
  'success' | 'pending' | 'canceled' | 'failure' | 'unavailable' | 'unreachable' | 'unresponsive';

interface FakeBillingOptions {
  getStoreResponse?: () => FakeStoreResponse;
  /** A subscription that only the store knows. Without one, `restore` returns the server's. */
  restorableState?: FakeReceiptState;
}

/** Each account has one reference, so a later receipt updates its subscription. */
export function submitFakeReceipt(
  { api, userId }: BillingAccount,
  state: FakeReceiptState,
): Promise<StoreResult> {
  return submitReceipt(api, { store: 'apple', receipt: `dev:${state}:${userId}` });
}

/** A store whose receipts the dev server and the fake API server accept. */
export function createFakeBilling({
  getStoreResponse = () => 'success',
  restorableState,
}: FakeBillingOptions = {}): Billing {
  async function connectToStore() {
    const response = getStoreResponse();
    if (response === 'unreachable') throw new Error('the fake store is unreachable');
    return response === 'unresponsive' ? new Promise<never>(() => undefined) : response;
  }

  async function callStore(getResult: () => Promise<StoreResult>): Promise<StoreResult> {
    const response = await connectToStore();
    if (response === 'failure') throw new Error('the fake store responded with a failure');
    return response === 'success' ? getResult() : { outcome: response };
  }

  return {
    getOffer: async () =>
      (await connectToStore()) === 'unavailable'
        ? null
        : { formattedPrice: '€2.99', period: 'month' },
    getStatus: serverBilling.getStatus,
    purchase: (account) => callStore(() => submitFakeReceipt(account, 'active')),
    restore: (account) =>
      callStore(async () =>
        restorableState
          ? submitFakeReceipt(account, restorableState)
          : buildStoreResult(await fetchSubscription(account.api)),
      ),
  };
}
