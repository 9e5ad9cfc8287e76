import { ApiError } from '../../infrastructure/api/api-error';
import { describeBackup, getBackupFailure } from './backup-status';

function getLabel({ changeCount = 0, photoCount = 0, hasSynced = true, ...conditions }) {
  const failure = getBackupFailure({
    isExpired: false,
    isOnline: true,
    error: null,
    ...conditions,
  });
  return describeBackup({ failure, pendingCounts: { changeCount, photoCount }, hasSynced }).label;
}

describe('describeBackup', () => {
  it.each([
    ['Backed up', {}],
    ['Checking…', { hasSynced: false }],
    ['2 changes and 1 photo waiting', { changeCount: 2, photoCount: 1 }],
    ['1,000+ changes waiting', { changeCount: 1001 }],
    ['Offline · 1 change waiting', { isOnline: false, changeCount: 1 }],
    ['Can’t connect', { error: new ApiError('unreachable', 'timeout') }],
    ['Backup paused', { error: new Error('database or disk is full') }],
    ['Sign in again', { isExpired: true, changeCount: 1 }],
  ])('says "%s"', (expected, state) => {
    expect(getLabel(state)).toBe(expected);
  });
});
