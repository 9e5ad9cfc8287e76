import { staticColors } from '@dayleaf/tokens';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../theme/theme';

const LEAF_PATH = 'M0 2q0-2 2-2h7q11 0 11 11v7q0 2-2 2h-7Q0 20 0 9z';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 42 42">
      <Path d={LEAF_PATH} fill={staticColors.logoGreen} />
      <Circle cx={32} cy={10} r={10} fill={staticColors.logoYellow} />
      <Path d={LEAF_PATH} fill={staticColors.logoOrange} transform="translate(0 42) scale(1 -1)" />
      <Path d={LEAF_PATH} fill={colors.accent} transform="translate(22 22)" />
    </Svg>
  );
}
