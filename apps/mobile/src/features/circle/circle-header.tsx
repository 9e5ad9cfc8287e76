import { router } from 'expo-router';

import { IconButton } from '../../shared/components/icon-button';
import { LargeHeader } from '../../shared/components/large-header';
import { useCircle } from './friends/friend-queries';
import { useCreateInvite } from './invites/invite-queries';

export function CircleHeader() {
  const { circle } = useCircle();
  const { mutate: createInvite, isPending } = useCreateInvite();
  const overline = circle
    ? `${circle.friends.length} of ${circle.maxFriendCount} friends`
    : 'Private by default';

  function startInvite(): void {
    router.setParams({ segment: 'friends' });
    createInvite();
  }

  return (
    <LargeHeader overline={overline} title="Circle">
      <IconButton icon="personAdd" label="New invite" disabled={isPending} onPress={startInvite} />
    </LargeHeader>
  );
}
