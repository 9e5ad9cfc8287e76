import type { ApiClient } from '../../../infrastructure/api/api-client';
import { ApiError, getApiErrorCode } from '../../../infrastructure/api/api-error';
import type { MediaApi } from './transfer-context';

/** Allows a 10 MB photo at about 300 kbit/s. */
const FULL_PHOTO_TIMEOUT_MS = 300_000;

function isTooLargeError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === 413 || error.code === 'image_too_large';
}

export function createMediaApi(client: ApiClient): MediaApi {
  return {
    async uploadPhoto(mediaId, file, signal) {
      const form = new FormData();
      form.append('mediaId', mediaId);
      form.append('file', file);
      try {
        const { resolution } = await client.request(
          // The generated type declares the binary part as a string; `form` is what is sent.
          (http) =>
            http.POST('/media', { body: { mediaId, file: '' }, bodySerializer: () => form }),
          { signal, timeoutMs: FULL_PHOTO_TIMEOUT_MS },
        );
        return resolution;
      } catch (error) {
        if (isTooLargeError(error)) return 'tooLarge';
        throw error;
      }
    },
    async downloadPhoto({ ownerId, mediaId, variant }, signal) {
      const params = { path: { key: `${ownerId}_${mediaId}` }, query: { variant } };
      try {
        const buffer = await client.request(
          (http) => http.GET('/media/{key}', { params, parseAs: 'arrayBuffer' }),
          { signal, timeoutMs: variant === 'full' ? FULL_PHOTO_TIMEOUT_MS : undefined },
        );
        return new Uint8Array(buffer);
      } catch (error) {
        if (getApiErrorCode(error) === 'media_not_found') return null;
        throw error;
      }
    },
  };
}
