import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { Divider } from '../../shared/components/divider';
import { IconButton } from '../../shared/components/icon-button';
import { Panel } from '../../shared/components/panel';
import { Text } from '../../shared/components/text';
import { formatDate } from '../../shared/dates/date-format';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { formatCount } from '../../shared/text/format-count';
import { CARD_APPEARANCES } from '../cards/card-appearance';
import { describeCard } from '../cards/card-definitions';
import { CardThumbnail } from '../cards/renderer/card-thumbnail';
import type { DeletedCard } from './recently-deleted-repository';

const WARNING_DAY_COUNT = 3;

interface DeletedCardItemProps extends DeletedCard {
  onRestore: () => void;
  onErase: () => void;
}

export function DeletedCardItem({
  card,
  remainingDayCount,
  onRestore,
  onErase,
}: DeletedCardItemProps) {
  const locale = useDeviceLocale();
  const description = describeCard(card, locale);
  return (
    <Panel style={styles.panel}>
      <View style={styles.content}>
        <CardThumbnail card={card} />
        <View accessible style={styles.texts}>
          <Text variant="prose" numberOfLines={2}>
            {description}
          </Text>
          <Text variant="caption" color="textSecondary">
            {CARD_APPEARANCES[card.type].label} · {formatDate(card.date, 'dayMonthYear', locale)}
          </Text>
        </View>
      </View>
      <Divider />
      <View style={styles.actions}>
        <Text
          variant="overline"
          color={remainingDayCount <= WARNING_DAY_COUNT ? 'danger' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
          style={styles.texts}
        >
          {formatCount(remainingDayCount, 'day')} left
        </Text>
        <Button
          label="Restore"
          aria-label={`Restore ${description}`}
          icon="restore"
          variant="plain"
          isCompact
          onPress={onRestore}
        />
        <IconButton
          icon="delete"
          label={`Delete now: ${description}`}
          color="danger"
          iconSize={20}
          onPress={onErase}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  texts: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xxs,
  },
});
