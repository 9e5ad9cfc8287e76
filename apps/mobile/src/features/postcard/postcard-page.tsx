import { postcardTextStyles, spacing } from '@dayleaf/tokens';
import type { Board, Card } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../shared/components/logo';
import { MaxFontScaleContext, Text } from '../../shared/components/text';
import { formatDate } from '../../shared/dates/date-format';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { BoardBackground } from '../cards/backgrounds/board-background';
import { PostcardCards } from './postcard-cards';
import { PAGE_MARGIN, PAGE_SIZE } from './postcard-metrics';

const PATTERN_SCALE = 1.25;

export interface Postcard {
  board: Board;
  pages: readonly Card[][];
  /** The length of the streak on the board's date. */
  consecutiveDayCount: number;
}

export function PostcardPage({ postcard, pageIndex }: { postcard: Postcard; pageIndex: number }) {
  const locale = useDeviceLocale();
  const { board, pages, consecutiveDayCount } = postcard;
  const { overline, title, wordmark } = postcardTextStyles;
  return (
    <BoardBackground
      backgroundId={board.background}
      size={PAGE_SIZE}
      patternScale={PATTERN_SCALE}
      style={styles.page}
    >
      <MaxFontScaleContext value={1}>
        <View style={styles.header}>
          <View style={styles.row}>
            <Text variant="overline" color="accent" style={[overline, styles.fill]}>
              {formatDate(board.date, 'weekday', locale)}
            </Text>
            {pages.length > 1 && (
              <Text variant="overline" color="textSecondary" style={overline}>
                {pageIndex + 1}/{pages.length}
              </Text>
            )}
          </View>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={title}>
            {formatDate(board.date, 'dayMonthYear', locale)}
          </Text>
        </View>
        <PostcardCards cards={pages[pageIndex] ?? []} cardStyle={board.cardStyle} />
        <View style={[styles.row, styles.fill]}>
          <Text variant="overline" color="textSecondary" style={[overline, styles.fill]}>
            {consecutiveDayCount > 1 && `Day ${consecutiveDayCount} in a row`}
          </Text>
          <Logo size={22} />
          <Text variant="title" style={[wordmark, styles.wordmark]}>
            Dayleaf
          </Text>
        </View>
      </MaxFontScaleContext>
    </BoardBackground>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: PAGE_MARGIN, paddingHorizontal: PAGE_MARGIN },
  header: { gap: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  wordmark: { paddingTop: spacing.xxs },
});
