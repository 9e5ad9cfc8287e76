import { launchImageLibraryAsync } from 'expo-image-picker';
import { z } from 'zod/v3';

import type { PhotoPicker } from './photo-picker';

const permissionErrorSchema = z.object({ code: z.string().includes('PERMISSION') });

/** The picker runs outside the app's process, so no permission is requested in advance. */
export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(selectionLimit) {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      });
      return assets?.map(({ uri }) => uri) ?? [];
    } catch (error) {
      if (permissionErrorSchema.safeParse(error).success) return 'denied';
      throw error;
    }
  },
};
