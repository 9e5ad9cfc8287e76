import { radii, spacing } from '@dayleaf/tokens';
import { useEffect, useRef, type ComponentRef } from 'react';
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

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedIndex - 1.5, 0) * ITEM_SIZE });
  }, [selectedIndex]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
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
