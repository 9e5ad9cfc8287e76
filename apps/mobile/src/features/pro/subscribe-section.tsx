import { radii, sizes, spacing } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useIsSignedIn } from '../../infrastructure/session/session-hooks';
import { Banner } from '../../shared/components/banner';
import { Button } from '../../shared/components/button';
import { Skeleton, SkeletonShape, SkeletonText } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { useOffer } from './billing-queries';
import { STORE_NOTICES } from './store-notices';
import type { Checkout } from './use-checkout';

function OfferSkeleton() {
  return (
    <Skeleton>
      <SkeletonShape style={{ height: sizes.control, borderRadius: radii.control }} />
      <SkeletonText variant="caption" width="76%" style={{ alignSelf: 'center' }} />
    </Skeleton>
  );
}

/** The store's price and the renewal terms. */
function StoreOffer({ checkout }: { checkout: Checkout }) {
  const { data: offer, isPending, isError, refetch } = useOffer();
  const { notice, runningAction, startAction } = checkout;

  if (isPending) return <OfferSkeleton />;
  if (isError) {
    return (
      <Banner
        severity="warning"
        icon="offline"
        message="The price couldn’t be loaded. Check your connection."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (!offer) {
    return notice === STORE_NOTICES.unavailable ? null : <Banner {...STORE_NOTICES.unavailable} />;
  }

  const isPurchasing = runningAction === 'purchase';
  return (
    <View style={{ gap: spacing.sm }}>
      <Button
        label={
          isPurchasing ? 'Subscribing…' : `Subscribe · ${offer.formattedPrice} a ${offer.period}`
        }
        isBusy={isPurchasing}
        disabled={runningAction === 'restore' || notice === STORE_NOTICES.pending}
        onPress={() => startAction('purchase')}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Renews each {offer.period} until you cancel in your store account.
      </Text>
    </View>
  );
}

/** Loading the price is a network request, so a signed-out user sees no offer yet. */
export function SubscribeSection({ checkout }: { checkout: Checkout }) {
  if (useIsSignedIn()) return <StoreOffer checkout={checkout} />;
  return (
    <View style={{ gap: spacing.sm }}>
      <Button label="Sign in to get Pro" onPress={() => router.navigate('/sign-in')} />
      <Text variant="caption" color="textSecondary" align="center">
        You’ll see the price before you buy.
      </Text>
    </View>
  );
}
