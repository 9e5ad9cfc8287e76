import { sizes, spacing } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '../../../shared/components/avatar';
import { Icon } from '../../../shared/components/icon';
import { Panel } from '../../../shared/components/panel';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { formatRelativeDate } from '../../../shared/dates/date-format';
import { useToday } from '../../../shared/dates/today-store';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { formatCount } from '../../../shared/text/format-count';
import { CARD_SPANS } from '../../cards/grid/card-size';
import type { FeedDay } from '../circle-types';
import { openSharedDay } from '../day-key';
import { ReactionSummary } from '../reactions/reaction-summary';
import { buildSharedCards } from '../shared-day/shared-cards';
import { FeedPreview } from './feed-preview';

const PREVIEW_ROW_COUNT = 2;
/** The screen margin, and the panel's padding and border. */
const PREVIEW_INSET = sizes.screenMargin + spacing.sm + 1;

/** A square card that starts in the last row is shown as a wide one, so that it leaves no gap. */
function selectPreviewCards(cards: readonly Card[]): Card[] {
  return cards.flatMap((card) => {
    if (card.y + card.h <= PREVIEW_ROW_COUNT) return card;
    const canShrink = card.y < PREVIEW_ROW_COUNT && card.w === CARD_SPANS.wide.w;
    return canShrink ? { ...card, ...CARD_SPANS.wide } : [];
  });
}

export function FeedItem({ day }: { day: FeedDay }) {
  const { owner, date, reactions, commentCount } = day;
  const width = useWindowDimensions().width - 2 * PREVIEW_INSET;
  const dateLabel = formatRelativeDate(date, useToday(), useDeviceLocale());
  const cards = buildSharedCards(day);
  const previewCards = selectPreviewCards(cards);
  const hasCards = cards.length > 0;
  const cardCountLabel = hasCards ? formatCount(cards.length, 'card') : 'No cards';
  const isPreviewComplete = hasCards && previewCards.length === cards.length;

  return (
    <Touchable
      aria-label={[
        owner.displayName,
        dateLabel,
        cardCountLabel,
        formatCount(commentCount, 'comment'),
      ].join(', ')}
      onPress={() => openSharedDay({ ownerId: owner.id, date })}
      style={styles.item}
    >
      <Panel aria-hidden style={styles.panel}>
        <View style={styles.row}>
          <Avatar userId={owner.id} displayName={owner.displayName} size={36} />
          <View style={styles.fill}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {owner.displayName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {isPreviewComplete ? dateLabel : `${dateLabel} · ${cardCountLabel}`}
            </Text>
          </View>
          <Icon name="chevronRight" size={20} />
        </View>
        {hasCards && <FeedPreview cards={previewCards} cardStyle={day.cardStyle} width={width} />}
        {(reactions.length > 0 || commentCount > 0) && (
          <View style={[styles.row, styles.footer]}>
            <View style={styles.fill}>
              <ReactionSummary reactions={reactions} />
            </View>
            {commentCount > 0 && (
              <View style={styles.commentCount}>
                <Icon name="comment" size={18} color="textSecondary" />
                <Text variant="label" color="textSecondary">
                  {commentCount}
                </Text>
              </View>
            )}
          </View>
        )}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.sm },
  panel: { gap: 10, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  footer: { paddingHorizontal: 2 },
  commentCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
