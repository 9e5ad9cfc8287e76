import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { withSystemUi } from '../system-ui/system-ui-tracker';
import type { Sharing } from './sharing';

export const expoSharing: Sharing = {
  shareFile: withSystemUi((uri, mimeType) => shareAsync(uri, { mimeType })),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
