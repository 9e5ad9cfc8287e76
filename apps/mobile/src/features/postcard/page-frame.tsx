import { sizes, spacing } from '@dayleaf/tokens';
import type { PropsWithChildren, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { useServices } from '../../infrastructure/services';
import { createStyleHook } from '../../shared/theme/theme';
import { PAGE_DENSITY, PAGE_SIZE, scaleSize, type Size } from './postcard-metrics';
import { ScaledView } from './scaled-view';

interface PageFrameProps extends PropsWithChildren {
  viewportSize: Size;
  /** Receives a view that has the postcard's size in pixels. */
  captureRef?: Ref<HostInstance>;
}

/** Scales a page to fit `viewportSize`, and centers it. */
export function PageFrame({ viewportSize, captureRef, children }: PageFrameProps) {
  const styles = useStyles();
  const { width, height } = viewportSize;
  const captureScale = PAGE_DENSITY / useServices().viewCapture.getRasterDensity();
  const captureSize = scaleSize(PAGE_SIZE, captureScale);
  const previewScale = Math.min(
    (width - 2 * sizes.screenMargin) / captureSize.width,
    (height - 2 * spacing.md) / captureSize.height,
  );
  return (
    <View style={[styles.viewport, { width, height }]}>
      <View style={styles.shadow}>
        <ScaledView contentSize={captureSize} scale={previewScale}>
          <ScaledView ref={captureRef} contentSize={PAGE_SIZE} scale={captureScale}>
            {children}
          </ScaledView>
        </ScaledView>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  shadow: { boxShadow: `0 0 0 1px ${colors.borderStrong}, 0 4px 14px ${colors.shadow}` },
}));
