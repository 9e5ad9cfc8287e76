export const MEDIA_VARIANTS = ['thumbnail', 'full'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export interface RemotePhoto {
  ownerId: string;
  mediaId: string;
  variant: MediaVariant;
}

export const OWN_PHOTO_DIRECTORY = 'photos';
/** Photos of friends and box members, which sign-out removes. */
export const SHARED_PHOTO_DIRECTORY = 'shared-photos';

/** The path of one of the user's own photos, relative to the document directory. */
export function getPhotoPath(mediaId: string, variant: MediaVariant): string {
  return `${OWN_PHOTO_DIRECTORY}/${mediaId}-${variant}.jpg`;
}

/** The path of anyone's photo on the device of `userId`. */
export function getPhotoPathForUser(
  { ownerId, mediaId, variant }: RemotePhoto,
  userId: string | undefined,
): string {
  if (ownerId === userId) return getPhotoPath(mediaId, variant);
  return `${SHARED_PHOTO_DIRECTORY}/${ownerId}/${mediaId}-${variant}.jpg`;
}
