import { textVariants, type ColorName, type TextVariant } from '@dayleaf/tokens';
import { createContext, use } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '../theme/theme';

/** The phone's text size setting. With `useWindowDimensions`, each `Text` would add a listener. */
export const SystemFontScaleContext = createContext(1);

/** Limits the system font scale in containers that cannot grow, such as cards and the tab bar. */
export const MaxFontScaleContext = createContext(2);

/** The factor by which `Text` is enlarged at this position in the tree. */
export function useFontScale(maxFontScale?: number | null): number {
  const inheritedMaxFontScale = use(MaxFontScaleContext);
  return Math.min(use(SystemFontScaleContext), maxFontScale ?? inheritedMaxFontScale);
}

type FontMetrics = Pick<TextStyle, 'fontSize' | 'lineHeight'>;

function scaleFontMetrics({ fontSize, lineHeight }: FontMetrics, scale: number): FontMetrics {
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale(maxFontSizeMultiplier);
  const font = textVariants[variant];
  const isScaled = allowFontScaling && fontScale !== 1;
  return (
    <NativeText
      // Android's own scaling applies `maxFontSizeMultiplier` to `fontSize` but not to `lineHeight`.
      allowFontScaling={false}
      style={[
        font,
        { color: colors[color], textAlign: align },
        style,
        isScaled && scaleFontMetrics({ ...font, ...StyleSheet.flatten(style) }, fontScale),
      ]}
      {...props}
    />
  );
}
