import { sizes, spacing } from '@dayleaf/tokens';
import { useRef, useState, type ComponentRef, type PropsWithChildren, type Ref } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../infrastructure/services';
import { createStyleHook } from '../../shared/theme/theme';
import { PageControl } from './page-control';
import { PAGE_DENSITY, PAGE_SIZE, scaleSize, type Size } from './postcard-metrics';
import { PostcardPage, type Postcard } from './postcard-page';
import { ScaledView } from './scaled-view';

interface CaptureFrameProps extends PropsWithChildren {
  viewportSize: Size;
  captureRef: Ref<HostInstance>;
}

/** Fits a page into the viewport. The view of `captureRef` has the postcard's size in pixels. */
function CaptureFrame({ viewportSize, captureRef, children }: CaptureFrameProps) {
  const styles = useStyles();
  const captureScale = PAGE_DENSITY / useServices().viewCapture.getRasterDensity();
  const captureSize = scaleSize(PAGE_SIZE, captureScale);
  const previewScale = Math.min(
    (viewportSize.width - 2 * sizes.screenMargin) / captureSize.width,
    (viewportSize.height - 2 * spacing.md) / captureSize.height,
  );
  return (
    <View style={styles.shadow}>
      <ScaledView contentSize={captureSize} scale={previewScale}>
        <ScaledView ref={captureRef} contentSize={PAGE_SIZE} scale={captureScale}>
          {children}
        </ScaledView>
      </ScaledView>
    </View>
  );
}

interface PostcardPreviewProps {
  postcard: Postcard;
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  /** Receives the view of the page at `pageIndex`. */
  captureRef: Ref<HostInstance>;
}

export function PostcardPreview({
  postcard,
  pageIndex,
  onPageIndexChange,
  captureRef,
}: PostcardPreviewProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [{ width, height }, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  const pageCount = postcard.pages.length;

  function scrollToPage(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  return (
    <>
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
          <View
            key={index}
            aria-hidden={index !== pageIndex}
            style={[styles.page, { width, height }]}
          >
            {/* Each mounted page holds a full-size bitmap of its background. */}
            {width > 0 && Math.abs(index - pageIndex) <= 1 && (
              <CaptureFrame
                viewportSize={{ width, height }}
                captureRef={index === pageIndex ? captureRef : null}
              >
                <PostcardPage postcard={postcard} pageIndex={index} />
              </CaptureFrame>
            )}
          </View>
        ))}
      </ScrollView>
      {pageCount > 1 && (
        <PageControl pageIndex={pageIndex} pageCount={pageCount} onSelectPage={scrollToPage} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pager: { flex: 1 },
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  shadow: { boxShadow: `0 0 0 1px ${colors.border}, 0 4px 14px ${colors.shadow}` },
}));
