import { sizes, spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../shared/components/list-group';
import { Panel } from '../../shared/components/panel';
import {
  Skeleton,
  SkeletonCard,
  SkeletonShape,
  SkeletonText,
  SkeletonUserRow,
} from '../../shared/components/skeleton';
import { REACTION_OPTIONS } from './reactions/reaction-picker';

/** A square card beside two wide ones. */
function CardShapes() {
  return (
    <View style={styles.row}>
      <SkeletonCard style={[styles.card, styles.squareCard]} />
      <View style={styles.column}>
        <SkeletonCard style={styles.card} />
        <SkeletonCard style={styles.card} />
      </View>
    </View>
  );
}

function CommentShapes() {
  return (
    <>
      <SkeletonText variant="overline" width={88} />
      <SkeletonUserRow avatarSize={32} />
      <SkeletonUserRow avatarSize={32} />
    </>
  );
}

export function FeedSkeleton({ dayCount }: { dayCount: number }) {
  return (
    <Skeleton>
      {Array.from({ length: dayCount }, (_, index) => (
        <Panel key={index} style={styles.feedItem}>
          <SkeletonUserRow avatarSize={36} />
          <CardShapes />
        </Panel>
      ))}
    </Skeleton>
  );
}

export function FriendListSkeleton() {
  return (
    <Skeleton>
      <ListGroup>
        <SkeletonUserRow avatarSize={40} style={styles.friendRow} />
        <SkeletonUserRow avatarSize={40} style={styles.friendRow} />
        <SkeletonUserRow avatarSize={40} style={styles.friendRow} />
      </ListGroup>
    </Skeleton>
  );
}

export function AudienceSkeleton() {
  return (
    <Skeleton>
      <SkeletonUserRow avatarSize={36} />
      <SkeletonUserRow avatarSize={36} />
    </Skeleton>
  );
}

export function FriendDaySkeleton() {
  return (
    <Skeleton>
      <CardShapes />
      <View style={[styles.row, styles.pills]}>
        {REACTION_OPTIONS.map(({ emoji }) => (
          <SkeletonShape key={emoji} style={styles.reaction} />
        ))}
      </View>
      <CommentShapes />
    </Skeleton>
  );
}

export function OwnDaySkeleton() {
  return (
    <Skeleton>
      <View style={styles.firstTitle}>
        <SkeletonText variant="overline" width={112} />
      </View>
      <View style={[styles.row, styles.pills]}>
        <SkeletonShape style={styles.recipient} />
        <SkeletonShape style={styles.recipient} />
      </View>
      <CommentShapes />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: sizes.gridGap },
  column: { flex: 1, gap: sizes.gridGap },
  card: { flex: 1 },
  squareCard: { aspectRatio: 1 },
  feedItem: { gap: sizes.gridGap, padding: spacing.sm },
  friendRow: { paddingHorizontal: 14, paddingVertical: 10 },
  firstTitle: { paddingTop: spacing.sm },
  pills: { paddingVertical: spacing.xxs },
  reaction: { flex: 1, aspectRatio: 1 },
  recipient: { width: 96, height: 42 },
});
