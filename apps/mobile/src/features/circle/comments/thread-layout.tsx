import { sizes, spacing } from '@dayleaf/tokens';
import { useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Panel } from '../../../shared/components/panel';
import { SyncRefreshControl } from '../../backup/sync-refresh-control';
import { useSeenActivityTracking } from '../activity/activity-queries';
import type { DayComment, DayKey } from '../circle-types';
import { CommentComposer } from './comment-composer';
import { CommentList } from './comment-list';

interface ThreadLayoutProps extends PropsWithChildren {
  day: DayKey;
  comments: readonly DayComment[];
  /** Puts the comments on a surface, so that a background pattern does not cross their text. */
  hasCommentPanel?: boolean;
}

/** `children` and the comments of `day` in a scroll view, above the composer. */
export function ThreadLayout({ day, comments, hasCommentPanel, children }: ThreadLayoutProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isPinnedToEndRef = useRef(false);

  useSeenActivityTracking(({ ownerId, date }) => ownerId === day.ownerId && date === day.date);

  function scrollToEndIfPinned(): void {
    if (isPinnedToEndRef.current) scrollViewRef.current?.scrollToEnd();
  }

  function pinToEnd(): void {
    isPinnedToEndRef.current = true;
    scrollToEndIfPinned();
  }

  function stopComposing(): void {
    isPinnedToEndRef.current = false;
    Keyboard.dismiss();
  }

  const commentList = <CommentList day={day} comments={comments} />;
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={<SyncRefreshControl />}
        onLayout={scrollToEndIfPinned}
        onContentSizeChange={scrollToEndIfPinned}
        onScrollBeginDrag={stopComposing}
        contentContainerStyle={styles.content}
      >
        {children}
        {hasCommentPanel ? <Panel style={styles.panel}>{commentList}</Panel> : commentList}
      </ScrollView>
      <CommentComposer day={day} onFocus={pinToEnd} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: sizes.screenMargin, paddingTop: spacing.xxs },
  panel: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
