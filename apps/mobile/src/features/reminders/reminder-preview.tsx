import { leafCorners, radii, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Logo } from '../../shared/components/logo';
import { MaxFontScaleContext, Text } from '../../shared/components/text';
import { formatLocalTime } from '../../shared/dates/date-format';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { createStyleHook } from '../../shared/theme/theme';
import { BoardBackground } from '../cards/backgrounds/board-background';
import { REMINDER_CONTENT } from './reminder-planner';

/** An illustration of the notification that arrives at `time`. */
export function ReminderPreview({ time }: { time: string }) {
  const styles = useStyles();
  const locale = useDeviceLocale();
  return (
    <BoardBackground aria-hidden backgroundId="meadow" style={styles.backdrop}>
      <MaxFontScaleContext value={1}>
        <View style={styles.notification}>
          <Logo size={30} />
          <View style={styles.fill}>
            <View style={styles.titleRow}>
              <Text variant="labelStrong" numberOfLines={1} style={styles.fill}>
                {REMINDER_CONTENT.title}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatLocalTime(time, locale)}
              </Text>
            </View>
            <Text variant="label" color="textSecondary">
              {REMINDER_CONTENT.body}
            </Text>
          </View>
        </View>
      </MaxFontScaleContext>
    </BoardBackground>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: {
    ...leafCorners,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
}));
