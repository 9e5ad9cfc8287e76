import { spacing } from '@dayleaf/tokens';

import { Avatar } from '../../../shared/components/avatar';
import { IconButton } from '../../../shared/components/icon-button';
import { ListRow } from '../../../shared/components/list-row';
import { formatDate } from '../../../shared/dates/date-format';
import { toLocalDate } from '../../../shared/dates/local-date';
import { confirmDestructiveAction } from '../../../shared/feedback/feedback';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { getMemberLabel } from '../box-members';
import { useRemoveBoxMember } from '../box-mutations';
import type { Box, BoxMember } from '../box-repository';

export function MemberRow({ box, member }: { box: Box; member: BoxMember }) {
  const { userId, displayName, role, joinedAt } = member;
  const locale = useDeviceLocale();
  const { mutate: removeMember, isPending } = useRemoveBoxMember(box);
  const joinDate = toLocalDate(new Date(joinedAt), locale.timeZone);
  const isRemovable = box.ownerId === box.accountId && userId !== box.accountId;

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: `Remove ${displayName}?`,
      message: 'They won’t see this box any more, and it gets a new code. Their shared cards stay.',
      confirmLabel: 'Remove',
      icon: 'personRemove',
    });
    if (isConfirmed) removeMember(userId);
  }

  return (
    <ListRow
      title={getMemberLabel(box, userId)}
      isTitleSingleLine
      subtitle={
        role === 'owner' ? 'Owner' : `Joined ${formatDate(joinDate, 'dayShortMonthYear', locale)}`
      }
      leading={<Avatar userId={userId} displayName={displayName} />}
      trailing={
        isRemovable && (
          <IconButton
            icon="personRemove"
            label={`Remove ${displayName}`}
            color="textSecondary"
            disabled={isPending}
            onPress={() => void requestRemoval()}
            style={{ marginRight: -spacing.xs }}
          />
        )
      }
    />
  );
}
