import { spacing } from '@dayleaf/tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { Chip } from '../../shared/components/chip';
import { IconButton } from '../../shared/components/icon-button';
import { LargeHeader } from '../../shared/components/large-header';
import { Text } from '../../shared/components/text';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { navigateBack } from '../../shared/navigation/navigate-back';
import { StreakBadge } from '../streak/streak-badge';
import { BoardActions } from './board-actions';
import { formatDayHeading } from './day-heading';
import type { BoardController } from './use-board-controller';

/** Below this window width, a long weekday fits beside the actions only in smaller type. */
const COMPACT_WIDTH = 360;

interface BoardHeaderProps {
  controller: BoardController;
  hasBackButton: boolean;
}

function HeaderActions({ controller, hasBackButton }: BoardHeaderProps) {
  const { date, pages, isArranging, selectCard, selectDate } = controller;
  if (isArranging) {
    return (
      <Button label="Done" isCompact onPress={() => selectCard(null)} style={styles.doneButton} />
    );
  }
  return (
    <>
      {date === pages.today && <StreakBadge />}
      {date !== pages.today && !hasBackButton && (
        <Chip label="Today" aria-label="Back to today" onPress={() => selectDate(pages.today)} />
      )}
      <BoardActions date={date} onArrange={selectCard} />
    </>
  );
}

export function BoardHeader({ controller, hasBackButton }: BoardHeaderProps) {
  const { date, pages, isArranging } = controller;
  const { overline, title } = formatDayHeading(date, pages.today, useDeviceLocale());
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH && date !== pages.today;
  return (
    <View style={styles.row}>
      {hasBackButton && !isArranging && (
        <IconButton
          icon="chevronLeft"
          label="Back"
          iconSize={28}
          onPress={navigateBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.header}>
        <LargeHeader
          overline={overline}
          title={
            <Text
              role="heading"
              variant={isCompact ? 'heading' : 'screenTitle'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {isArranging ? 'Arrange' : title}
            </Text>
          }
        >
          <HeaderActions controller={controller} hasBackButton={hasBackButton} />
        </LargeHeader>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  header: { flex: 1 },
  // The button overlaps the header's left padding.
  backButton: {
    zIndex: 1,
    marginLeft: spacing.xxs,
    marginRight: -spacing.lg,
    marginBottom: spacing.xs,
  },
  doneButton: { marginRight: spacing.xxs, paddingHorizontal: spacing.lg },
});
