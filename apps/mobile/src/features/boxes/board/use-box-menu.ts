import { router } from 'expo-router';

import {
  confirmDestructiveAction,
  showMenu,
  type MenuItem,
} from '../../../shared/feedback/feedback';
import { describeLeaveEffect } from '../box-messages';
import { useDeleteBox, useLeaveBox } from '../box-mutations';
import type { Box } from '../box-repository';
import { openBoxMembers } from '../box-routes';

type BoxMenuItem = MenuItem & { isOwnerOnly?: boolean };

/** Returns the function that shows the actions which the user's role allows. */
export function useBoxMenu(box: Box): () => void {
  const { mutate: leaveBox } = useLeaveBox(box);
  const { mutate: deleteBox } = useDeleteBox(box);

  async function requestLeave(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: `Leave “${box.name}”?`,
      message: describeLeaveEffect(box),
      confirmLabel: 'Leave',
      icon: 'signOut',
    });
    if (isConfirmed) leaveBox();
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: `Delete “${box.name}”?`,
      message: 'Every card and photo in it will be deleted for all members. This can’t be undone.',
    });
    if (isConfirmed) deleteBox();
  }

  const items: BoxMenuItem[] = [
    { label: 'Members and invite', icon: 'people', onPress: () => openBoxMembers(box.id) },
    {
      label: 'Rename box',
      icon: 'edit',
      isOwnerOnly: true,
      onPress: () => router.navigate({ pathname: '/rename-box', params: { boxId: box.id } }),
    },
    { label: 'Leave box', icon: 'signOut', onPress: () => void requestLeave() },
    {
      label: 'Delete box',
      icon: 'delete',
      isOwnerOnly: true,
      isDestructive: true,
      onPress: () => void requestDeletion(),
    },
  ];
  const isOwner = box.ownerId === box.accountId;
  return () =>
    showMenu({ title: box.name, items: items.filter((item) => isOwner || !item.isOwnerOnly) });
}
