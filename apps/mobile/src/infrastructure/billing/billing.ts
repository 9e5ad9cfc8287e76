import type { ApiSchemas } from '@dayleaf/types';

import type { ApiClient } from '../api/api-client';

export type Subscription = ApiSchemas['SubscriptionSummary'];

export interface Offer {
  /** As the store formats it, such as "€2.99". */
  formattedPrice: string;
  period: 'month' | 'year';
}

export interface BillingAccount {
  /** Attached to each purchase, so that its receipt serves only this account. */
  userId: string;
  api: ApiClient;
}

/**
 * - `verified`: the server accepted a receipt, which can be that of a lapsed subscription.
 * - `pending`: the store awaits a payment or an approval.
 * - `canceled`: the user closed the store's payment sheet.
 * - `notFound`: the store account has no subscription to restore.
 * - `unavailable`: the device has no usable store.
 */
export type StoreResult =
  | { outcome: 'verified'; subscription: Subscription }
  | { outcome: 'pending' | 'canceled' | 'notFound' | 'unavailable' };

/** The methods reject with an `ApiError` if the server fails, and with any error if the store does. */
export interface Billing {
  /** Resolves with null if the store is unavailable. */
  getOffer: () => Promise<Offer | null>;
  /** Resolves with the subscription that the server verified, or null if there never was one. */
  getStatus: (account: BillingAccount) => Promise<Subscription | null>;
  purchase: (account: BillingAccount) => Promise<StoreResult>;
  restore: (account: BillingAccount) => Promise<StoreResult>;
}
