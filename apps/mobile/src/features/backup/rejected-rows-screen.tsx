import { spacing } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { RowChange } from '../../infrastructure/journal/row-change';
import type { RejectedRow } from '../../infrastructure/sync/rejected-rows';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconBadge } from '../../shared/components/icon-badge';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Panel } from '../../shared/components/panel';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Text } from '../../shared/components/text';
import { formatDate } from '../../shared/dates/date-format';
import { confirmDestructiveAction } from '../../shared/feedback/feedback';
import { useDeviceLocale, type DeviceLocale } from '../../shared/locale/device-locale';
import { CARD_APPEARANCES } from '../cards/card-appearance';
import { describeCard } from '../cards/card-definitions';
import { useDiscardRejectedRow, useRejectedRows, useReuseRejectedRow } from './backup-queries';
import { isReusable } from './rejected-row-reuse';

const REASON_TEXTS: Record<RejectedRow['reason'], string> = {
  changes_forbidden: 'You’re no longer in this card’s box.',
  changes_invalid: 'This couldn’t be backed up as it was.',
};

function describeChange(
  { entityType, after }: RowChange,
  locale: DeviceLocale,
): { title: string; content: string } {
  if (entityType === 'routine') return { title: 'Routine', content: after.text };
  if (entityType === 'profileSettings') {
    return { title: 'Settings', content: 'Your currency or reminder time' };
  }
  const date = formatDate(after.date, 'dayMonthYear', locale);
  if (entityType === 'board') return { title: date, content: 'This day’s look or sharing' };
  return {
    title: `${CARD_APPEARANCES[after.type].label} · ${date}`,
    content: describeCard(after, locale),
  };
}

function RejectedRowPanel({ rejectedRow }: { rejectedRow: RejectedRow }) {
  const { title, content } = describeChange(rejectedRow.change, useDeviceLocale());
  const { mutate: reuseRow } = useReuseRejectedRow();
  const { mutate: discardRow } = useDiscardRejectedRow();

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Discard this change?',
      message: 'It isn’t saved anywhere else.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) discardRow(rejectedRow.id);
  }

  return (
    <Panel style={styles.panel}>
      <Text variant="overline" color="accent">
        {title}
      </Text>
      <Text variant="prose" selectable>
        {content}
      </Text>
      <Text variant="label" color="textSecondary">
        {REASON_TEXTS[rejectedRow.reason]}
      </Text>
      <View style={styles.actions}>
        {isReusable(rejectedRow) && (
          <Button isCompact label="Add to my journal" onPress={() => reuseRow(rejectedRow)} />
        )}
        <Button isCompact label="Discard" variant="neutral" onPress={() => void requestDiscard()} />
      </View>
    </Panel>
  );
}

export default function RejectedRowsScreen() {
  const { data: rejectedRows } = useRejectedRows();
  return (
    <Screen>
      <NavigationHeader title="Unsent changes" />
      <ScreenScrollView>
        {rejectedRows?.map((row) => (
          <RejectedRowPanel key={row.id} rejectedRow={row} />
        ))}
        {rejectedRows?.length === 0 && (
          <EmptyState
            artwork={<IconBadge icon="cloudDone" size={72} />}
            title="Nothing left to review"
          >
            <Button label="Go to today" variant="secondary" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
});
