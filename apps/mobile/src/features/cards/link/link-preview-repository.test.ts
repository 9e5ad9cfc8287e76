import { createNodeSqlDriver } from '../../../../test/node-sql-driver';
import { createTestStore } from '../../../../test/test-store';
import { listPendingLinks } from './link-preview-repository';

describe('listPendingLinks', () => {
  it('reads the partial index instead of every card', async () => {
    const driver = createNodeSqlDriver();
    const runStatement = jest.spyOn(driver, 'runStatement');
    const store = await createTestStore({ driver });
    await store.read((connection) =>
      listPendingLinks(connection, { userId: 'user', timestamp: '2027-01-08T09:00:00Z', limit: 1 }),
    );
    const [statement, parameters] = runStatement.mock.lastCall;

    const plan = await driver.runStatement(`EXPLAIN QUERY PLAN ${statement}`, parameters);

    expect(plan.flat()).toContain('SCAN cards USING INDEX links_without_title');
  });
});
