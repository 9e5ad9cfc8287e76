import { spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupItems } from '../../../shared/collections/group-items';
import { Button } from '../../../shared/components/button';
import { Icon } from '../../../shared/components/icon';
import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { Text } from '../../../shared/components/text';
import { formatDate } from '../../../shared/dates/date-format';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { formatCount } from '../../../shared/text/format-count';
import type { SkippedItem, SkipReason } from '../import-content';
import type { ImportPlan } from '../import-plan';

const PAGE_SIZE = 50;

const SKIP_TEXTS: Record<SkipReason, { singular: string; plural?: string; explanation: string }> = {
  box_card: { singular: 'box card', explanation: 'Shared boxes come back when you sign in' },
  deleted_card: { singular: 'card', explanation: 'Waiting in Recently deleted' },
  empty_entry: { singular: 'entry', plural: 'entries', explanation: 'Nothing was written' },
  future_date: { singular: 'entry', plural: 'entries', explanation: 'Dated in the future' },
  invalid_entry: { singular: 'entry', plural: 'entries', explanation: 'Couldn’t be read' },
  invalid_photo: { singular: 'photo', explanation: 'Damaged, or a kind this phone can’t open' },
  invalid_time: { singular: 'time', explanation: 'Couldn’t be read, so noon is used' },
  missing_photo: { singular: 'photo', explanation: 'Not included in this file' },
  unknown_mood: { singular: 'mood', explanation: 'No face was picked' },
  unsupported_attachment: {
    singular: 'attachment',
    explanation: 'Dayleaf doesn’t keep videos, audio or PDFs',
  },
  unsupported_scale: { singular: 'scale reading', explanation: 'Dayleaf has no scales' },
};

function SkippedGroup({ reason, items }: { reason: SkipReason; items: readonly SkippedItem[] }) {
  const locale = useDeviceLocale();
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0;
  const { singular, plural, explanation } = SKIP_TEXTS[reason];
  return (
    <>
      <ListRow
        title={formatCount(items.length, singular, plural)}
        subtitle={explanation}
        trailing={
          <Icon
            name={isExpanded ? 'chevronDown' : 'chevronRight'}
            size={18}
            color="textSecondary"
          />
        }
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
      />
      {isExpanded && (
        <View style={styles.items}>
          {items.slice(0, visibleCount).map(({ date, detail }, index) => (
            <Text key={index} variant="label" numberOfLines={3}>
              {[date && formatDate(date, 'dayMonthYear', locale), detail]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          ))}
          {items.length > visibleCount && (
            <Button
              label="Show more"
              variant="plain"
              isCompact
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </View>
      )}
    </>
  );
}

export function SkippedList({ plan: { skipped, existingCardCount } }: { plan: ImportPlan }) {
  if (skipped.length === 0 && existingCardCount === 0) return null;
  return (
    <ListGroup title="Left out">
      {existingCardCount > 0 && (
        <ListRow
          title={formatCount(existingCardCount, 'card')}
          subtitle="Already in your journal"
        />
      )}
      {[...groupItems(skipped, (item) => item.reason)].map(([reason, items]) => (
        <SkippedGroup key={reason} reason={reason} items={items} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.xs, paddingHorizontal: 14, paddingBottom: spacing.sm },
});
