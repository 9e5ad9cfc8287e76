import type { ApiSchemas, Profile } from '@dayleaf/types';
import { addDays } from 'date-fns/addDays';

function buildSubscriptionResponse({ isPro, proUntil }: Profile): Response {
  const status = isPro ? 'active' : 'canceled';
  return Response.json({
    subscription: proUntil
      ? { store: 'apple', status, currentPeriodEnd: proUntil, proUntil }
      : null,
  } satisfies ApiSchemas['SubscriptionResponse']);
}

/** An `active` receipt grants 30 days, and any other ended yesterday. */
export const FAKE_BILLING_ROUTES = {
  'GET /billing/subscription': (_request: Request, profile: Profile): Response =>
    buildSubscriptionResponse(profile),
  async 'POST /billing/receipts'(request: Request, profile: Profile): Promise<Response> {
    const { receipt } = (await request.json()) as ApiSchemas['ReceiptRequest'];
    profile.isPro = receipt.startsWith('dev:active:');
    profile.proUntil = addDays(new Date(), profile.isPro ? 30 : -1).toISOString();
    return buildSubscriptionResponse(profile);
  },
};
