import type { ApiSchemas } from '@dayleaf/types';

import type { ApiClient } from '../api/api-client';
import { getApiErrorCode } from '../api/api-error';
import type { StoreResult, Subscription } from './billing';

export async function fetchSubscription(api: ApiClient): Promise<Subscription | null> {
  const { subscription } = await api.request((http) => http.GET('/billing/subscription'));
  return subscription;
}

export function buildStoreResult(subscription: Subscription | null): StoreResult {
  return subscription ? { outcome: 'verified', subscription } : { outcome: 'notFound' };
}

export async function submitReceipt(
  api: ApiClient,
  body: ApiSchemas['ReceiptRequest'],
): Promise<StoreResult> {
  try {
    const { subscription } = await api.request((http) => http.POST('/billing/receipts', { body }));
    return buildStoreResult(subscription);
  } catch (error) {
    if (getApiErrorCode(error) === 'purchase_pending') return { outcome: 'pending' };
    throw error;
  }
}
