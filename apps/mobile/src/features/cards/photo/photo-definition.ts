import { formatCount } from '../../../shared/text/format-count';
import type { CardDefinition } from '../card-definition';
import { PhotoEditor } from './photo-editor';
import { PhotoView } from './photo-view';

export const photoDefinition: CardDefinition<'photo'> = {
  View: PhotoView,
  Editor: PhotoEditor,
  describePayload: ({ mediaIds }) => formatCount(mediaIds.length, 'photo'),
  // The view takes no touches, but screen readers must reach its upload badge.
  hasInlineControls: true,
};
