import { backgrounds, radii, spacing } from '@dayleaf/tokens';
import { useRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { createStyleHook } from '../../shared/theme/theme';
import { BoardBackground } from '../cards/backgrounds/board-background';

const SWATCH_SIZE = { width: 54, height: 54 };
const OPTION_LENGTH = 64;

interface BackgroundPickerProps {
  value: string;
  availableIds: readonly string[];
  onChange: (backgroundId: string) => void;
}

export function BackgroundPicker({ value, availableIds, onChange }: BackgroundPickerProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToSelection(): void {
    const firstVisibleIndex = Math.max(backgrounds.findIndex(({ id }) => id === value) - 2, 0);
    scrollViewRef.current?.scrollTo({ x: firstVisibleIndex * OPTION_LENGTH, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Background"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelection}
      contentContainerStyle={styles.options}
    >
      {backgrounds.map(({ id, label }) => {
        const requiresPro = !availableIds.includes(id);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={requiresPro ? `${label}, Pro` : label}
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={[styles.option, id === value && styles.selectedOption]}
          >
            <BoardBackground
              backgroundId={id}
              size={SWATCH_SIZE}
              patternScale={0.56}
              style={styles.swatch}
            />
            {requiresPro && (
              <View style={styles.badge}>
                <Text variant="overline" color="highlightText" maxFontSizeMultiplier={1.15}>
                  Pro
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  options: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  option: {
    width: OPTION_LENGTH,
    height: OPTION_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.accent },
  swatch: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  badge: {
    position: 'absolute',
    bottom: -4,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.highlightSubtle,
  },
}));
