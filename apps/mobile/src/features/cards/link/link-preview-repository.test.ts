import { listPlanSteps } from '../../../../test/query-plan';
import { listPendingLinks } from './link-preview-repository';

describe('listPendingLinks', () => {
  it('reads the partial index instead of every card', async () => {
    const steps = await listPlanSteps(({ connection, timestamp }) =>
      listPendingLinks(connection, { userId: 'user', timestamp, limit: 1 }),
    );

    expect(steps).toContain('SCAN cards USING INDEX links_without_title');
  });
});
