import { chartColors, spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../shared/components/chip';
import { Text } from '../../shared/components/text';
import type { LocalDate } from '../../shared/dates/local-date';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { formatMoney, formatRoundedMoney } from '../../shared/money/money-format';
import { formatCount } from '../../shared/text/format-count';
import { createStyleHook, useTheme } from '../../shared/theme/theme';
import { EmptyChart } from './chart/chart-panel';
import { getAxisMaximum } from './chart/chart-series';
import { DailyChart } from './chart/daily-chart';
import type { DailySpending } from './journey-repository';
import { groupByCurrency } from './journey-statistics';

const TITLE = 'Spending';

export function SpendingChart({
  dates,
  spending,
}: {
  dates: LocalDate[];
  spending: DailySpending[];
}) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { languageTag } = useDeviceLocale();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const groups = groupByCurrency(spending);
  const selectedGroup = groups.find((group) => group.currency === selectedCurrency) ?? groups[0];
  if (!selectedGroup) {
    return (
      <EmptyChart title={TITLE} icon="money" message="Add an expense to see what you spend." />
    );
  }

  const { currency, days, totalHundredths } = selectedGroup;
  const total = formatMoney(totalHundredths, currency, languageTag);
  const dayCountLabel = formatCount(days.length, 'day');
  const maxHundredths = Math.max(...days.map((day) => day.hundredths));
  return (
    <DailyChart
      title={TITLE}
      headline={total}
      accessory={
        <Text variant="label" color="textSecondary">
          on {dayCountLabel}
        </Text>
      }
      summary={`Spending chart: ${total} over ${dayCountLabel}, at most ${formatMoney(maxHundredths, currency, languageTag)} in a day`}
      dates={dates}
      valuesByDate={new Map(days.map((day) => [day.date, day.hundredths]))}
      formatValue={(hundredths) => formatMoney(hundredths, currency, languageTag)}
      axis={{
        minValue: 0,
        maxValue: 100 * getAxisMaximum(maxHundredths / 100),
        renderTick: (hundredths) => formatRoundedMoney(hundredths, currency, languageTag),
      }}
      kind="bars"
      color={chartColors[scheme].spending}
      footer={
        groups.length > 1 && (
          <View role="radiogroup" aria-label="Currency" style={styles.currencies}>
            {groups.map((group) => (
              <Chip
                key={group.currency}
                // Some currencies share a symbol.
                label={formatMoney(group.totalHundredths, group.currency, languageTag, 'code')}
                isSelected={group.currency === currency}
                onPress={() => setSelectedCurrency(group.currency)}
              />
            ))}
          </View>
        )
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  currencies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
