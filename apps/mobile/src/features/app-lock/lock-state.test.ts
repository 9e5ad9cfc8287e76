import {
  isPrompting,
  LOCKED_STATE,
  reduceLockState,
  SYSTEM_UI_TIMEOUT_MS,
  UNLOCKED_STATE,
  type LockEvent,
} from './lock-state';

const INACTIVE: LockEvent = { type: 'becameInactive' };
const ACTIVE: LockEvent = { type: 'becameActive', time: 1000 };
const BACKGROUND: LockEvent = { type: 'enteredBackground', time: 0, isCausedBySystemUi: false };
const SYSTEM_UI: LockEvent = { ...BACKGROUND, isCausedBySystemUi: true };
const REJECTED: LockEvent = { type: 'rejected' };
const AUTHENTICATED: LockEvent = { type: 'authenticated' };

describe('an unlocked journal', () => {
  const applyEvents = (...events: LockEvent[]) => events.reduce(reduceLockState, UNLOCKED_STATE);

  it('locks without a prompt when the user leaves', () => {
    expect(applyEvents(INACTIVE, BACKGROUND)).toEqual({ status: 'locked', prompt: 'pending' });
  });

  it('prompts when the user returns', () => {
    expect(isPrompting(applyEvents(BACKGROUND, ACTIVE))).toBe(true);
  });

  it.each([INACTIVE, SYSTEM_UI])('is covered while system UI causes $type', (event) => {
    expect(applyEvents(event).status).toBe('covered');
  });

  it.each([INACTIVE, SYSTEM_UI])('needs no prompt after system UI caused $type', (event) => {
    expect(applyEvents(event, ACTIVE).status).toBe('unlocked');
  });

  it('prompts after system UI that stayed open beyond the timeout', () => {
    expect(isPrompting(applyEvents(SYSTEM_UI, { ...ACTIVE, time: SYSTEM_UI_TIMEOUT_MS }))).toBe(
      true,
    );
  });
});

describe('a locked journal', () => {
  const applyEvents = (...events: LockEvent[]) =>
    [ACTIVE, ...events].reduce(reduceLockState, LOCKED_STATE);

  it.each([
    ['before', [SYSTEM_UI, REJECTED, ACTIVE]],
    ['after', [SYSTEM_UI, ACTIVE, REJECTED]],
  ])('does not prompt again when a rejection arrives %s the app is active', (_order, events) => {
    expect(applyEvents(...events)).toEqual({ status: 'locked', prompt: 'dismissed' });
  });

  it.each([
    ['before', [SYSTEM_UI, AUTHENTICATED, ACTIVE]],
    ['after', [SYSTEM_UI, ACTIVE, AUTHENTICATED]],
  ])('unlocks when authentication succeeds %s the app is active', (_order, events) => {
    expect(applyEvents(...events).status).toBe('unlocked');
  });

  it('prompts on the next return after a rejection', () => {
    expect(isPrompting(applyEvents(REJECTED, BACKGROUND, ACTIVE))).toBe(true);
  });

  it.each([INACTIVE, SYSTEM_UI])('stays locked after system UI caused $type', (event) => {
    expect(applyEvents(REJECTED, event, ACTIVE).status).toBe('locked');
  });
});
