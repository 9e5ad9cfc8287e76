/** How long a system picker or share sheet may stay open before the journal locks behind it. */
export const SYSTEM_UI_TIMEOUT_MS = 60_000;

export type LockState =
  | { status: 'unlocked' }
  /** The journal is hidden, and shows again without authentication until `lockTime`. */
  | { status: 'covered'; lockTime: number }
  /** A `pending` prompt opens when the app is next active; a `dismissed` one only on request. */
  | { status: 'locked'; prompt: 'pending' | 'open' | 'dismissed' };

export type LockEvent =
  | { type: 'becameInactive' | 'unlockRequested' | 'authenticated' | 'rejected' }
  | { type: 'becameActive'; time: number }
  | { type: 'enteredBackground'; time: number; isCausedBySystemUi: boolean };

export const UNLOCKED_STATE: LockState = { status: 'unlocked' };
export const LOCKED_STATE: LockState = { status: 'locked', prompt: 'pending' };
const PROMPTING_STATE: LockState = { status: 'locked', prompt: 'open' };

export function isPrompting(state: LockState): boolean {
  return state.status === 'locked' && state.prompt === 'open';
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'becameInactive':
      return state.status === 'unlocked' ? { status: 'covered', lockTime: Infinity } : state;
    case 'enteredBackground':
      // Android's passcode prompt moves the app to the background; prompting again would loop.
      if (isPrompting(state)) return state;
      if (state.status === 'locked' || !event.isCausedBySystemUi) return LOCKED_STATE;
      return { status: 'covered', lockTime: event.time + SYSTEM_UI_TIMEOUT_MS };
    case 'becameActive':
      if (state.status === 'covered') {
        return event.time < state.lockTime ? UNLOCKED_STATE : PROMPTING_STATE;
      }
      return state.status === 'locked' && state.prompt === 'pending' ? PROMPTING_STATE : state;
    case 'unlockRequested':
      return PROMPTING_STATE;
    case 'authenticated':
      return UNLOCKED_STATE;
    case 'rejected':
      return { status: 'locked', prompt: 'dismissed' };
  }
}
