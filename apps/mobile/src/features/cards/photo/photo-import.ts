import { UnreadableImageError } from '../../../infrastructure/photos/image-processor';
import { formatCount } from '../../../shared/text/format-count';
import { storePhoto, type MediaDependencies } from '../../media/photo-storage';

/**
 * Stores `uris` one at a time, which keeps one decoded bitmap in memory. A failure does not stop
 * the rest. Resolves with the errors.
 */
export async function importPhotos(
  dependencies: MediaDependencies,
  uris: readonly string[],
  onStored: (mediaId: string) => void,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const uri of uris) {
    try {
      onStored(await storePhoto(dependencies, uri));
    } catch (error) {
      errors.push(error);
    }
  }
  return errors;
}

export function describeImportErrors(errors: readonly unknown[]): string | undefined {
  if (errors.length === 0) return undefined;
  const subject = formatCount(errors.length, 'photo');
  return errors.every((error) => error instanceof UnreadableImageError)
    ? `${subject} couldn’t be opened. Try choosing another.`
    : `${subject} couldn’t be added. Check that your phone has free space, then try again.`;
}
