import { landscapeColors } from '@dayleaf/tokens';
import { useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const HILL_PATHS = [
  'M0 92q22-26 44-16t38 6q22-14 44-4t34-6V160H0z',
  'M0 104q34-22 70-8t90-6V160H0z',
  'M0 112q40 8 78 0t82 6V160H0z',
  'M0 138q44-18 92-6t68 0V160H0z',
];

const TREES = [
  { x: 24, y: 116, height: 34 },
  { x: 38, y: 118, height: 22 },
  { x: 138, y: 114, height: 16 },
];

export function LandscapeArtwork({ size }: { size: number }) {
  const gradientId = useId();
  const { skyTop, skyBottom, sun, halo, hills, foliage, trail } = landscapeColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 160 160">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={skyTop} />
          <Stop offset={0.5} stopColor={skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={160} height={160} fill={`url(#${gradientId})`} />
      <Circle cx={100} cy={64} r={38} fill={halo} opacity={0.35} />
      <Circle cx={100} cy={64} r={27} fill={halo} opacity={0.6} />
      <Circle cx={100} cy={64} r={18} fill={sun} />
      <G fill={halo} opacity={0.85}>
        <Rect x={14} y={34} width={44} height={9} rx={4.5} />
        <Rect x={24} y={27} width={22} height={12} rx={6} />
      </G>
      <Path
        d="M116 24q4-4 7 0q3-4 7 0M133 34q3-3 5 0q2-3 5 0"
        fill="none"
        stroke={foliage}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      {HILL_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={hills[index]} />
      ))}
      <Path d="M80 111q-22 7-12 16t-38 33h32q32-22 16-32t5-17z" fill={trail} />
      {TREES.map(({ x, y, height }) => (
        <G key={x} fill={foliage}>
          <Ellipse cx={x} cy={y - height * 0.6} rx={height / 4.5} ry={height / 2} />
          <Rect x={x - 0.8} y={y - 5} width={1.6} height={7} />
        </G>
      ))}
    </Svg>
  );
}
