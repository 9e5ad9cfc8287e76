import { backgrounds } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatDate } from '../../shared/dates/date-format';
import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { getDayOfMonth } from '../../shared/dates/year-month';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { openDay } from '../../shared/navigation/open-day';
import { ColorSchemeContext, createStyleHook, useTheme } from '../../shared/theme/theme';
import { resolveBackground } from '../cards/backgrounds/resolve-background';
import { BoardMiniature, MINIATURE_ASPECT_RATIO } from './board-miniature';
import type { HistoryDay } from './history-repository';

const PADDING = 4;
const LABEL_HEIGHT = 21;
const CORNER_RADIUS = 9;

interface CalendarCellProps {
  date: LocalDate;
  /** Undefined for a day without cards. */
  day: HistoryDay | undefined;
  width: number;
}

export function CalendarCell({ date, day, width }: CalendarCellProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const locale = useDeviceLocale();
  const today = useToday();
  const miniatureWidth = width - 2 * PADDING;
  const height = LABEL_HEIGHT + miniatureWidth / MINIATURE_ASPECT_RATIO + PADDING;
  const defaultBackgroundId = backgrounds[0].id;
  const background = resolveBackground(day?.background ?? defaultBackgroundId, scheme);
  const labelColor = day ? 'textPrimary' : 'textSecondary';

  return (
    <Touchable
      aria-label={formatDate(date, 'full', locale)}
      accessibilityHint={day ? 'Has cards' : 'No cards'}
      disabled={date > today && !day}
      onPress={() => openDay(date)}
      style={styles.touchArea}
    >
      <View
        style={[
          styles.cell,
          { width, height },
          day && styles.activeCell,
          background.id !== defaultBackgroundId && { backgroundColor: background.color },
          date === today && styles.todayCell,
        ]}
      >
        <ColorSchemeContext value={background.contentScheme}>
          <View style={styles.label}>
            <Text
              variant={day ? 'captionStrong' : 'caption'}
              color={date === today ? 'accent' : labelColor}
              maxFontSizeMultiplier={1.3}
            >
              {getDayOfMonth(date)}
            </Text>
          </View>
          {day && <BoardMiniature cards={day.cards} width={miniatureWidth} />}
          {!day && date === today && (
            <View style={styles.addIcon}>
              <Icon name="add" size={20} color="accent" />
            </View>
          )}
        </ColorSchemeContext>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  touchArea: { flex: 1, alignItems: 'center', paddingVertical: 3 },
  cell: {
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  activeCell: { backgroundColor: colors.surface },
  todayCell: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  addIcon: { flex: 1, justifyContent: 'center', paddingBottom: 2 * PADDING },
  label: { height: LABEL_HEIGHT, justifyContent: 'center' },
}));
