import { chartColors, spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../shared/components/chip';
import { Text } from '../../shared/components/text';
import type { LocalDate } from '../../shared/dates/local-date';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { formatMoney, formatRoundedMoney } from '../../shared/money/money-format';
import { formatCount } from '../../shared/text/format-count';
import { useTheme } from '../../shared/theme/theme';
import { EmptyChart } from './chart/chart-panel';
import { getAxisMaximum } from './chart/chart-series';
import { DailyChart } from './chart/daily-chart';
import type { DailySpending } from './journey-repository';
import { groupByCurrency, type CurrencySpending } from './journey-statistics';

const TITLE = 'Spending';

/** Always includes the code, because some currencies share a symbol. */
function formatCurrencyTotal(
  { currency, totalHundredths }: CurrencySpending,
  languageTag: string,
): string {
  const total = formatMoney(totalHundredths, currency, languageTag);
  return total.includes(currency) ? total : `${currency} · ${total}`;
}

export function SpendingChart({
  dates,
  spending,
}: {
  dates: LocalDate[];
  spending: DailySpending[];
}) {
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
                label={formatCurrencyTotal(group, languageTag)}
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

const styles = StyleSheet.create({
  currencies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
