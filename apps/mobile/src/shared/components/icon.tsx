import type { ColorName } from '@dayleaf/tokens';
import { MaterialSymbols_400Regular_Filled } from '@expo-google-fonts/material-symbols/400Regular_Filled';
import { SymbolView } from 'expo-symbols';
import { PixelRatio, Platform } from 'react-native';

import { useTheme } from '../theme/theme';
import { ICON_SYMBOLS, type IconName, type IconSymbols } from './icon-symbols';

const FILLED_WEIGHT = {
  ios: 'regular',
  android: { name: 'MaterialSymbols_400Regular_Filled', font: MaterialSymbols_400Regular_Filled },
} as const;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with a value that does not depend on the theme. */
  tintColor?: string;
  isFilled?: boolean;
}

export function Icon({ name, size = 22, color = 'textPrimary', tintColor, isFilled }: IconProps) {
  const { colors } = useTheme();
  const { ios, iosFilled = ios, material }: IconSymbols = ICON_SYMBOLS[name];
  // On Android the symbol is text, which the font scale would enlarge until its frame clips it.
  const symbolSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <SymbolView
      aria-hidden
      name={{ ios: isFilled ? iosFilled : ios, android: material, web: material }}
      size={symbolSize}
      tintColor={tintColor ?? colors[color]}
      weight={isFilled ? FILLED_WEIGHT : undefined}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    />
  );
}
