import { spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Banner } from '../../../shared/components/banner';
import { ListGroup } from '../../../shared/components/list-group';
import { NavigationHeader } from '../../../shared/components/navigation-header';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { Text } from '../../../shared/components/text';
import { showDialog } from '../../../shared/feedback/feedback';
import { SyncRefreshControl } from '../../backup/sync-refresh-control';
import { InviteCodeCard } from '../../invite-codes/invite-code-card';
import { StaleDataBanner } from '../../server-query/query-fallback';
import { BoxGate } from '../box-gate';
import { MAX_MEMBER_COUNT, sortMembers } from '../box-members';
import { BOX_FULL_MESSAGE, buildBoxInviteMessage } from '../box-messages';
import { useRenewBoxCode } from '../box-mutations';
import { useBoxListQuery } from '../box-queries';
import type { Box } from '../box-repository';
import { MemberRow } from './member-row';

function BoxInvite({ box }: { box: Box }) {
  const { mutate: renewCode } = useRenewBoxCode(box);

  async function requestRenewal(): Promise<void> {
    const selection = await showDialog({
      title: 'Get a new code?',
      message: 'The current code will stop working. Everyone who has joined stays in.',
      icon: 'refresh',
      actions: [{ value: 'renew', label: 'New code' }],
    });
    if (selection === 'renew') renewCode();
  }

  return (
    <View style={{ gap: spacing.xs }}>
      <InviteCodeCard
        overline="Box code"
        code={box.joinCode}
        shareMessage={buildBoxInviteMessage(box)}
        menuItems={
          box.ownerId === box.accountId
            ? [{ label: 'Get a new code', icon: 'refresh', onPress: () => void requestRenewal() }]
            : []
        }
      />
      <Text variant="label" color="textSecondary" style={{ paddingHorizontal: spacing.xxs }}>
        Anyone who joins with this code sees everything in the box, earlier days too.
      </Text>
    </View>
  );
}

function BoxMembers({ box }: { box: Box }) {
  const query = useBoxListQuery();
  return (
    <>
      <NavigationHeader title={box.name} />
      <ScreenScrollView refreshControl={<SyncRefreshControl />}>
        <StaleDataBanner query={query} />
        {box.members.length >= MAX_MEMBER_COUNT && (
          <Banner severity="info" icon="people" message={BOX_FULL_MESSAGE} />
        )}
        <BoxInvite box={box} />
        <ListGroup title={`${box.members.length} of ${MAX_MEMBER_COUNT} members`}>
          {sortMembers(box).map((member) => (
            <MemberRow key={member.userId} box={box} member={member} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </>
  );
}

export default function BoxMembersScreen() {
  return <BoxGate renderBox={(box) => <BoxMembers box={box} />} />;
}
