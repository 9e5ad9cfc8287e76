import { sizes, spacing } from '@dayleaf/tokens';
import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getSpanLength } from '../../cards/grid/grid-metrics';
import type { BoxDay } from '../../cards/storage/box-card-repository';
import { sortMembers } from '../box-members';
import type { Box } from '../box-repository';
import { InviteColumn } from './invite-column';
import { MemberColumn } from './member-column';
import { MemberIndex } from './member-index';

const VISIBLE_COLUMN_COUNT = 2;
/** Narrow enough that the edge of a third column shows that the row scrolls. */
const SCROLLING_COLUMN_WIDTH_RATIO = 0.41;
const MIN_COLUMN_WIDTH = 136;

export function MemberColumns({ box, day }: { box: Box; day: BoxDay }) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const windowWidth = useWindowDimensions().width;
  const members = sortMembers(box);
  const isScrollable = members.length > VISIBLE_COLUMN_COUNT;
  const columnWidth = isScrollable
    ? Math.max(Math.round(windowWidth * SCROLLING_COLUMN_WIDTH_RATIO), MIN_COLUMN_WIDTH)
    : getSpanLength(2, windowWidth - 2 * sizes.screenMargin);
  const columnPitch = columnWidth + sizes.gridGap;

  function scrollToColumn(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * columnPitch, animated: !isMotionReduced });
  }

  return (
    <>
      {isScrollable && <MemberIndex box={box} day={day} onSelect={scrollToColumn} />}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        snapToInterval={columnPitch}
        decelerationRate="fast"
        style={styles.scrollView}
        contentContainerStyle={styles.columns}
      >
        {members.map((member) => (
          <MemberColumn
            key={member.userId}
            box={box}
            day={day}
            member={member}
            width={columnWidth}
          />
        ))}
        {members.length === 1 && <InviteColumn boxId={box.id} width={columnWidth} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  columns: {
    gap: sizes.gridGap,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.xxs,
  },
});
