import { router } from 'expo-router';

interface PhotoViewerTarget {
  mediaIds: readonly string[];
  /** A card's `authorId`. */
  ownerId?: string | null;
  initialIndex?: number;
}

export function openPhotoViewer({ mediaIds, ownerId, initialIndex = 0 }: PhotoViewerTarget): void {
  router.navigate({
    pathname: '/photo-viewer',
    params: { mediaIds: mediaIds.join(','), initialIndex, ...(ownerId && { ownerId }) },
  });
}
