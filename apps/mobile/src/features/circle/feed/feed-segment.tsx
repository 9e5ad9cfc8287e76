import { sizes, spacing } from '@dayleaf/tokens';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/button';
import { EmptyState } from '../../../shared/components/empty-state';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { JournalCollage } from '../../account/journal-collage';
import { SyncRefreshControl } from '../../backup/sync-refresh-control';
import { QueryFallback, StaleDataBanner } from '../../server-query/query-fallback';
import { ActivityList } from '../activity/activity-list';
import { useSeenActivityTracking, useUnseenActivities } from '../activity/activity-queries';
import { FeedSkeleton } from '../circle-skeletons';
import type { Activity } from '../circle-types';
import { useCircle } from '../friends/friend-queries';
import { FeedItem } from './feed-item';
import { useFeed } from './feed-queries';

function EmptyFeed() {
  const hasFriends = Boolean(useCircle().circle?.friends.length);
  return (
    <EmptyState
      artwork={<JournalCollage />}
      title="No shared days yet"
      message={
        hasFriends
          ? 'When a friend shares a day, it shows up here. You could go first.'
          : 'Add a few close friends, and the days they share show up here.'
      }
    >
      {hasFriends ? (
        <Button
          label="Share today"
          icon="share"
          variant="secondary"
          onPress={() => router.navigate('/share-day')}
        />
      ) : (
        <Button
          label="Add friends"
          icon="personAdd"
          onPress={() => router.setParams({ segment: 'friends' })}
        />
      )}
    </EmptyState>
  );
}

export function FeedSegment() {
  const feed = useFeed();
  const { data: days, hasNextPage, isFetchNextPageError, fetchNextPage } = feed;

  /** A newly shared day needs a row of its own only if it lies beyond the loaded pages. */
  function isInFeed({ type, date }: Activity): boolean {
    if (type !== 'dayShared' || !days || date === null) return false;
    return !hasNextPage || days.some((day) => day.date <= date);
  }

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage || isFetchNextPageError) return;
    // Canceling a running reload would keep days that are no longer shared.
    if (feed.isRefetching) await feed.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  useSeenActivityTracking(isInFeed);
  const activities = useUnseenActivities().filter((activity) => !isInFeed(activity));

  if (!days?.length) {
    return (
      <ScreenScrollView refreshControl={<SyncRefreshControl />}>
        {days ? (
          <>
            <StaleDataBanner query={feed} />
            <ActivityList activities={activities} />
            {activities.length === 0 && <EmptyFeed />}
          </>
        ) : (
          <QueryFallback query={feed} skeleton={<FeedSkeleton dayCount={2} />} />
        )}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={days}
      keyExtractor={({ owner, date }) => `${owner.id}/${date}`}
      renderItem={({ item }) => <FeedItem day={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isFetchNextPageError && <StaleDataBanner query={feed} />}
          <ActivityList activities={activities} />
          {/* An empty last child adds one gap, and only when something precedes it. */}
          <View />
        </View>
      }
      ListFooterComponent={
        hasNextPage ? <QueryFallback query={feed} skeleton={<FeedSkeleton dayCount={1} />} /> : null
      }
      refreshControl={<SyncRefreshControl />}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
});
