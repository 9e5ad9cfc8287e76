import { randomUUID } from 'expo-crypto';

import { openExpoSqlDriver } from './database/expo-sql-driver';
import { expoFileStorage } from './files/expo-file-storage';
import type { Services } from './services';
import { expoSharing } from './sharing/expo-sharing';

export const deviceServices: Services = {
  openSqlDriver: openExpoSqlDriver,
  createUuid: randomUUID,
  files: expoFileStorage,
  sharing: expoSharing,
};
