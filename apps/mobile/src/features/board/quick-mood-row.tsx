import { spacing } from '@dayleaf/tokens';
import { StyleSheet } from 'react-native';

import { Panel } from '../../shared/components/panel';
import { Text } from '../../shared/components/text';
import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { MoodScale } from '../cards/mood/mood-scale';
import { useAddQuickMood } from './board-queries';

export function QuickMoodRow({ date }: { date: LocalDate }) {
  const isToday = useToday() === date;
  const { mutate: addMood } = useAddQuickMood();
  return (
    <Panel style={styles.panel}>
      <Text variant="overline" color="textSecondary" style={styles.title}>
        {isToday ? 'How is today?' : 'How was this day?'}
      </Text>
      <MoodScale onSelect={(level) => addMood({ date, level })} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 14, paddingBottom: spacing.xxs, paddingHorizontal: spacing.xs },
  title: { paddingHorizontal: spacing.sm, paddingBottom: 2 },
});
