import { useServices } from '../../infrastructure/services';
import { getPhotoPath, getSharedPhotoPath, type MediaVariant } from './media-paths';

export interface MediaSource {
  mediaId: string;
  /** A card's `authorId`. Null or undefined means the user's own photo. */
  ownerId?: string | null;
  variant: MediaVariant;
}

export function useMediaUri({ mediaId, ownerId, variant }: MediaSource): {
  uri: string | null;
  isDownloading: boolean;
} {
  const { files } = useServices();
  const path = ownerId
    ? getSharedPhotoPath(ownerId, mediaId, variant)
    : getPhotoPath(mediaId, variant);
  return { uri: files.hasFile(path) ? files.getUri(path) : null, isDownloading: false };
}
