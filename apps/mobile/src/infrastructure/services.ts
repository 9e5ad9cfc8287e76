import { createRequiredContext } from '../shared/react/required-context';
import type { SqlDriver } from './database/sql-driver';
import type { FileStorage } from './files/file-storage';
import type { Camera } from './photos/camera';
import type { ImageProcessor } from './photos/image-processor';
import type { PhotoPicker } from './photos/photo-picker';
import type { Sharing } from './sharing/sharing';

/** Every boundary to the device and the network. An entry point supplies the implementations. */
export interface Services {
  openSqlDriver: () => Promise<SqlDriver>;
  createUuid: () => string;
  files: FileStorage;
  imageProcessor: ImageProcessor;
  photoPicker: PhotoPicker;
  camera: Camera;
  sharing: Sharing;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
