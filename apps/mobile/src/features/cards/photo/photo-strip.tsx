import { radii, spacing } from '@dayleaf/tokens';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { ReorderableList } from '../../../shared/reorder/reorderable-list';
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
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const count = mediaIds.length;
  const [contentWidth, setContentWidth] = useState(0);

  // `scrollTo` is clamped to the content, which grows only after a new photo's layout.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedIndex - LEADING_ITEM_COUNT, 0) * ITEM_SIZE,
    });
  }, [selectedIndex, contentWidth]);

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
