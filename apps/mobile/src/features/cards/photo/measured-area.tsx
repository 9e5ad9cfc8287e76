import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageSize } from '../../../infrastructure/photos/image-processor';

/** Fills the available space, and renders its clipped content once the size is known. */
export function MeasuredArea({ children }: { children: (size: ImageSize) => ReactNode }) {
  const [size, setSize] = useState<ImageSize>();
  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.area}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});
