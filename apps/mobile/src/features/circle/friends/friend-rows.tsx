import { spacing } from '@dayleaf/tokens';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../shared/components/avatar';
import { Button } from '../../../shared/components/button';
import { IconButton } from '../../../shared/components/icon-button';
import { ListRow } from '../../../shared/components/list-row';
import { useToday } from '../../../shared/dates/today-store';
import { confirmDestructiveAction, showMenu } from '../../../shared/feedback/feedback';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import type { Friend, UserSummary } from '../circle-types';
import { useBlockMenuItem } from '../moderation-menu-items';
import { useRemoveFriend, useUnblockUser } from './friend-queries';
import { describeFriend } from './friend-status';

export function FriendRow({ friend }: { friend: Friend }) {
  const { id, displayName } = friend;
  const subtitle = describeFriend(friend, useToday(), useDeviceLocale());
  const { mutate: removeFriend } = useRemoveFriend();
  const blockItem = useBlockMenuItem(friend);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: `Remove ${displayName}?`,
      message:
        'The days you shared with each other will close, and stay closed if you become friends again.',
      confirmLabel: 'Remove',
      icon: 'personRemove',
    });
    if (isConfirmed) removeFriend(id);
  }

  function openMenu(): void {
    showMenu({
      title: displayName,
      items: [
        { label: 'Remove from circle', icon: 'personRemove', onPress: () => void confirmRemoval() },
        blockItem,
      ],
    });
  }

  return (
    <ListRow
      title={displayName}
      isTitleSingleLine
      subtitle={subtitle}
      leading={<Avatar userId={id} displayName={displayName} />}
      trailing={
        <IconButton
          icon="more"
          label={`Options for ${displayName}`}
          onPress={openMenu}
          style={styles.trailingButton}
        />
      }
    />
  );
}

export function BlockedUserRow({ user: { id, displayName } }: { user: UserSummary }) {
  const { mutate: unblockUser, isPending } = useUnblockUser();
  return (
    <ListRow
      title={displayName}
      isTitleSingleLine
      leading={<Avatar userId={id} displayName={displayName} />}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          variant="plain"
          isCompact
          isBusy={isPending}
          onPress={() => unblockUser(id)}
          style={styles.trailingButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  trailingButton: { marginRight: -spacing.xs, marginVertical: spacing.xs },
});
