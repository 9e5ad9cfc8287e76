import { useToday } from '../../../shared/dates/today-store';
import { confirmDestructiveAction } from '../../../shared/feedback/feedback';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { InviteCodeCard } from '../../invite-codes/invite-code-card';
import type { Invite } from '../circle-types';
import { buildInviteMessage, describeInviteExpiry } from './invite-messages';
import { useRevokeInvite } from './invite-queries';

export function PendingInvite({ invite }: { invite: Invite }) {
  const expiry = describeInviteExpiry(invite.expiresAt, useToday(), useDeviceLocale());
  const { mutate: revokeInvite } = useRevokeInvite();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Revoke this invite?',
      message: 'Its code and link will stop working.',
      confirmLabel: 'Revoke',
    });
    if (isConfirmed) revokeInvite(invite.id);
  }

  return (
    <InviteCodeCard
      overline={`Pending invite · ${expiry}`}
      code={invite.code}
      shareMessage={buildInviteMessage(invite.code)}
      menuItems={[
        {
          label: 'Revoke invite',
          icon: 'delete',
          isDestructive: true,
          onPress: () => void confirmRevocation(),
        },
      ]}
    />
  );
}
