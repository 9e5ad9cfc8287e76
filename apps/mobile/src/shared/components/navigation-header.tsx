import { sizes, spacing } from '@dayleaf/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '../navigation/navigate-back';
import { IconButton } from './icon-button';
import { MaxFontScaleContext, Text } from './text';

const EXIT_BUTTONS = {
  back: { icon: 'chevronLeft', label: 'Back', iconSize: 28 },
  close: { icon: 'close', label: 'Close' },
} as const;

interface NavigationHeaderProps {
  title?: string | ReactElement;
  exitButton?: keyof typeof EXIT_BUTTONS;
  /** Replaces the exit button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationHeader({
  title,
  exitButton = 'back',
  leading,
  trailing,
}: NavigationHeaderProps) {
  return (
    <MaxFontScaleContext value={1.3}>
      <View style={styles.header}>
        <View style={styles.side}>
          {leading ?? <IconButton {...EXIT_BUTTONS[exitButton]} onPress={navigateBack} />}
        </View>
        {typeof title === 'string' ? (
          <Text role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        ) : (
          title
        )}
        <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
