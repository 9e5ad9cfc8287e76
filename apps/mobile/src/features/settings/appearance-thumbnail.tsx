import { colorsByScheme, moodColors, type ColorScheme } from '@dayleaf/tokens';
import Svg, { Circle, Rect } from 'react-native-svg';

export const THUMBNAIL_WIDTH = 76;

/** A miniature of a board in `scheme`. */
export function AppearanceThumbnail({ scheme }: { scheme: ColorScheme }) {
  const colors = colorsByScheme[scheme];
  return (
    <Svg aria-hidden width={THUMBNAIL_WIDTH} height={120}>
      <Rect width={THUMBNAIL_WIDTH} height={120} fill={colors.background} />
      <Rect x={8} y={12} width={16} height={3} rx={1.5} fill={colors.accent} />
      <Rect x={8} y={19} width={26} height={6} rx={3} fill={colors.textPrimary} />
      <Rect x={8} y={33} width={28} height={28} rx={6} fill={moodColors[4]} />
      <Circle cx={46} cy={39} r={6} fill={moodColors[5]} />
      <Rect x={56} y={33} width={12} height={12} rx={4} fill={moodColors[2]} />
      <Rect x={40} y={49} width={28} height={12} rx={4} fill={colors.borderStrong} />
      <Rect x={8} y={65} width={60} height={24} rx={6} fill={colors.highlightSubtle} />
      <Rect y={104} width={THUMBNAIL_WIDTH} height={16} fill={colors.surface} />
      <Circle cx={38} cy={105} r={7} fill={colors.accent} />
    </Svg>
  );
}
