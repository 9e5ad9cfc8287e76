import type { ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import { createRequiredContext } from '../react/required-context';

/** The scroll view that a drag in a `ReorderableList` scrolls. */
export const [ScrollViewRefContext, useScrollViewRef] =
  createRequiredContext<AnimatedRef<ComponentRef<typeof ScrollView>>>('ScrollViewRefContext');
