import type { ComponentType } from 'react';

import { BoxesSegment } from '../boxes/list/boxes-segment';
import { FeedSegment } from './feed/feed-segment';
import { FriendsSegment } from './friends/friends-segment';

interface CircleSegment {
  /** The `segment` parameter of `/circle` that selects it. */
  value: string;
  label: string;
  /** Fills the area under the segmented control and scrolls by itself. Mounted only while signed in. */
  Content: ComponentType;
}

export const CIRCLE_SEGMENTS: readonly [CircleSegment, ...CircleSegment[]] = [
  { value: 'days', label: 'Days', Content: FeedSegment },
  { value: 'boxes', label: 'Boxes', Content: BoxesSegment },
  { value: 'friends', label: 'Friends', Content: FriendsSegment },
];
