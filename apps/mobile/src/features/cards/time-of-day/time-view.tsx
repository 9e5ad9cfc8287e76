import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '../../../shared/components/fitted-text';
import { Text } from '../../../shared/components/text';
import { formatLocalTime } from '../../../shared/dates/date-format';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { CARD_APPEARANCES } from '../card-appearance';
import type { CardViewProps } from '../card-definition';
import { CardIcon } from '../renderer/card-icon';
import { WIDE_ICON_RATIO } from '../renderer/card-layouts';
import { TIME_CARD_OPTIONS, type TimeCardType } from './time-card-options';

/** Matches a time that ends in a day period, such as "6:50 AM". */
const DAY_PERIOD_PATTERN = /^([\d:.]+)\s(\D+)$/;
const DAY_PERIOD_WIDTH_RATIO = 0.24;

export function TimeView({ card, size, width, height }: CardViewProps<TimeCardType>) {
  const timeText = formatLocalTime(card.payload.time, useDeviceLocale());
  const [, digits = timeText, dayPeriod] = DAY_PERIOD_PATTERN.exec(timeText) ?? [];
  const iconSize = Math.round(Math.min(height * WIDE_ICON_RATIO, width * 0.26));
  const paddingLeft = size === 'full' ? spacing.lg : spacing.sm;
  const gap = size === 'full' ? spacing.md : spacing.xs;
  const textWidth = width - iconSize - paddingLeft - 2 * gap;
  const dayPeriodWidth = dayPeriod === undefined ? 0 : textWidth * DAY_PERIOD_WIDTH_RATIO;

  return (
    <View style={[styles.card, { gap, paddingLeft }]}>
      <CardIcon icon={CARD_APPEARANCES[card.type].icon} size={iconSize} />
      <View style={{ width: textWidth }}>
        <View style={styles.time}>
          <FittedText
            variant={size === 'full' ? 'figure' : 'title'}
            maxWidth={textWidth - dayPeriodWidth}
            maxHeight={height * 0.4}
          >
            {digits}
          </FittedText>
          {dayPeriod !== undefined && (
            <FittedText variant="subheading" maxWidth={dayPeriodWidth}>
              {dayPeriod}
            </FittedText>
          )}
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {TIME_CARD_OPTIONS[card.type].caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
});
