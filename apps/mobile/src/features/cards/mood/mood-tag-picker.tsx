import { radii, spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../shared/components/icon';
import { SectionTitle } from '../../../shared/components/section-title';
import { Text } from '../../../shared/components/text';
import { TextField } from '../../../shared/components/text-field';
import { Touchable } from '../../../shared/components/touchable';
import { createStyleHook } from '../../../shared/theme/theme';

const PRESET_TAGS = ['🌿', '☕', '💪', '🎉', '❤️', '😴', '📚', '🌧️', '🤒', '✈️', '💼'];

interface TagOptionProps {
  /** Undefined for the option that opens the custom emoji field. */
  tag?: string;
  isSelected: boolean;
  onPress: () => void;
}

function TagOption({ tag, isSelected, onPress }: TagOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={tag ?? 'Another emoji'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.option, isSelected && styles.selectedOption]}>
        {tag === undefined ? (
          <Icon name="add" />
        ) : (
          <Text variant="keypad" maxFontSizeMultiplier={1.2}>
            {tag}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface MoodTagPickerProps {
  /** An empty string means no tag. */
  value: string;
  error: string | undefined;
  onChange: (tag: string) => void;
}

export function MoodTagPicker({ value, error, onChange }: MoodTagPickerProps) {
  const styles = useStyles();
  const [isCustom, setIsCustom] = useState(value !== '' && !PRESET_TAGS.includes(value));

  function togglePresetTag(tag: string): void {
    setIsCustom(false);
    onChange(!isCustom && tag === value ? '' : tag);
  }

  function toggleCustomField(): void {
    setIsCustom(!isCustom);
    onChange('');
  }

  return (
    <View style={styles.container}>
      <SectionTitle isIndented={false}>Add a tag</SectionTitle>
      <View style={styles.grid}>
        {PRESET_TAGS.map((tag) => (
          <TagOption
            key={tag}
            tag={tag}
            isSelected={!isCustom && tag === value}
            onPress={() => togglePresetTag(tag)}
          />
        ))}
        <TagOption isSelected={isCustom} onPress={toggleCustomField} />
      </View>
      {isCustom && (
        <TextField
          label="Your emoji"
          placeholder="Type any emoji"
          icon="mood"
          autoFocus={value === ''}
          autoCorrect={false}
          value={value}
          error={error}
          onChangeText={onChange}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
  touchArea: { width: '16.6%', padding: spacing.xxs },
  option: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceInput,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
}));
