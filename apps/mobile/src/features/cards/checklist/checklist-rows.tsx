import { sizes, spacing } from '@dayleaf/tokens';
import type { Card, ChecklistItem } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';

import { CheckIndicator } from '../../../shared/components/check-indicator';
import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { playHaptic } from '../../../shared/feedback/haptics';
import { useToggleItem } from './checklist-queries';

const MIN_ROW_HEIGHT = 24;
const MAX_ROW_HEIGHT = 32;
const OVERFLOW_LABEL_HEIGHT = 18;
const INDICATOR_SIZE = 18;
const TEXT_OFFSET = 40;

function countVisibleRows(itemCount: number, height: number): number {
  if (itemCount * MIN_ROW_HEIGHT <= height) return itemCount;
  return Math.max(Math.floor((height - OVERFLOW_LABEL_HEIGHT) / MIN_ROW_HEIGHT), 1);
}

function ItemCheckbox({ cardId, item }: { cardId: string; item: ChecklistItem }) {
  const toggleMutation = useToggleItem();
  return (
    <Touchable
      role="checkbox"
      aria-label={item.text}
      aria-checked={item.done}
      onPress={() => {
        playHaptic('selection');
        toggleMutation.mutate({ cardId, itemId: item.id });
      }}
      style={styles.checkbox}
    >
      <CheckIndicator isChecked={item.done} size={INDICATOR_SIZE} />
    </Touchable>
  );
}

interface ChecklistRowsProps {
  card: Card<'checklist'>;
  maxHeight: number;
  isInteractive: boolean;
}

/** As many items as fit in `maxHeight`, and then the number of the rest. */
export function ChecklistRows({ card, maxHeight, isInteractive }: ChecklistRowsProps) {
  const { items } = card.payload;
  const rowCount = countVisibleRows(items.length, maxHeight);
  const hiddenCount = items.length - rowCount;
  const rowsHeight = maxHeight - (hiddenCount > 0 ? OVERFLOW_LABEL_HEIGHT : 0);
  const rowHeight = Math.min(rowsHeight / rowCount, MAX_ROW_HEIGHT);

  return (
    <View style={styles.list}>
      {items.slice(0, rowCount).map((item) => (
        <View key={item.id} style={[styles.list, { height: rowHeight }]}>
          <View aria-hidden style={styles.label}>
            <Text
              variant="label"
              color={item.done ? 'textSecondary' : 'textPrimary'}
              numberOfLines={1}
              style={[styles.text, item.done && styles.doneText]}
            >
              {item.text}
            </Text>
            {item.routineId !== null && <Icon name="repeat" size={14} color="textSecondary" />}
          </View>
          {isInteractive ? (
            <ItemCheckbox cardId={card.id} item={item} />
          ) : (
            <View style={styles.checkbox}>
              <CheckIndicator isChecked={item.done} size={INDICATOR_SIZE} />
            </View>
          )}
        </View>
      ))}
      {hiddenCount > 0 && (
        <View aria-hidden style={styles.overflowLabel}>
          <Text variant="captionStrong" color="textSecondary">
            +{hiddenCount} more
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { pointerEvents: 'box-none' },
  checkbox: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: TEXT_OFFSET,
    paddingRight: spacing.sm,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
  overflowLabel: { paddingLeft: TEXT_OFFSET, pointerEvents: 'none' },
});
