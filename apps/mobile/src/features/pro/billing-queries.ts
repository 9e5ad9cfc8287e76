import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ApiError } from '../../infrastructure/api/api-error';
import type {
  BillingAccount,
  Offer,
  StoreResult,
  Subscription,
} from '../../infrastructure/billing/billing';
import { useServices } from '../../infrastructure/services';
import type { Session } from '../../infrastructure/session/session';
import {
  SERVER_QUERY_KEY,
  useIsSignedIn,
  useSession,
} from '../../infrastructure/session/session-hooks';
import { withSystemUi } from '../../infrastructure/system-ui/system-ui-tracker';
import { PROFILE_QUERY_KEY } from '../account/profile-queries';
import { hasActivePro } from './use-plan-limits';

const SUBSCRIPTION_QUERY_KEY = [SERVER_QUERY_KEY, 'subscription'];
const OFFER_QUERY_KEY = ['store-offer'];

export type StoreAction = 'purchase' | 'restore';

export function requireBillingAccount(session: Session): BillingAccount {
  const { api, profile, status } = session.state.getState();
  if (!api) throw new ApiError('unauthorized', `no billing account while status=${status}`);
  return { api, userId: profile.id };
}

/** The cached profile holds the last known status, which applies while the server is unreachable. */
export async function cacheProUntil(session: Session, proUntil: string | null): Promise<void> {
  const { profile } = session.state.getState();
  if (!profile) return;
  await session.updateProfile({ ...profile, proUntil, isPro: hasActivePro({ proUntil }) });
}

/** Refreshes on mount, on reconnect and on a return to the foreground. */
export function useSubscription(): UseQueryResult<Subscription | null> {
  const { billing } = useServices();
  const session = useSession();
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    async queryFn({ signal }) {
      const subscription = await billing.getStatus(requireBillingAccount(session));
      if (!signal.aborted) await cacheProUntil(session, subscription?.proUntil ?? null);
      return subscription;
    },
    enabled: useIsSignedIn(),
    retry: false,
  });
}

export function useOffer(): UseQueryResult<Offer | null> {
  const { billing } = useServices();
  return useQuery({
    queryKey: OFFER_QUERY_KEY,
    queryFn: () => billing.getOffer(),
    refetchOnReconnect: true,
    retry: false,
  });
}

export function useStoreMutation(): UseMutationResult<StoreResult, Error, StoreAction> {
  const { billing } = useServices();
  const session = useSession();
  const queryClient = useQueryClient();

  async function applySubscription(subscription: Subscription): Promise<void> {
    // Closing the store's sheet refreshes both queries, whose responses can predate the receipt.
    await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
    await queryClient.cancelQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
    queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, subscription);
    await cacheProUntil(session, subscription.proUntil);
  }

  return useMutation({
    async mutationFn(action: StoreAction) {
      const result = await withSystemUi(billing[action])(requireBillingAccount(session));
      if (result.outcome === 'verified') await applySubscription(result.subscription);
      return result;
    },
  });
}
