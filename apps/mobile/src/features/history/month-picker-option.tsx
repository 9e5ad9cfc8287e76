import { radii, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Text } from '../../shared/components/text';
import { Touchable, type TouchableProps } from '../../shared/components/touchable';
import { createStyleHook } from '../../shared/theme/theme';

interface MonthPickerOptionProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  caption?: string;
  isSelected: boolean;
}

/** A month or a year, as one of three columns. */
export function MonthPickerOption({
  label,
  caption,
  isSelected,
  ...props
}: MonthPickerOptionProps) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.touchArea} {...props}>
      <View style={[styles.option, isSelected && styles.selectedOption]}>
        <Text
          variant="subheading"
          color={isSelected ? 'onAccent' : 'textPrimary'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
        {caption !== undefined && (
          <Text
            variant="caption"
            color={isSelected ? 'onAccent' : 'textSecondary'}
            maxFontSizeMultiplier={1.4}
          >
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  touchArea: { width: '33.3%', padding: spacing.xxs },
  option: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInput,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
