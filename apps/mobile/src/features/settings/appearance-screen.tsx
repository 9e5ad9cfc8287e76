import { radii, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import {
  updatePreferences,
  usePreferences,
} from '../../infrastructure/preferences/preferences-store';
import { CheckIndicator } from '../../shared/components/check-indicator';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { Sheet } from '../../shared/sheet/sheet';
import { useSheetController } from '../../shared/sheet/use-sheet-controller';
import { createStyleHook } from '../../shared/theme/theme';
import { APPEARANCE_LABELS } from './appearance-labels';
import { AppearanceThumbnail, THUMBNAIL_WIDTH } from './appearance-thumbnail';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export default function AppearanceScreen() {
  const styles = useStyles();
  const controller = useSheetController();
  const selectedAppearance = usePreferences((preferences) => preferences.appearance);
  return (
    <Sheet controller={controller} title="Appearance">
      <View role="radiogroup" aria-label="Appearance" style={styles.options}>
        {APPEARANCES.map((appearance) => (
          <Touchable
            key={appearance}
            role="radio"
            aria-label={APPEARANCE_LABELS[appearance]}
            aria-checked={appearance === selectedAppearance}
            onPress={() => updatePreferences({ appearance })}
            style={styles.option}
          >
            <View style={styles.thumbnail}>
              <AppearanceThumbnail scheme={appearance === 'light' ? 'light' : 'dark'} />
              {appearance === 'system' && (
                <View style={styles.leftHalf}>
                  <AppearanceThumbnail scheme="light" />
                </View>
              )}
            </View>
            <Text variant="labelStrong" maxFontSizeMultiplier={1.6}>
              {APPEARANCE_LABELS[appearance]}
            </Text>
            <CheckIndicator isChecked={appearance === selectedAppearance} />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  options: { flexDirection: 'row', paddingVertical: spacing.xs },
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  leftHalf: { position: 'absolute', width: THUMBNAIL_WIDTH / 2, overflow: 'hidden' },
}));
