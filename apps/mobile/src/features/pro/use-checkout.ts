import { router } from 'expo-router';

import { useIsSignedIn } from '../../infrastructure/session/session-hooks';
import { showToast } from '../../shared/feedback/feedback';
import { playHaptic } from '../../shared/feedback/haptics';
import { useAnnouncement } from '../../shared/feedback/use-announcement';
import { navigateBack } from '../../shared/navigation/navigate-back';
import { useStoreMutation, type StoreAction } from './billing-queries';
import {
  describeStoreError,
  describeStoreResult,
  isProGranted,
  type StoreNotice,
} from './store-notices';

const SUCCESS_MESSAGES = { purchase: 'Welcome to Pro', restore: 'Pro is restored' };

export interface Checkout {
  runningAction: StoreAction | undefined;
  /** Why the last action did not grant Pro. */
  notice: StoreNotice | null;
  startAction: (action: StoreAction) => void;
}

/** Opens sign-in if needed. Once Pro is granted, it returns to the screen that the user came from. */
export function useCheckout(): Checkout {
  const isSignedIn = useIsSignedIn();
  const { mutate, isPending, variables, data: result, error } = useStoreMutation();
  const resultNotice = result ? describeStoreResult(result) : null;
  const notice = error ? describeStoreError(error) : resultNotice;
  useAnnouncement(notice?.message);

  function finishAction(action: StoreAction): void {
    playHaptic('success');
    showToast({ message: SUCCESS_MESSAGES[action] });
    navigateBack();
  }

  function startAction(action: StoreAction): void {
    if (isPending) return;
    // The action does not resume after sign-in, because the account may already have Pro.
    if (!isSignedIn) router.navigate('/sign-in');
    else {
      mutate(action, { onSuccess: (newResult) => isProGranted(newResult) && finishAction(action) });
    }
  }

  return { runningAction: isPending ? variables : undefined, notice, startAction };
}
