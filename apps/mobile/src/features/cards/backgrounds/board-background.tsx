import type { BackgroundPatternName } from '@dayleaf/tokens';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ColorSchemeContext, useTheme } from '../../../shared/theme/theme';
import { buildPatternPath, PATTERN_TILES } from './pattern-paths';
import { resolveBackground } from './resolve-background';

interface PatternArea {
  /** In points. Without it, the view is sized by its `style` and may be as large as the window. */
  size?: { width: number; height: number };
  patternScale?: number;
}

interface BackgroundPatternProps extends PatternArea {
  name: BackgroundPatternName;
  color: string | undefined;
}

function BackgroundPattern({ name, color, size, patternScale = 1 }: BackgroundPatternProps) {
  const windowSize = useWindowDimensions();
  const { width, height } = size ?? windowSize;
  const tile = PATTERN_TILES[name];
  const viewBoxWidth = width / patternScale;
  const viewBoxHeight = height / patternScale;
  const isFilled = tile.strokeWidth === undefined;
  return (
    <View aria-hidden style={styles.pattern}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}
        style={styles.canvas}
      >
        <Path
          d={buildPatternPath(tile, viewBoxWidth, viewBoxHeight)}
          fill={isFilled ? color : 'none'}
          stroke={isFilled ? 'none' : color}
          strokeWidth={tile.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

interface BoardBackgroundProps extends PatternArea, ViewProps {
  backgroundId: string;
}

/** Draws a board's background, and gives `children` the color scheme that is legible on it. */
export function BoardBackground({
  backgroundId,
  size,
  patternScale,
  style,
  children,
  ...props
}: BoardBackgroundProps) {
  const { color, patternName, patternColor, contentScheme } = resolveBackground(
    backgroundId,
    useTheme().scheme,
  );
  return (
    <View style={[{ backgroundColor: color }, size, style]} {...props}>
      {patternName && (
        <BackgroundPattern
          name={patternName}
          color={patternColor}
          size={size}
          patternScale={patternScale}
        />
      )}
      <ColorSchemeContext value={contentScheme}>{children}</ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  canvas: { position: 'absolute' },
});
