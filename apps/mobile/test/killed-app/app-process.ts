// The entry point of a child process that runs one task and kills itself inside a transaction.
import { applyMigrations } from '../../src/infrastructure/database/migrator';
import type { SqlDriver } from '../../src/infrastructure/database/sql-driver';
import { createFakeTokenStorage } from '../fakes/fake-token-storage';
import { createNodeSqlDriver } from '../node-sql-driver';
import { launchSyncDevice } from '../sync-device';
import { createArchiveDevice, importFile } from '../test-archive';
import { createTestStore } from '../test-store';

type AppTask =
  | { name: 'migrate'; migrations: string[] }
  | { name: 'sync'; apiUrl: string; token: string }
  | { name: 'import'; fileText: string };

export interface AppProcessOptions {
  databasePath: string;
  task: AppTask;
  /** The number of transactions that commit. The process dies before the commit of the next. */
  commitCount: number;
}

function createKillingDriver({ databasePath, commitCount }: AppProcessOptions): SqlDriver {
  const driver = createNodeSqlDriver(databasePath);
  let remainingCommitCount = commitCount;
  return {
    ...driver,
    async runScript(script) {
      if (script === 'COMMIT' && remainingCommitCount-- === 0) process.kill(process.pid, 'SIGKILL');
      // With the app's large cache, no uncommitted page would reach the disk.
      await driver.runScript(`PRAGMA cache_size = 1; ${script}`);
    },
  };
}

async function runTask(driver: SqlDriver, task: AppTask): Promise<unknown> {
  switch (task.name) {
    case 'migrate':
      return applyMigrations(driver, task.migrations);
    case 'sync': {
      const tokenStorage = createFakeTokenStorage(task.token);
      return launchSyncDevice({ driver, tokenStorage, fetch, apiUrl: task.apiUrl });
    }
    case 'import': {
      const store = await createTestStore({ driver });
      return importFile({ ...(await createArchiveDevice()), store }, task.fileText);
    }
  }
}

process.once('message', (options: AppProcessOptions) => {
  void runTask(createKillingDriver(options), options.task);
});
