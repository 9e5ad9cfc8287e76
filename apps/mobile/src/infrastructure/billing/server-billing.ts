import type { Billing } from './billing';
import { fetchSubscription } from './billing-api';

/** Reads the verified subscription, and sells nothing. docs/billing.md describes a store adapter. */
export const serverBilling: Billing = {
  getOffer: async () => null,
  getStatus: ({ api }) => fetchSubscription(api),
  purchase: async () => ({ outcome: 'unavailable' }),
  restore: async () => ({ outcome: 'unavailable' }),
};
