import { radii, sizes, spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../../shared/components/panel';
import {
  Skeleton,
  SkeletonCard,
  SkeletonShape,
  SkeletonText,
} from '../../shared/components/skeleton';
import { WEEK_STRIP_HEIGHT } from '../../shared/components/week-strip';
import { PERSONAL_CARD_TYPES } from '../cards/card-types';

function MemberColumnShapes() {
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <SkeletonShape style={styles.avatar} />
        <SkeletonText variant="bodyStrong" width="40%" />
      </View>
      {PERSONAL_CARD_TYPES.map((type) => (
        <SkeletonCard key={type} style={styles.card} />
      ))}
    </View>
  );
}

export function BoxBoardSkeleton() {
  return (
    <Skeleton>
      <SkeletonShape style={styles.weekStrip} />
      <View style={styles.row}>
        <MemberColumnShapes />
        <MemberColumnShapes />
      </View>
    </Skeleton>
  );
}

export function BoxListSkeleton() {
  return (
    <Skeleton>
      <Panel style={styles.listItem}>
        <SkeletonText variant="overline" width="36%" />
        <SkeletonText variant="heading" width="58%" />
        <SkeletonText variant="label" width="44%" />
        <View style={[styles.row, styles.avatars]}>
          <SkeletonShape style={styles.avatar} />
          <SkeletonShape style={styles.avatar} />
        </View>
      </Panel>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: sizes.gridGap },
  column: { flex: 1, gap: sizes.gridGap },
  avatar: { width: 30, height: 30 },
  card: { width: '100%', aspectRatio: 2.1 },
  weekStrip: { height: WEEK_STRIP_HEIGHT, borderRadius: radii.control },
  listItem: { gap: spacing.xxs, padding: spacing.md },
  avatars: { paddingTop: spacing.xs },
});
