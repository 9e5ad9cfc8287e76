import { spacing } from '@dayleaf/tokens';
import type { Board } from '@dayleaf/types';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../../infrastructure/session/session-hooks';
import { IconBadge } from '../../../shared/components/icon-badge';
import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import type { LocalDate } from '../../../shared/dates/local-date';
import { formatCount } from '../../../shared/text/format-count';
import { useBoard } from '../../cards/storage/card-queries';
import { formatNames, shortenName } from '../circle-format';
import type { DayComment, DayKey, Reaction } from '../circle-types';
import { openSharedDay } from '../day-key';
import { useCircle } from '../friends/friend-queries';
import { ReactionSummary } from '../reactions/reaction-summary';
import { useOwnDay } from '../shared-day/shared-day-queries';
import { describeAudience, getRecipientIds } from './sharing-draft';
import { useHasPendingSharingChange } from './sharing-queries';

const PREVIEW_COMMENT_COUNT = 2;

function AudienceRow({ board, isPending }: { board: Board; isPending: boolean }) {
  const friends = useCircle().circle?.friends ?? [];
  const recipientIds = getRecipientIds(board);
  const names = friends
    .filter(({ id }) => recipientIds.includes(id))
    .map(({ displayName }) => displayName);
  const icon = recipientIds.length > 0 ? 'people' : 'lock';
  return (
    <ListRow
      title={describeAudience(recipientIds.length)}
      subtitle={
        isPending ? 'This change is still waiting to be sent' : formatNames(names) || undefined
      }
      leading={
        isPending ? (
          <IconBadge icon="clock" severity="warning" size={36} />
        ) : (
          <IconBadge icon={icon} size={36} />
        )
      }
      onPress={() => router.navigate({ pathname: '/share-day', params: { date: board.date } })}
    />
  );
}

interface ThreadPreviewProps {
  day: DayKey;
  reactions: readonly Reaction[];
  comments: readonly DayComment[];
}

function ThreadPreview({ day, reactions, comments }: ThreadPreviewProps) {
  return (
    <Touchable onPress={() => openSharedDay(day)} style={styles.preview}>
      <ReactionSummary reactions={reactions} />
      {comments.slice(-PREVIEW_COMMENT_COUNT).map(({ id, author, text }) => (
        <Text key={id} numberOfLines={2}>
          <Text variant="bodyStrong">{shortenName(author.displayName)}</Text> {text}
        </Text>
      ))}
      <Text variant="labelStrong" color="accent">
        {comments.length > 0
          ? `${formatCount(comments.length, 'comment')} · Reply`
          : 'Reactions and comments'}
      </Text>
    </Touchable>
  );
}

function SharingSummary({ board }: { board: Board }) {
  const { date } = board;
  const ownerId = useAccount()?.id;
  const { data: isPending } = useHasPendingSharingChange(date);
  const { reactions = [], comments = [] } = useOwnDay(date).data ?? {};
  const hasThread = getRecipientIds(board).length > 0 || comments.length > 0;
  if (isPending === undefined || (!hasThread && !isPending)) return null;
  return (
    <ListGroup>
      <AudienceRow board={board} isPending={isPending} />
      {hasThread && ownerId !== undefined && (
        <ThreadPreview day={{ ownerId, date }} reactions={reactions} comments={comments} />
      )}
    </ListGroup>
  );
}

/** Who can see one of the user's days, and their responses. A day never shared causes no request. */
export function SharingPanel({ date }: { date: LocalDate }) {
  const { data: board } = useBoard(date);
  return board?.sharingChangeId ? <SharingSummary board={board} /> : null;
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs, padding: 14 },
});
