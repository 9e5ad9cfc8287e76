import { moodColors, staticColors } from '@dayleaf/tokens';
import type { MoodLevel } from '@dayleaf/types';
import Svg, { Circle, G, Path } from 'react-native-svg';

const OPEN_EYES =
  'M17 20.2a.8.8 0 1 0 0 1.6a.8.8 0 1 0 0-1.6M31 20.2a.8.8 0 1 0 0 1.6a.8.8 0 1 0 0-1.6';

const FACE_PATHS: Record<MoodLevel, { eyes: string; mouth: string }> = {
  1: { eyes: 'M14 22q3 1.5 6-1.5M34 22q-3 1.5-6-1.5', mouth: 'M17.5 34q6.5-7 13 0' },
  2: { eyes: OPEN_EYES, mouth: 'M18.5 32.5q5.5-3.5 11 0' },
  3: { eyes: OPEN_EYES, mouth: 'M18.5 31h11' },
  4: { eyes: OPEN_EYES, mouth: 'M17 28.5q7 6.5 14 0' },
  5: {
    eyes: 'M13.5 21.5q3.5-4.5 7 0M27.5 21.5q3.5-4.5 7 0',
    mouth: 'M16.5 27.5h15q-1 8-7.5 8t-7.5-8z',
  },
};

export function MoodFace({ level, size }: { level: MoodLevel; size: number }) {
  const { eyes, mouth } = FACE_PATHS[level];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="1 1 46 46">
      <Circle cx={24} cy={24} r={23} fill={moodColors[level]} />
      <G
        stroke={staticColors.faceStroke}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={eyes} fill="none" />
        <Path d={mouth} fill={level === 5 ? staticColors.faceStroke : 'none'} />
      </G>
    </Svg>
  );
}
