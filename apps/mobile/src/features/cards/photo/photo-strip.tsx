import { radii, spacing } from '@dayleaf/tokens';
import { useEffect, useEffectEvent, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';

import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { ReorderableList } from '../../../shared/reorder/reorderable-list';
import { ScrollViewRefContext } from '../../../shared/reorder/scroll-view-ref-context';
import { formatCount } from '../../../shared/text/format-count';
import { createStyleHook } from '../../../shared/theme/theme';
import { MediaImage } from '../../media/media-image';

const ITEM_SIZE = 68;
const RING_WIDTH = 2;
/** How many thumbnails stay visible before the selected one. */
const LEADING_ITEM_COUNT = 1.5;

interface PhotoStripProps {
  mediaIds: readonly string[];
  selectedIndex: number;
  maxCount: number;
  onSelect: (mediaId: string) => void;
  onReorder: (mediaIds: string[]) => void;
}

export function PhotoStrip({
  mediaIds,
  selectedIndex,
  maxCount,
  onSelect,
  onReorder,
}: PhotoStripProps) {
  const styles = useStyles();
  const scrollViewRef = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  const count = mediaIds.length;
  const [contentWidth, setContentWidth] = useState(0);
  const selectedId = mediaIds[selectedIndex];
  const isFirstSelected = selectedIndex === 0;

  const scrollToSelection = useEffectEvent(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedIndex - LEADING_ITEM_COUNT, 0) * ITEM_SIZE,
    });
  });
  // `scrollTo` is clamped to the content, which grows only after a new photo's layout. A drop
  // changes only `selectedIndex`, and must not scroll away from the dropped photo.
  useEffect(() => scrollToSelection(), [selectedId, isFirstSelected, contentWidth]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        role="radiogroup"
        aria-label="Photos on this card"
      >
        <ScrollViewRefContext value={scrollViewRef}>
          <ReorderableList
            isHorizontal
            requiresLongPress
            items={mediaIds}
            getKey={(mediaId) => mediaId}
            onReorder={onReorder}
            renderItem={(mediaId, { index, dragGesture, accessibilityProps }) => (
              <GestureDetector gesture={dragGesture}>
                <Touchable
                  role="radio"
                  aria-label={`Photo ${index + 1}`}
                  aria-checked={index === selectedIndex}
                  onPress={() => onSelect(mediaId)}
                  style={[styles.item, index === selectedIndex && styles.selectedItem]}
                  {...accessibilityProps}
                >
                  <MediaImage mediaId={mediaId} variant="thumbnail" style={styles.thumbnail} />
                </Touchable>
              </GestureDetector>
            )}
          />
        </ScrollViewRefContext>
      </ScrollView>
      <Text
        variant="overline"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.counter}
      >
        {count > maxCount ? formatCount(count, 'photo') : `${count} of ${maxCount}`}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: RING_WIDTH,
    borderRadius: radii.control,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
  },
  counter: { flexShrink: 0 },
  selectedItem: { borderColor: colors.accent },
  thumbnail: { flex: 1, borderRadius: radii.control - 2 * RING_WIDTH },
}));
