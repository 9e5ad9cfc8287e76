import { describeSyncProgress } from './backup-progress';

describe('describeSyncProgress', () => {
  const status = { lastSyncedAt: '2027-01-08T09:00:00.000Z', error: null };

  it('shows nothing for a small sync', () => {
    const progress = { phase: 'push', sentCount: 0, totalCount: 3 };

    expect(describeSyncProgress({ ...status, progress })).toBeNull();
  });

  it('shows the percentage of a large upload', () => {
    const progress = { phase: 'push', sentCount: 500, totalCount: 2000 };

    expect(describeSyncProgress({ ...status, progress })).toMatchObject({ detail: '25%' });
  });

  it('shows nothing for a retry that has transferred nothing', () => {
    const progress = { phase: 'push', sentCount: 0, totalCount: 2000 };

    expect(describeSyncProgress({ ...status, progress, error: new Error('offline') })).toBeNull();
  });
});
