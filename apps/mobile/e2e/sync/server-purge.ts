import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { DATABASE_SUFFIX, REPOSITORY_ROOT } from '../support/environment';

/** Runs the purge that the server would start within ten minutes. */
export async function runServerPurge(): Promise<void> {
  const command = ['python', '-m', 'tests.processes.purge_worker', DATABASE_SUFFIX];
  await promisify(execFile)('poetry', ['-C', 'apps/server', 'run', ...command], {
    cwd: REPOSITORY_ROOT,
  });
}
