import { fontFamilies } from '@dayleaf/tokens';
// Each weight is imported by subpath: a package's index would bundle all of its font files.
import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';

export const fontSources = {
  [fontFamilies.display]: Newsreader_400Regular,
  [fontFamilies.displayMedium]: Newsreader_500Medium,
  [fontFamilies.body]: Inter_400Regular,
  [fontFamilies.bodySemiBold]: Inter_600SemiBold,
  [fontFamilies.mono]: DMMono_500Medium,
};
