import { sizes, spacing, textVariants } from '@dayleaf/tokens';
import { View } from 'react-native';

import { useApiClient } from '../../infrastructure/session/session-hooks';
import { Banner } from '../../shared/components/banner';
import { Button } from '../../shared/components/button';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { useOffer } from './billing-queries';
import { STORE_NOTICES } from './store-notices';
import type { Checkout } from './use-checkout';

/** The store's price and the renewal terms. */
export function SubscribeSection({ checkout }: { checkout: Checkout }) {
  const { data: offer, isPending, isError, refetch } = useOffer();
  const isSignedIn = useApiClient() !== null;
  const { notice, runningAction, startAction } = checkout;

  if (isPending)
    return <Skeleton blockHeights={[sizes.control, textVariants.caption.lineHeight]} />;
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
        {!isSignedIn && ' You’ll sign in first, so Pro works on all your phones.'}
      </Text>
    </View>
  );
}
