import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../infrastructure/session/session-hooks';
import { Avatar } from '../../../shared/components/avatar';
import { IconButton } from '../../../shared/components/icon-button';
import { SectionTitle } from '../../../shared/components/section-title';
import { Text } from '../../../shared/components/text';
import { useToday } from '../../../shared/dates/today-store';
import { confirmDestructiveAction, showMenu } from '../../../shared/feedback/feedback';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { formatCount } from '../../../shared/text/format-count';
import { formatTimestamp } from '../circle-format';
import type { DayComment, DayKey } from '../circle-types';
import { useBlockMenuItem, useReportMenuItem } from '../moderation-menu-items';
import { useDeleteComment } from './comment-queries';

function CommentRow({ day, comment }: { day: DayKey; comment: DayComment }) {
  const { author } = comment;
  const userId = useAccount()?.id;
  const time = formatTimestamp(comment.createdAt, useToday(), useDeviceLocale());
  const { mutate: deleteComment } = useDeleteComment(day);
  const reportItem = useReportMenuItem(day, comment.id);
  const blockItem = useBlockMenuItem(author);
  const isAuthor = author.id === userId;
  const title = isAuthor ? 'Your comment' : `${author.displayName}’s comment`;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this comment?',
      message: 'It will be gone for everyone.',
    });
    if (isConfirmed) deleteComment(comment.id);
  }

  function openMenu(): void {
    const items = isAuthor ? [] : [reportItem, blockItem];
    if (isAuthor || day.ownerId === userId) {
      items.push({
        label: 'Delete comment',
        icon: 'delete',
        isDestructive: true,
        onPress: () => void confirmDeletion(),
      });
    }
    showMenu({ title, items });
  }

  return (
    <View style={styles.row}>
      <Avatar userId={author.id} displayName={author.displayName} size={32} />
      <View style={styles.body}>
        <View style={styles.byline}>
          <Text variant="labelStrong" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        <Text selectable>{comment.text}</Text>
      </View>
      <IconButton
        icon="more"
        label={`${title}, options`}
        iconSize={20}
        color="textSecondary"
        onPress={openMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

export function CommentList({ day, comments }: { day: DayKey; comments: readonly DayComment[] }) {
  return (
    <View style={styles.list}>
      <SectionTitle>
        {comments.length === 0 ? 'No comments yet' : formatCount(comments.length, 'comment')}
      </SectionTitle>
      {comments.map((comment) => (
        <CommentRow key={comment.id} day={day} comment={comment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: 10 },
  body: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginRight: spacing.xxl },
  name: { flexShrink: 1 },
  menuButton: { position: 'absolute', top: -spacing.sm, right: -spacing.xs },
});
