import { View, type ViewProps } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useToastOffset } from '../feedback/toast-offset';

/** Controls that are fixed to the window's bottom edge. Toasts appear above them. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>) {
  const height = useSharedValue(0);
  useToastOffset(height);
  return <View onLayout={(event) => height.set(event.nativeEvent.layout.height)} {...props} />;
}
