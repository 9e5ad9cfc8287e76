import { spacing } from '@dayleaf/tokens';
import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { Banner } from '../../../shared/components/banner';
import { Button } from '../../../shared/components/button';
import { EmptyState } from '../../../shared/components/empty-state';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { SyncRefreshControl } from '../../backup/sync-refresh-control';
import { QueryFallback, StaleDataBanner } from '../../server-query/query-fallback';
import { useDismissFormerBox } from '../box-mutations';
import { useBoxListQuery, useStoredBoxes } from '../box-queries';
import type { Box } from '../box-repository';
import { BoxListSkeleton } from '../box-skeletons';
import { useBoxLimit } from '../use-box-limit';
import { BoxArtwork } from './box-artwork';
import { BoxListItem } from './box-list-item';

function AddBoxButtons({ boxCount }: { boxCount: number }) {
  const { maxBoxCount, showLimitPrompt } = useBoxLimit();
  const isFirstBox = boxCount === 0;

  function openForm(href: Href): void {
    if (boxCount >= maxBoxCount) showLimitPrompt();
    else router.navigate(href);
  }

  return (
    <View style={{ gap: spacing.xs }}>
      <Button
        label="Start a box"
        icon="add"
        variant={isFirstBox ? 'primary' : 'secondary'}
        onPress={() => openForm('/new-box')}
      />
      <Button
        label="Join with a code"
        variant={isFirstBox ? 'secondary' : 'plain'}
        onPress={() => openForm('/join-box')}
      />
    </View>
  );
}

function BoxList({ boxes }: { boxes: Box[] }) {
  const query = useBoxListQuery();
  if (boxes.length > 0) {
    return (
      <>
        <StaleDataBanner query={query} />
        {boxes.map((box) => (
          <BoxListItem key={box.id} box={box} />
        ))}
        <AddBoxButtons boxCount={boxes.length} />
      </>
    );
  }
  if (!query.data) return <QueryFallback query={query} skeleton={<BoxListSkeleton />} />;
  return (
    <EmptyState
      artwork={<BoxArtwork />}
      title="Your days, side by side"
      message="One board for a couple or a household. Your journal stays private."
    >
      <AddBoxButtons boxCount={0} />
    </EmptyState>
  );
}

export function BoxesSegment() {
  const boxes = useStoredBoxes();
  const { mutate: dismissBox } = useDismissFormerBox();
  return (
    <ScreenScrollView refreshControl={<SyncRefreshControl />}>
      {boxes
        ?.filter((box) => !box.isMember)
        .map(({ id, name }) => (
          <Banner
            key={id}
            severity="warning"
            icon="box"
            message={`You’re no longer in ${name}.`}
            action={{ label: 'Dismiss', onPress: () => dismissBox(id) }}
          />
        ))}
      {boxes && <BoxList boxes={boxes.filter((box) => box.isMember)} />}
    </ScreenScrollView>
  );
}
