import { radii, sizes, spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '../../shared/components/bottom-bar';
import { Icon } from '../../shared/components/icon';
import { SegmentedControl } from '../../shared/components/segmented-control';
import { MaxFontScaleContext, Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { createStyleHook, useTheme } from '../../shared/theme/theme';
import { resolveBackground } from '../cards/backgrounds/resolve-background';
import { CARD_STYLE_OPTIONS } from '../cards/renderer/card-styles';
import { BackgroundPicker } from './background-picker';
import type { Decoration } from './decoration';

interface DecorationPanelProps {
  decoration: Decoration;
  availableBackgroundIds: readonly string[];
  onChange: (edits: Partial<Decoration>) => void;
}

export function DecorationPanel({
  decoration,
  availableBackgroundIds,
  onChange,
}: DecorationPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(true);
  const background = resolveBackground(decoration.background, useTheme().scheme);
  return (
    <MaxFontScaleContext value={1.3}>
      <BottomBar style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        <Touchable
          aria-label={isExpanded ? 'Hide options' : 'Show options'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <Text variant="overline" color="textSecondary" numberOfLines={1} style={styles.title}>
            Background · {background.label}
          </Text>
          <View style={!isExpanded && styles.rotatedIcon}>
            <Icon name="chevronDown" size={20} color="textSecondary" />
          </View>
        </Touchable>
        {isExpanded && (
          <>
            <BackgroundPicker
              value={background.id}
              availableIds={availableBackgroundIds}
              onChange={(id) => onChange({ background: id })}
            />
            <View style={styles.cardStyles}>
              <Text variant="overline" color="textSecondary">
                Cards
              </Text>
              <SegmentedControl
                label="Card style"
                options={CARD_STYLE_OPTIONS}
                value={decoration.cardStyle}
                onChange={(cardStyle) => onChange({ cardStyle })}
              />
            </View>
          </>
        )}
      </BottomBar>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    paddingTop: spacing.xxs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 20px ${colors.shadow}`,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  rotatedIcon: { transform: [{ rotate: '180deg' }] },
  cardStyles: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.lg,
  },
}));
