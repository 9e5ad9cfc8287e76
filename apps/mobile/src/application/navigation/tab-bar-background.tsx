import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../shared/theme/theme';

const NOTCH_RADIUS = 34;
const CORNER_RADIUS = 12;

/** The bar's surface, with a notch whose center is `CORNER_RADIUS` below the top edge. */
export function TabBarBackground({ height }: { height: number }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const corner = `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${CORNER_RADIUS}`;
  const notch = `a${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${2 * NOTCH_RADIUS} 0`;
  const notchStart = width / 2 - NOTCH_RADIUS - CORNER_RADIUS;
  // The path extends past the sides and the bottom, so that only its top edge shows a stroke.
  const path = `M-1 .5H${notchStart}${corner} ${CORNER_RADIUS}${notch}${corner} ${-CORNER_RADIUS}H${width + 1}V${height + 1}H-1z`;
  return (
    <Svg aria-hidden width={width} height={height} style={styles.background}>
      <Path d={path} fill={colors.surface} stroke={colors.border} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', bottom: 0 },
});
