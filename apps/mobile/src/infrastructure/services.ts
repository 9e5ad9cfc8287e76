import { createRequiredContext } from '../shared/react/required-context';
import type { SqlDriver } from './database/sql-driver';
import type { FileStorage } from './files/file-storage';
import type { Sharing } from './sharing/sharing';

/** Every boundary to the device and the network. An entry point supplies the implementations. */
export interface Services {
  openSqlDriver: () => Promise<SqlDriver>;
  createUuid: () => string;
  files: FileStorage;
  sharing: Sharing;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
