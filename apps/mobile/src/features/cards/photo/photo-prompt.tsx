import { spacing, staticColors } from '@dayleaf/tokens';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { useTheme } from '../../../shared/theme/theme';

/** The editor's preview area while the card has no photo. It fills its parent. */
export function PhotoPrompt({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label="Choose photos" onPress={onPress} style={styles.prompt}>
      <Svg aria-hidden width={150} height={110} viewBox="0 0 150 110">
        <G transform="rotate(-10 55 55)">
          <Rect x={18} y={12} width={74} height={86} rx={5} fill={staticColors.white} />
          <Rect x={24} y={18} width={62} height={62} fill={staticColors.logoOrange} />
        </G>
        <G transform="rotate(7 95 55)">
          <Rect
            x={58}
            y={12}
            width={74}
            height={86}
            rx={5}
            fill={staticColors.white}
            stroke={colors.shadow}
          />
          <Rect x={64} y={18} width={62} height={62} fill={colors.cardWeather} />
          <Circle cx={109} cy={35} r={7} fill={staticColors.logoYellow} />
          <Path d="M64 80V68l19-23 19 22 9-9 15 14v8z" fill={staticColors.logoGreen} />
        </G>
      </Svg>
      <Text variant="subheading" align="center" maxFontSizeMultiplier={1.3}>
        Choose photos
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
