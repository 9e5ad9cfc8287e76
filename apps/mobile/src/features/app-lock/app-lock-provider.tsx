import { useEffect, useReducer, type Dispatch, type PropsWithChildren } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';

import type { DeviceSecurity } from '../../infrastructure/device-security/device-security';
import {
  updatePreferences,
  usePreferences,
} from '../../infrastructure/preferences/preferences-store';
import { useServices } from '../../infrastructure/services';
import { isSystemUiOpen } from '../../infrastructure/system-ui/system-ui-tracker';
import { showDialog } from '../../shared/feedback/feedback';
import { createRequiredContext } from '../../shared/react/required-context';
import {
  isPrompting,
  LOCKED_STATE,
  reduceLockState,
  UNLOCKED_STATE,
  type LockEvent,
  type LockState,
} from './lock-state';

interface AppLock {
  status: LockState['status'];
  requestUnlock: () => void;
}

const [AppLockContext, useAppLock] = createRequiredContext<AppLock>('AppLockContext');
export { useAppLock };

function subscribeToAppState(dispatch: Dispatch<LockEvent>): () => void {
  if (AppState.currentState === 'active') dispatch({ type: 'becameActive', time: Date.now() });
  const subscription = AppState.addEventListener('change', (appState) => {
    const time = Date.now();
    // On iOS, system UI leaves the app in the foreground, so `background` means that the user left.
    const isCausedBySystemUi = Platform.OS === 'android' && isSystemUiOpen();
    if (appState === 'active') dispatch({ type: 'becameActive', time });
    if (appState === 'inactive') dispatch({ type: 'becameInactive' });
    if (appState === 'background') {
      dispatch({ type: 'enteredBackground', time, isCausedBySystemUi });
    }
  });
  return () => subscription.remove();
}

/** Removing a device's passcode requires that passcode, so the lock is turned off with it. */
async function authorizeUnlock(deviceSecurity: DeviceSecurity): Promise<boolean> {
  const result = await deviceSecurity.authenticateOwner('Unlock your journal');
  if (result === 'unavailable') {
    updatePreferences({ isAppLockEnabled: false });
    void showDialog({
      title: 'App lock is off',
      message:
        'This phone no longer has a passcode. Set one, then turn app lock on again in Settings.',
      icon: 'lock',
      severity: 'warning',
      dismissLabel: 'Got it',
    });
  }
  return result !== 'rejected';
}

export function AppLockProvider({ children }: PropsWithChildren) {
  const { deviceSecurity } = useServices();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const [state, dispatch] = useReducer(reduceLockState, isEnabled ? LOCKED_STATE : UNLOCKED_STATE);
  const { status } = state;
  const shouldPrompt = isPrompting(state);
  // The prompt that turns the lock off covers the journal, which `becameActive` must still undo.
  const shouldObserveAppState = isEnabled || status !== 'unlocked';

  useEffect(() => {
    if (shouldObserveAppState) return subscribeToAppState(dispatch);
  }, [shouldObserveAppState]);

  useEffect(() => {
    void deviceSecurity.setScreenPrivacy(isEnabled);
  }, [deviceSecurity, isEnabled]);

  useEffect(() => {
    if (!shouldPrompt) return;
    Keyboard.dismiss();
    authorizeUnlock(deviceSecurity).then(
      (isAuthorized) => dispatch({ type: isAuthorized ? 'authenticated' : 'rejected' }),
      () => dispatch({ type: 'rejected' }),
    );
  }, [deviceSecurity, shouldPrompt]);

  return (
    <AppLockContext value={{ status, requestUnlock: () => dispatch({ type: 'unlockRequested' }) }}>
      {children}
    </AppLockContext>
  );
}
