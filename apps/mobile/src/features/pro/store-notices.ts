import { ApiError } from '../../infrastructure/api/api-error';
import type { StoreResult } from '../../infrastructure/billing/billing';
import type { IconName } from '../../shared/components/icon-symbols';
import type { Severity } from '../../shared/feedback/severity';
import { hasActivePro } from './use-plan-limits';

export interface StoreNotice {
  severity: Severity;
  icon: IconName;
  message: string;
}

export const STORE_NOTICES = {
  pending: {
    severity: 'warning',
    icon: 'clock',
    message: 'Your payment is waiting for approval. Pro starts as soon as it goes through.',
  },
  canceled: { severity: 'info', icon: 'info', message: 'Cancelled. You haven’t been charged.' },
  notFound: {
    severity: 'info',
    icon: 'info',
    message: 'This store account has no active subscription to restore.',
  },
  unavailable: {
    severity: 'warning',
    icon: 'info',
    message: 'The store isn’t available, so Pro can’t be bought or restored here.',
  },
} satisfies Record<string, StoreNotice>;

const REFUSAL_MESSAGES: Record<string, string> = {
  receipt_in_use: 'This subscription belongs to another Dayleaf account. Sign in to that one.',
  invalid_receipt: 'The store couldn’t confirm this purchase. Check it in your store account.',
};

export function isProGranted(result: StoreResult): boolean {
  return result.outcome === 'verified' && hasActivePro(result.subscription);
}

/** Returns null for a `result` that grants Pro. */
export function describeStoreResult(result: StoreResult): StoreNotice | null {
  if (isProGranted(result)) return null;
  return STORE_NOTICES[result.outcome === 'verified' ? 'notFound' : result.outcome];
}

export function describeStoreError(error: Error): StoreNotice {
  // An ApiError concerns the receipt, so the store may already have charged the user.
  const message =
    error instanceof ApiError
      ? (REFUSAL_MESSAGES[error.code ?? ''] ??
        'We couldn’t confirm your purchase yet. Check your connection, then tap Restore.')
      : 'The store couldn’t finish that. Please try again.';
  return { severity: 'danger', icon: 'alert', message };
}
