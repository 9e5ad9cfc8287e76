import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './sharing';

export const expoSharing: Sharing = {
  async shareFile(uri, mimeType) {
    await shareAsync(uri, { mimeType });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
