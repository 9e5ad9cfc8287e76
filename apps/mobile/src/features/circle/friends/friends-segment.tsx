import { spacing } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../shared/components/banner';
import { Button } from '../../../shared/components/button';
import { EmptyState } from '../../../shared/components/empty-state';
import { ListGroup } from '../../../shared/components/list-group';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { SyncRefreshControl } from '../../backup/sync-refresh-control';
import { QueryFallback, StaleDataBanner } from '../../server-query/query-fallback';
import { useSeenActivityTracking } from '../activity/activity-queries';
import { FriendListSkeleton } from '../circle-skeletons';
import type { Circle } from '../circle-types';
import { INVITE_ERROR_MESSAGES } from '../invites/invite-messages';
import { useCreateInvite } from '../invites/invite-queries';
import { PendingInvite } from '../invites/pending-invite';
import { useCircle } from './friend-queries';
import { BlockedUserRow, FriendRow } from './friend-rows';
import { FriendsArtwork } from './friends-artwork';

function InviteButtons({ circle }: { circle: Circle }) {
  const { mutate: createInvite, isPending } = useCreateInvite();
  if (circle.friends.length >= circle.maxFriendCount) {
    return <Banner severity="info" icon="people" message={INVITE_ERROR_MESSAGES.circle_full} />;
  }
  const hasInvites = circle.pendingInvites.length > 0;
  return (
    <View style={styles.buttons}>
      {!hasInvites && (
        <Button
          label="Invite a friend"
          icon="personAdd"
          isBusy={isPending}
          onPress={() => createInvite()}
        />
      )}
      <Button
        label="Enter a friend’s code"
        variant="secondary"
        onPress={() => router.navigate('/invite')}
      />
      {hasInvites && (
        <Button
          label="Invite someone else"
          variant="plain"
          isBusy={isPending}
          onPress={() => createInvite()}
        />
      )}
    </View>
  );
}

function FriendList({ circle }: { circle: Circle }) {
  if (circle.friends.length === 0) {
    return (
      <EmptyState
        artwork={<FriendsArtwork />}
        title="No friends yet"
        message={`There’s room for ${circle.maxFriendCount}.\nEach code lets one friend in.`}
      >
        <InviteButtons circle={circle} />
      </EmptyState>
    );
  }
  return (
    <>
      <ListGroup>
        {circle.friends.map((friend) => (
          <FriendRow key={friend.id} friend={friend} />
        ))}
      </ListGroup>
      <InviteButtons circle={circle} />
    </>
  );
}

export function FriendsSegment() {
  const { circle, query } = useCircle();
  useSeenActivityTracking(({ type }) => type === 'inviteAccepted');
  return (
    // The key scrolls back to the top, where a new invite appears.
    <ScreenScrollView key={circle?.pendingInvites[0]?.id} refreshControl={<SyncRefreshControl />}>
      {circle ? (
        <>
          <StaleDataBanner query={query} />
          {circle.pendingInvites.map((invite) => (
            <PendingInvite key={invite.id} invite={invite} />
          ))}
          <FriendList circle={circle} />
          {circle.blockedUsers.length > 0 && (
            <ListGroup title="Blocked">
              {circle.blockedUsers.map((user) => (
                <BlockedUserRow key={user.id} user={user} />
              ))}
            </ListGroup>
          )}
        </>
      ) : (
        <QueryFallback query={query} skeleton={<FriendListSkeleton />} />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs },
});
