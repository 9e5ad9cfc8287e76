import type { JournalWriter } from '../src/infrastructure/journal/journal-store';
import { createNodeSqlDriver } from './node-sql-driver';
import { addTestCard, createTestStore } from './test-store';

/** Returns the steps of SQLite's plan for every statement that `operation` runs. */
export async function listPlanSteps(
  operation: (writer: JournalWriter) => Promise<unknown>,
): Promise<string[]> {
  const driver = createNodeSqlDriver();
  const store = await createTestStore({ driver });
  await addTestCard(store, 'note', { date: '2020-01-01' });
  const runStatement = jest.spyOn(driver, 'runStatement');
  await store.write(operation);
  const plans = await Promise.all(
    runStatement.mock.calls.map(([statement, parameters]) =>
      driver.runStatement(`EXPLAIN QUERY PLAN ${statement}`, parameters),
    ),
  );
  return plans.flat().map((row) => String(row.at(-1)));
}
