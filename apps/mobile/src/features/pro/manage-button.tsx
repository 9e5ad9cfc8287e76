import { Platform } from 'react-native';

import type { Subscription } from '../../infrastructure/billing/billing';
import { Button } from '../../shared/components/button';
import { openLink } from '../cards/link/open-link';

const MANAGEMENT_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const PLATFORM_STORE = Platform.OS === 'ios' ? 'apple' : 'google';

interface ManageButtonProps {
  /** The store that sold the subscription, which can be that of another platform. */
  store: Subscription['store'] | undefined;
  isPastDue: boolean;
}

export function ManageButton({ store = PLATFORM_STORE, isPastDue }: ManageButtonProps) {
  return (
    <Button
      label={isPastDue ? 'Update payment' : 'Manage subscription'}
      variant={isPastDue ? 'primary' : 'secondary'}
      icon="openExternal"
      onPress={() => openLink(MANAGEMENT_URLS[store])}
    />
  );
}
