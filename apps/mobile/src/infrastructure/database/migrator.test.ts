import { createNodeSqlDriver } from '../../../test/node-sql-driver';
import { applyMigrations } from './migrator';

const CREATE_TABLE = 'CREATE TABLE numbers (value INTEGER)';
const INSERT_ROW = 'INSERT INTO numbers VALUES (1)';

describe('applyMigrations', () => {
  it('applies each migration once', async () => {
    const driver = createNodeSqlDriver();

    await applyMigrations(driver, [CREATE_TABLE, INSERT_ROW]);
    await applyMigrations(driver, [CREATE_TABLE, INSERT_ROW]);

    expect(await driver.runStatement('SELECT value FROM numbers', [])).toEqual([[1]]);
  });

  it('leaves no effect of a migration that fails halfway', async () => {
    const driver = createNodeSqlDriver();

    await expect(applyMigrations(driver, [CREATE_TABLE, `${INSERT_ROW}; INVALID`])).rejects.toThrow(
      'syntax error',
    );

    expect(await driver.runStatement('SELECT value FROM numbers', [])).toEqual([]);
  });

  it('rejects a database that a newer version wrote', async () => {
    const driver = createNodeSqlDriver();
    await applyMigrations(driver, [CREATE_TABLE, INSERT_ROW]);

    await expect(applyMigrations(driver, [CREATE_TABLE])).rejects.toThrow('user_version=2');
  });
});
