import { sizes, spacing } from '@dayleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { MaxFontScaleContext, Text, useFontScale } from './text';
import { Touchable } from './touchable';

/** Larger text beside the title would leave it too narrow for a whole word. */
const MAX_TRAILING_FONT_SCALE = 1.3;

interface ListRowProps {
  title: string;
  /** Continues `title` in regular weight. */
  titleSuffix?: string;
  /** Ends `title` in an ellipsis, for a name that could otherwise wrap within a word. */
  isTitleSingleLine?: boolean;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleSuffix,
  isTitleSingleLine,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps) {
  const isValueBelowTitle = useFontScale() > MAX_TRAILING_FONT_SCALE;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.titles}>
        <Text
          variant={leading ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'danger' : 'textPrimary'}
          numberOfLines={isTitleSingleLine ? 1 : undefined}
        >
          {title}
          {titleSuffix !== undefined && <Text> {titleSuffix}</Text>}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {value !== undefined && isValueBelowTitle && (
          <Text variant="label" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {value !== undefined && !isValueBelowTitle && (
        <Text variant="label" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      <MaxFontScaleContext value={MAX_TRAILING_FONT_SCALE}>{trailing}</MaxFontScaleContext>
      {onPress && trailing === undefined && (
        <Icon name="chevronRight" size={18} color="textSecondary" />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const fullTitle = titleSuffix === undefined ? title : `${title} ${titleSuffix}`;
  return (
    <Touchable
      aria-label={[fullTitle, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  titles: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '45%' },
});
