import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyleHook } from '../../shared/theme/theme';
import { CaptureLayer } from './capture-layer';
import { PageControl } from './page-control';
import { PageFrame } from './page-frame';
import type { Size } from './postcard-metrics';
import { PostcardPage, type Postcard } from './postcard-page';
import type { CaptureRequest } from './use-page-capture';

interface PostcardPreviewProps {
  postcard: Postcard;
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  captureRequest: CaptureRequest | null;
}

export function PostcardPreview({
  postcard,
  pageIndex,
  onPageIndexChange,
  captureRequest,
}: PostcardPreviewProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportSize, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  const { width } = viewportSize;
  const pageCount = postcard.pages.length;

  function scrollToPage(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  return (
    <>
      <View style={styles.viewport}>
        {captureRequest && (
          <CaptureLayer
            key={captureRequest.pageIndex}
            request={captureRequest}
            viewportSize={viewportSize}
          />
        )}
        <ScrollView
          ref={scrollViewRef}
          testID="postcard-pages"
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onLayout={(event) => setViewportSize(event.nativeEvent.layout)}
          onScroll={(event) =>
            onPageIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          style={styles.pager}
        >
          {postcard.pages.map((_cards, index) => (
            <View key={index} aria-hidden={index !== pageIndex} style={{ width }}>
              {/* Each mounted page holds a full-size bitmap of its background. */}
              {width > 0 && Math.abs(index - pageIndex) <= 1 && (
                <PageFrame viewportSize={viewportSize}>
                  <PostcardPage postcard={postcard} pageIndex={index} />
                </PageFrame>
              )}
            </View>
          ))}
        </ScrollView>
      </View>
      {pageCount > 1 && (
        <PageControl pageIndex={pageIndex} pageCount={pageCount} onSelectPage={scrollToPage} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewport: { flex: 1 },
  // The background hides the `CaptureLayer` behind the pager.
  pager: { flex: 1, backgroundColor: colors.background },
}));
