import type { RemotePhoto } from '../media-paths';
import type { MediaDependencies } from '../photo-storage';
import type { TransferProgress } from '../transfer-progress';

/** Both methods reject when the request fails. */
export interface MediaApi {
  /** Resolves with the resolution of the server's copy, or `tooLarge` if it refuses `file`. */
  uploadPhoto: (
    mediaId: string,
    file: Blob,
    signal: AbortSignal,
  ) => Promise<'full' | 'reduced' | 'tooLarge'>;
  /** Resolves with null if the photo is not uploaded yet or not shared with the user. */
  downloadPhoto: (
    photo: RemotePhoto,
    signal: AbortSignal,
  ) => Promise<Uint8Array<ArrayBuffer> | null>;
}

export interface TransferContext extends MediaDependencies {
  api: MediaApi;
  userId: string;
  /** Aborted at sign-out. From then on a transfer sends and stores nothing. */
  signal: AbortSignal;
  isOnline: () => boolean;
  hasFullResolutionBackup: () => boolean;
  onProgress: (direction: 'upload' | 'download', progress: TransferProgress | null) => void;
}

/** This many failures in a row indicate an outage or a full disk, so a queue waits for its retry. */
export const MAX_CONSECUTIVE_FAILURES = 3;

export function canTransfer({ signal, isOnline }: TransferContext): boolean {
  return !signal.aborted && isOnline();
}
