import { radii, spacing } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { Keyboard, View } from 'react-native';

import { SectionTitle } from '../../shared/components/section-title';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatDate } from '../../shared/dates/date-format';
import { getDayOfMonth } from '../../shared/dates/year-month';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { openDay } from '../../shared/navigation/open-day';
import { createStyleHook } from '../../shared/theme/theme';
import { CARD_APPEARANCES } from '../cards/card-appearance';
import { describeMoney } from '../cards/expense/amount-input';
import { CardThumbnail } from '../cards/renderer/card-thumbnail';
import { buildExcerpt, getMatchedText } from './search-excerpt';

interface SearchResultRowProps {
  card: Card;
  terms: readonly string[];
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

export function SearchResultRow({
  card,
  terms,
  isFirstOfMonth,
  isLastOfMonth,
}: SearchResultRowProps) {
  const styles = useStyles();
  const locale = useDeviceLocale();
  const parts = buildExcerpt(getMatchedText(card, terms), terms);
  const amountPrefix = card.type === 'expense' ? `${describeMoney(card.payload, locale)} · ` : '';
  const plainText = amountPrefix + parts.map((part) => part.text).join('');

  function openResult(): void {
    Keyboard.dismiss();
    openDay(card.date);
  }

  return (
    <View>
      {isFirstOfMonth && (
        <View style={styles.monthTitle}>
          <SectionTitle>{formatDate(card.date, 'monthYear', locale)}</SectionTitle>
        </View>
      )}
      <View
        style={[
          styles.frame,
          isFirstOfMonth && styles.firstFrame,
          isLastOfMonth && styles.lastFrame,
        ]}
      >
        <Touchable
          aria-label={`${CARD_APPEARANCES[card.type].label}, ${formatDate(card.date, 'dayMonthYear', locale)}: ${plainText}`}
          onPress={openResult}
          style={styles.row}
        >
          <CardThumbnail card={card} />
          <View style={styles.texts}>
            <Text variant="prose" numberOfLines={2}>
              {amountPrefix}
              {parts.map(({ text, isMatch }, index) =>
                isMatch ? (
                  <Text key={index} variant="prose" style={styles.match}>
                    {text}
                  </Text>
                ) : (
                  text
                ),
              )}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatDate(card.date, 'weekday', locale)} {getDayOfMonth(card.date)}
            </Text>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  monthTitle: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  frame: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  lastFrame: { borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  texts: { flex: 1, gap: 2 },
  match: { color: colors.highlightText, backgroundColor: colors.highlightSubtle },
}));
