import type { PropsWithChildren, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { scaleSize, type Size } from './postcard-metrics';

interface ScaledViewProps extends PropsWithChildren {
  ref?: Ref<HostInstance>;
  contentSize: Size;
  scale: number;
}

/** Lays `children` out at `contentSize`, and occupies that size multiplied by `scale`. */
export function ScaledView({ ref, contentSize, scale, children }: ScaledViewProps) {
  return (
    <View ref={ref} collapsable={false} style={scaleSize(contentSize, scale)}>
      <View
        style={[
          contentSize,
          { position: 'absolute', transformOrigin: 'top left', transform: [{ scale }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
