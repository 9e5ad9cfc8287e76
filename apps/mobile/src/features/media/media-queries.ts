import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import { useSessionState } from '../../infrastructure/session/session-hooks';
import { useActiveBackup } from './backup/backup-lifecycle';
import { getPhotoPath, getPhotoPathForUser, type MediaVariant } from './media-paths';
import { countPendingUploads } from './media-repository';

export const PENDING_UPLOAD_COUNT_KEY = 'pending-upload-count';
const MIN_POLL_INTERVAL_MS = 1000;
const MAX_POLL_INTERVAL_MS = 60_000;

export interface MediaSource {
  mediaId: string;
  /** A card's `authorId`. Null or undefined means the user's own photo. */
  ownerId?: string | null;
  variant: MediaVariant;
}

/** The URI of one file, downloaded if necessary. While it is null, the query polls. */
function usePhotoFile({
  mediaId,
  ownerId: authorId,
  variant,
}: MediaSource): UseQueryResult<string | null> {
  const { files } = useServices();
  const backup = useActiveBackup((state) => state.backup);
  const userId = useSessionState(({ profile }) => profile?.id);
  const ownerId = authorId ?? userId;
  const remotePhoto = ownerId === undefined ? null : { ownerId, mediaId, variant };
  const path = remotePhoto
    ? getPhotoPathForUser(remotePhoto, userId)
    : getPhotoPath(mediaId, variant);
  const findUri = () => (files.hasFile(path) ? files.getUri(path) : undefined);

  return useQuery({
    queryKey: ['photo-file', path, { canDownload: backup !== null }],
    queryFn: async () => {
      // A failed download shows the same placeholder as a photo that is not uploaded yet.
      if (remotePhoto) await backup?.downloadPhoto(remotePhoto).catch(() => false);
      return findUri() ?? null;
    },
    initialData: findUri,
    refetchOnReconnect: true,
    gcTime: 0,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) =>
      state.data === null &&
      Math.min(MIN_POLL_INTERVAL_MS * 2 ** state.dataUpdateCount, MAX_POLL_INTERVAL_MS),
  });
}

/** `uri` is the thumbnail's until the full photo has arrived, and null if neither is stored. */
export function useMediaUri(source: MediaSource): { uri: string | null; isDownloading: boolean } {
  const thumbnail = usePhotoFile({ ...source, variant: 'thumbnail' });
  const requestedVariant = usePhotoFile(source);
  return {
    uri: requestedVariant.data ?? thumbnail.data ?? null,
    isDownloading: requestedVariant.isPending,
  };
}

export function usePendingUploadCount(mediaIds: string[]): number {
  const { data: count = 0 } = useJournalQuery({
    queryKey: [PENDING_UPLOAD_COUNT_KEY, mediaIds],
    read: (connection) => countPendingUploads(connection, mediaIds),
  });
  return count;
}

export function invalidatePendingUploadCounts(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey.includes(PENDING_UPLOAD_COUNT_KEY),
  });
}
