import { sizes, spacing } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DELETED_CARD_RETENTION_DAYS } from '../../infrastructure/sync/purge';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconBadge } from '../../shared/components/icon-badge';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Text } from '../../shared/components/text';
import { confirmDestructiveAction, showToast } from '../../shared/feedback/feedback';
import { openDay } from '../../shared/navigation/open-day';
import { formatCount } from '../../shared/text/format-count';
import { useRestoreCard } from '../cards/storage/card-queries';
import { DeletedCardItem } from './deleted-card-item';
import { useDeletedCards, useEraseCards } from './recently-deleted-queries';

const RETENTION_MESSAGE = `Deleted cards wait here for ${DELETED_CARD_RETENTION_DAYS} days, in case you change your mind.`;

export default function RecentlyDeletedScreen() {
  const insets = useSafeAreaInsets();
  const { data: deletedCards } = useDeletedCards();
  const restoreMutation = useRestoreCard();
  const eraseMutation = useEraseCards();

  function restoreCard({ id, date }: Card): void {
    const action = { label: 'View', onPress: () => openDay(date) };
    restoreMutation.mutate(id, {
      onSuccess: () => showToast({ message: 'Card restored', action }),
    });
  }

  async function confirmErasure(cardIds: string[]): Promise<void> {
    const subject = cardIds.length === 1 ? 'this card' : formatCount(cardIds.length, 'card');
    const isConfirmed = await confirmDestructiveAction({
      title: `Delete ${subject} for good?`,
      message: 'This also applies to your backup and your other phones, and can’t be undone.',
      confirmLabel: 'Delete now',
    });
    if (isConfirmed) eraseMutation.mutate(cardIds);
  }

  return (
    <Screen>
      <NavigationHeader title="Recently deleted" />
      {deletedCards?.length === 0 && (
        <ScreenScrollView>
          <EmptyState
            artwork={<IconBadge icon="restore" size={72} />}
            title="Nothing deleted"
            message={RETENTION_MESSAGE}
          />
        </ScreenScrollView>
      )}
      {deletedCards && deletedCards.length > 0 && (
        <FlashList
          data={deletedCards}
          keyExtractor={({ card }) => card.id}
          renderItem={({ item }) => (
            <DeletedCardItem
              {...item}
              onRestore={() => restoreCard(item.card)}
              onErase={() => void confirmErasure([item.card.id])}
            />
          )}
          ListHeaderComponent={
            <Text variant="label" color="textSecondary" style={{ paddingHorizontal: spacing.xxs }}>
              {RETENTION_MESSAGE}
            </Text>
          }
          ListFooterComponent={
            <Button
              label="Delete all now"
              variant="danger"
              onPress={() => void confirmErasure(deletedCards.map(({ card }) => card.id))}
              style={{ marginTop: spacing.lg }}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: sizes.screenMargin,
            paddingBottom: insets.bottom + spacing.md,
          }}
        />
      )}
    </Screen>
  );
}
